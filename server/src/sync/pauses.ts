import type { Sql } from '../database/database'

const WORK_MS = 20

/** Returns a function for a long loop to await, which lets other requests run now and then. */
export function pauses(transaction: Sql): () => Promise<void> {
  let resumedAt = performance.now()
  return async () => {
    if (performance.now() - resumedAt < WORK_MS) return
    // Waiting on PostgreSQL also shows it that this process is not frozen.
    await transaction.query('select 1')
    resumedAt = performance.now()
  }
}
