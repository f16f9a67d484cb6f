import { syncReply, type SyncReply, type SyncRequest } from '@broodbook/domain/sync'
import { ServerError, Unreachable, type Api } from '@/core/api'
import {
  takeTombstones,
  updateSyncState,
  type Clock,
  type Journal,
  type Writer,
} from '@/core/journal'
import type { ReportError } from '@/core/services'
import { watchActs } from './acts'
import { hasMoreToSync, nextBatch, type Batch } from './batch'
import { watchMovedHives } from './movedHives'
import { resendEverything } from './resend'
import { restamp } from './restamp'
import { watchReturningHives } from './returningHives'
import { reviewFailures } from './reviewFailures'
import { settleRivalTexts } from './rivalTexts'
import { watchSeries } from './series'
import { countFailed, failAll, settle } from './settle'
import { takeRecords } from './takeRecords'
import { leavesTimeForLongPage, shrinkTrips, sizeAfterTrip, TRIP_TIMEOUT_MS } from './tripSize'

interface Options {
  /** Hears how many records the server refused. */
  onRoundTrip?(refusals: number): void
  reportError?: ReportError
  clock?: Clock
}

/** Sends the outbox and pulls what changed, a page at a time, until both are done. */
export async function syncRecords(
  journal: Journal,
  api: Api,
  { onRoundTrip, reportError, clock = Date.now }: Options = {},
): Promise<void> {
  let more = true
  let longPage = false
  while (more) {
    const batch = await journal.read(nextBatch)
    const request: SyncRequest = { ...batch.request, longPage }
    const sentAt = clock()
    const reply = await send(api, request, reportError).catch(async (error: unknown) => {
      if (mayBeTooLarge(error)) await journal.write(({ db }) => shrinkTrips(db))
      throw error
    })
    const receivedAt = clock()
    const tripBytes = sizeAfterTrip(batch.request.pageBytes, receivedAt - sentAt)
    // One transaction, so a sync that is cut off is simply done again.
    const refusals = await journal.write(async (writer) => {
      const { db } = writer
      if (reply === 'refused') await failAll(db, batch.entries)
      else await takeReply(writer, batch, reply, receivedAt)
      if (tripBytes !== batch.request.pageBytes) await updateSyncState(db, { tripBytes })
      const isAllTaken = reply !== 'refused' && reply.refused.length === 0
      return isAllTaken ? 0 : countFailed(db, batch.entries)
    })
    onRoundTrip?.(refusals)
    longPage = reply !== 'refused' && reply.more && leavesTimeForLongPage(receivedAt - sentAt)
    more = reply === 'refused' || reply.more || reply.reset || (await journal.read(hasMoreToSync))
  }
}

/** A weak signal shows as a timeout or as a dropped connection, and a proxy has limits too. */
function mayBeTooLarge(error: unknown): boolean {
  return error instanceof Unreachable || (error instanceof ServerError && error.status === 408)
}

async function send(
  api: Api,
  request: SyncRequest,
  reportError?: ReportError,
): Promise<SyncReply | 'refused'> {
  try {
    return await api(syncReply, {
      method: 'post',
      url: '/sync',
      data: request,
      timeout: TRIP_TIMEOUT_MS,
    })
  } catch (error) {
    const isRefusal = error instanceof ServerError && error.isRefusal
    if (!isRefusal || request.changes.length === 0) throw error
    reportError?.('sync', error)
    return 'refused'
  }
}

async function takeReply(
  writer: Writer,
  batch: Batch,
  reply: SyncReply,
  now: number,
): Promise<void> {
  const { db } = writer
  const clockOffsetMs = Date.parse(reply.serverTime) - now
  if (reply.clockAhead) await restamp(db, reply.serverTime)
  if (reply.reset) {
    await resendEverything(db)
    return updateSyncState(db, { cursor: null, clockOffsetMs })
  }
  // The server took no change, so all go again with their new stamps.
  if (reply.clockAhead) return updateSyncState(db, { clockOffsetMs })

  const mendSeries = await watchSeries(writer, reply.records)
  const mendActs = await watchActs(writer, batch.entries)
  const mendHives = await watchReturningHives(writer, reply.records)
  const mendCourses = await watchMovedHives(writer, reply.records)
  await settle(db, batch.entries, reply)
  await settleRivalTexts(db, batch.entries, reply)
  await takeTombstones(db, reply)
  await takeRecords(db, reply.records)
  await reviewFailures(db, reply.records)
  await mendSeries()
  await mendActs(reply)
  await mendHives()
  await mendCourses()
  await updateSyncState(db, {
    cursor: reply.cursor,
    progress: reply.more ? (reply.progress ?? 0) : 1,
    clockOffsetMs,
    ...(batch.request.fromStart && { fromStart: false }),
    ...(!reply.more && { lastSyncedAt: new Date(now).toISOString() }),
  })
}
