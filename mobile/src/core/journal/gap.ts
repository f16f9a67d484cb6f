import type { Db } from './db'
import { readSyncState } from './syncState'
import { newerRecords } from './tables'

/** Why this phone shows only a part of the journal. */
export type Gap = 'unfetched' | 'newer'

/** Null when the journal is whole. */
export async function readGap(db: Db): Promise<Gap | null> {
  if ((await db.$count(newerRecords)) > 0) return 'newer'
  return (await readSyncState(db)).progress < 1 ? 'unfetched' : null
}
