import pg from 'pg'

export const POOL_SIZE = 10
export const DEFAULT_TIMEOUT_SECONDS = 30

/** `timeoutSeconds` is the longest that a statement may take. The other waits follow from it. */
export function openPool(url: string, timeoutSeconds: number): pg.Pool {
  const statementMs = Math.round(timeoutSeconds * 1000)
  // A frozen process loses its locks before those who wait for them give up.
  const silenceMs = Math.round(statementMs / 3)
  const lockMs = Math.round(statementMs / 2)

  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: silenceMs,
    // A frozen PostgreSQL enforces no timeout, so this side has a slightly longer one.
    query_timeout: Math.round(statementMs * 1.2),
    // Compiling a statement (JIT) takes longer than running any of ours.
    onConnect: (client) =>
      client.query(`
        set statement_timeout = ${statementMs};
        set lock_timeout = ${lockMs};
        set idle_in_transaction_session_timeout = ${silenceMs};
        set tcp_user_timeout = ${silenceMs};
        set jit = off`),
  })
  // A dropped connection fails its own query. Unheard, its event would also end the process.
  pool.on('error', () => undefined)
  pool.on('connect', (client) => client.on('error', () => undefined))
  return pool
}
