import { setImmediate as nextTurn } from 'node:timers/promises'

const WORK_MS = 20

/** Returns a function for a long loop to await, which lets other requests run now and then. */
export function pauses(): () => Promise<void> {
  let resumedAt = performance.now()
  return async () => {
    if (performance.now() - resumedAt < WORK_MS) return
    await nextTurn()
    resumedAt = performance.now()
  }
}
