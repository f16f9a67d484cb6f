import { hash } from 'node:crypto'
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres'
import pg from 'pg'
import { DatabaseUnavailable, queryFailure } from './failures'

export interface Sql {
  /** For ordinary queries. Transactions start from `Database`. */
  orm: Omit<NodePgDatabase, 'transaction'>
  /** For bulk statements. `text` is prepared once for each connection, so it holds no values. */
  query<Row extends object>(text: string, values?: unknown[]): Promise<Row[]>
}

export interface Database extends Sql {
  transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T>
  close(): Promise<void>
}

function sqlOn(client: pg.PoolClient): Sql {
  return {
    orm: drizzle(client),
    async query(text, values) {
      try {
        return (await client.query({ name: hash('sha1', text), text, values })).rows
      } catch (error) {
        throw queryFailure(error)
      }
    },
  }
}

export function openDatabase(url: string): Database {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 10_000 })
  // A dropped connection fails its own query. Unheard, its event would also end the process.
  pool.on('error', () => undefined)
  pool.on('connect', (client) => client.on('error', () => undefined))

  async function withConnection<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    const client = await pool.connect().catch((error: unknown) => {
      throw new DatabaseUnavailable(error)
    })
    try {
      return await work(sqlOn(client))
    } finally {
      client.release()
    }
  }

  return {
    orm: drizzle(pool),
    query: (text, values) => withConnection((sql) => sql.query(text, values)),
    transaction: (work) => withConnection((sql) => inTransaction(sql, work)),
    close: () => pool.end(),
  }
}

async function inTransaction<T>(sql: Sql, work: (sql: Sql) => Promise<T>): Promise<T> {
  await sql.query('begin')
  try {
    const result = await work(sql)
    await sql.query('commit')
    return result
  } catch (error) {
    await sql.query('rollback')
    throw error
  }
}
