import { setImmediate } from 'node:timers/promises'
import type { Sql } from '../database/database'

/** Another account's sync waits this long at each of its dozen queries. */
const WORK_MS = 5
/** PostgreSQL takes a long silence in a transaction for a frozen process. */
const SILENCE_MS = 200

/** Returns a function for a long loop to await, which lets other requests run now and then. */
export function pauses(transaction: Sql): () => Promise<void> {
  let resumedAt = performance.now()
  let spokeAt = resumedAt
  return async () => {
    const now = performance.now()
    if (now - resumedAt < WORK_MS) return
    if (now - spokeAt < SILENCE_MS) {
      await setImmediate()
    } else {
      await transaction.query('select 1')
      spokeAt = now
    }
    resumedAt = performance.now()
  }
}
