import { hash } from 'node:crypto'
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres'
import type pg from 'pg'
import { fairQueue } from '../http/fairQueue'
import { DatabaseUnavailable, queryFailure, withoutQueryValues } from './failures'
import { DEFAULT_TIMEOUT_SECONDS, openPool, POOL_SIZE } from './pool'

export interface Sql {
  /** For ordinary queries. Transactions start from `Database`. */
  orm: Omit<NodePgDatabase, 'transaction'>
  /** For bulk statements. `text` is prepared once for each connection, so it holds no values. */
  query<Row extends object>(text: string, values?: unknown[]): Promise<Row[]>
}

/** It holds a connection, so it must never wait for an outside service. */
type Work<T> = (sql: Sql) => Promise<T>

export interface Database extends Sql {
  transaction<T>(work: Work<T>): Promise<T>
  /** For work that locks an account's rows. It waits for the account's turn with no connection. */
  transactionFor<T>(ownerId: string, work: Work<T>): Promise<T>
  close(): Promise<void>
}

/** Two connections stay free for the token checks and the health check. */
const TURNS = { running: POOL_SIZE - 2, perAccount: 100, total: 5000 }

export function openDatabase(url: string, timeoutSeconds = DEFAULT_TIMEOUT_SECONDS): Database {
  const pool = openPool(url, timeoutSeconds)
  const inTurn = fairQueue(TURNS)

  function transaction<T>(work: Work<T>): Promise<T> {
    return withConnection(pool, (sql) => inTransaction(sql, work))
  }

  return {
    orm: drizzle(pool),
    query: (text, values) => withConnection(pool, (sql) => sql.query(text, values)),
    transaction,
    transactionFor: (ownerId, work) => inTurn(ownerId, () => transaction(work)),
    close: () => pool.end(),
  }
}

async function withConnection<T>(pool: pg.Pool, work: Work<T>): Promise<T> {
  const client = await pool.connect().catch((error: unknown) => {
    throw new DatabaseUnavailable(error)
  })
  try {
    const result = await work(sqlOn(client))
    client.release()
    return result
  } catch (error) {
    const mustClose = error instanceof DatabaseUnavailable
    client.release(mustClose)
    throw error
  }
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

async function inTransaction<T>(sql: Sql, work: Work<T>): Promise<T> {
  await sql.query('begin')
  const result = await work(sql).catch(async (thrown: Error) => {
    const error = withoutQueryValues(thrown)
    // A connection that does not answer is closed instead, which also ends its transaction.
    if (!(error instanceof DatabaseUnavailable)) await sql.query('rollback')
    throw error
  })
  await sql.query('commit')
  return result
}
