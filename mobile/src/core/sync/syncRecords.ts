import { syncReply, type SyncReply } from '@broodbook/domain/sync'
import type { Api } from '@/core/api'
import { updateSyncState, type Db, type Journal, type OutboxEntry } from '@/core/journal'
import { hasWaitingChanges, nextBatch } from './batch'
import { resendEverything } from './resend'
import { settle } from './settle'
import { takeRecords } from './takeRecords'

const TIMEOUT_MS = 90_000

export interface RoundTrip {
  /** How far the pull is, from 0 to 1. */
  progress: number
  refusals: number
}

/** Sends the outbox and pulls what changed, a page at a time, until both are done. */
export async function syncRecords(
  journal: Journal,
  api: Api,
  onRoundTrip?: (trip: RoundTrip) => void,
): Promise<void> {
  let more = true
  while (more) {
    const { entries, request } = await journal.read(nextBatch)
    const reply = await api(syncReply, {
      method: 'post',
      url: '/sync',
      data: request,
      timeout: TIMEOUT_MS,
    })
    const refusals = await journal.write(({ db }) => takeReply(db, entries, reply))
    onRoundTrip?.({ progress: reply.progress ?? 1, refusals })
    more = reply.more || reply.reset === true || (await journal.read(hasWaitingChanges))
  }
}

/** Runs in one transaction, so a sync that is cut off is simply done again. */
async function takeReply(db: Db, sent: OutboxEntry[], reply: SyncReply): Promise<number> {
  const clockOffsetMs = Date.parse(reply.serverTime) - Date.now()
  if (reply.reset) {
    await resendEverything(db)
    await updateSyncState(db, { cursor: null, clockOffsetMs })
    return 0
  }

  const refusals = await settle(db, sent, reply)
  await takeRecords(db, reply.records)
  await updateSyncState(db, {
    cursor: reply.cursor,
    clockOffsetMs,
    ...(!reply.more && { lastSyncedAt: new Date().toISOString() }),
  })
  return refusals
}
