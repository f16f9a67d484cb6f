import type { Db } from './db'
import { readLocal, writeLocal } from './localValues'

/** The phone's own time, in milliseconds. */
export type Clock = () => number

export interface SyncState {
  /** Names this journal to the server. */
  sender?: string
  cursor: string | null
  /** Asks for every record again. The cursor is kept, or a restored server would go unnoticed. */
  fromStart: boolean
  /** How far a pull of several pages is, from 0 to 1. */
  progress: number
  /** What to add to this phone's clock to get the server's. */
  clockOffsetMs: number
  lastSyncedAt: string | null
}

const NEVER_SYNCED: SyncState = {
  cursor: null,
  fromStart: false,
  progress: 0,
  clockOffsetMs: 0,
  lastSyncedAt: null,
}

export async function readSyncState(db: Db): Promise<SyncState> {
  return (await readLocal<SyncState>(db, 'sync')) ?? NEVER_SYNCED
}

export async function updateSyncState(db: Db, changed: Partial<SyncState>): Promise<void> {
  await writeLocal(db, 'sync', { ...(await readSyncState(db)), ...changed })
}
