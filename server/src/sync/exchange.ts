import type { SyncReply, syncRequest } from '@broodbook/domain/sync'
import { uniqBy } from 'es-toolkit'
import type { z } from 'zod'
import { lockAccount } from '../accounts/accounts'
import type { Sql } from '../database/database'
import type { Quota } from '../quota/settings'
import { addCommit, lastCommit, readCursor, writeCursor } from './cursor'
import { isStampedAfter, readBatch, withoutDeletes } from './incoming'
import { PAGE_SIZE, readPage } from './page'
import { push } from './push'
import { pushOnce } from './receipts'
import { keyOf } from './stored'
import { withinQuota } from './withinQuota'

export interface Exchanged {
  reply: SyncReply
  releasedPhotos: string[]
}

/** Saves a phone's changes and reads what it has not seen, inside one transaction. */
export async function exchange(
  sql: Sql,
  ownerId: string,
  request: z.output<typeof syncRequest>,
  quota: Quota,
): Promise<Exchanged> {
  const { cursor, sender, fromStart, canRestamp } = request
  await lockAccount(sql, ownerId)
  const serverTime = new Date().toISOString()
  const before = await lastCommit(sql, ownerId)
  const ledger = { sql, ownerId, seq: before.seq }
  const pulledTo = await readCursor(ledger, cursor, before)
  const reset = pulledTo === null
  const position = reset || fromStart ? 0 : pulledTo

  // Taken as now, a time in the future would be later each time it arrived. So the phone mends it.
  const clockAhead = canRestamp && request.changes.some((one) => isStampedAfter(serverTime, one))
  const read = readBatch(clockAhead ? { ...request, changes: [] } : request, serverTime)
  const batch = await withinQuota(ledger, reset ? withoutDeletes(read) : read, quota)
  const pushed =
    sender && batch.changes.length > 0
      ? await pushOnce(ledger, batch, sender)
      : await push(ledger, batch)
  const head = pushed.changed.length > 0 ? await addCommit(ledger) : before

  // A phone that was up to date lacks only what it has just changed, which needs no second read.
  const page =
    position === before.seq && pushed.changed.length <= PAGE_SIZE
      ? { records: pushed.changed, position: head.seq }
      : await readPage(sql, ownerId, position, request)

  const reply: SyncReply = {
    records: uniqBy([...page.records, ...pushed.current], keyOf),
    refused: pushed.refused,
    cursor: writeCursor(page.position, head),
    more: page.position < head.seq,
    progress: head.seq === 0 ? 1 : page.position / head.seq,
    serverTime,
    ...(reset && { reset }),
    ...(clockAhead && { clockAhead }),
  }
  return { reply, releasedPhotos: pushed.releasedPhotos }
}
