import { hash } from 'node:crypto'
import pg from 'pg'
import { ApiError } from '../http/ApiError'

export interface Sql {
  /** Values go in `values`, never in `text`, which is prepared once for each connection. */
  query<Row extends object>(text: string, values?: unknown[]): Promise<Row[]>
}

export interface Database extends Sql {
  transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T>
  close(): Promise<void>
}

/** PostgreSQL's classes for a lost connection, a lack of resources and a shutdown. */
const OUTAGE = /^(08|53|57)/

function unavailable(): never {
  throw new ApiError(503, 'database_unavailable', 'The database is not answering. Try again soon.')
}

function sqlOn(client: pg.PoolClient): Sql {
  return {
    async query(text, values) {
      try {
        return (await client.query({ name: hash('sha1', text), text, values })).rows
      } catch (error) {
        if (error instanceof pg.DatabaseError && !OUTAGE.test(error.code ?? '')) throw error
        return unavailable()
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
    const client = await pool.connect().catch(unavailable)
    try {
      return await work(sqlOn(client))
    } finally {
      client.release()
    }
  }

  return {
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
