import { field } from '@broodbook/domain/records'
import { z } from 'zod'
import type { Db } from './db'
import { readLocal, writeLocal } from './localValues'

/** The phone's own time, in milliseconds. */
export type Clock = () => number

const syncState = z.object({
  /** Names this journal to the server. */
  sender: z.string().optional().catch(undefined),
  cursor: z.string().nullable().catch(null),
  /** Asks for every record again. The cursor is kept, or a restored server would go unnoticed. */
  fromStart: z.boolean().catch(false),
  /** How far a pull of several pages is, from 0 to 1. */
  progress: z.number().catch(0),
  /** The most that a round trip carries each way, while the signal is weak. */
  tripBytes: z.number().optional().catch(undefined),
  /** What to add to this phone's clock to get the server's. */
  clockOffsetMs: z.number().catch(0),
  lastSyncedAt: field.instant.nullable().catch(null),
})

export type SyncState = z.output<typeof syncState>

export async function readSyncState(db: Db): Promise<SyncState> {
  return (await readLocal(db, 'sync', syncState)) ?? syncState.parse({})
}

export async function updateSyncState(db: Db, changed: Partial<SyncState>): Promise<void> {
  await writeLocal(db, 'sync', { ...(await readSyncState(db)), ...changed })
}
