import { readSyncState, updateSyncState, type Db } from '@/core/journal'

// How much one round trip carries each way. It follows the signal.

export const TRIP_TIMEOUT_MS = 90_000
/** Far below what the server accepts. */
export const LARGEST_TRIP_BYTES = 500_000
/** Gets there and back in time at 4 kbit/s. */
const SMALLEST_TRIP_BYTES = 20_000

export async function shrinkTrips(db: Db): Promise<void> {
  const { tripBytes = LARGEST_TRIP_BYTES } = await readSyncState(db)
  await updateSyncState(db, { tripBytes: Math.max(Math.floor(tripBytes / 4), SMALLEST_TRIP_BYTES) })
}

/** Doubles after a trip that had time to spare. Undefined is the full size. */
export function sizeAfterTrip(bytes: number | undefined, tookMs: number): number | undefined {
  if (bytes === undefined || tookMs > TRIP_TIMEOUT_MS / 4) return bytes
  return bytes * 2 < LARGEST_TRIP_BYTES ? bytes * 2 : undefined
}

/** A long page holds up to four usual ones, and costs the phone much less than they do to store. */
export function leavesTimeForLongPage(tookMs: number): boolean {
  return tookMs < TRIP_TIMEOUT_MS / 16
}
