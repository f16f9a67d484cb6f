import type { Db } from './db'
import { readLocal, writeLocal } from './localValues'

export interface SyncState {
  cursor: string | null
  /** What to add to this phone's clock to get the server's. */
  clockOffsetMs: number
  lastSyncedAt: string | null
}

const NEVER_SYNCED: SyncState = { cursor: null, clockOffsetMs: 0, lastSyncedAt: null }

export async function readSyncState(db: Db): Promise<SyncState> {
  return (await readLocal<SyncState>(db, 'sync')) ?? NEVER_SYNCED
}

export async function updateSyncState(db: Db, changed: Partial<SyncState>): Promise<void> {
  await writeLocal(db, 'sync', { ...(await readSyncState(db)), ...changed })
}
