import type { SyncReply } from '@broodbook/domain/sync'
import { uniqBy } from 'es-toolkit'
import { lockAccount } from '../accounts/accounts'
import type { Sql } from '../database/database'
import { addCommit, lastCommit, readCursor, writeCursor } from './cursor'
import { readBatch } from './incoming'
import { push } from './push'
import { PAGE_SIZE, readPage } from './reading'
import { keyOf } from './stored'

export interface Exchanged {
  reply: SyncReply
  releasedPhotos: string[]
}

/** Saves a phone's changes and reads what it has not seen, inside one transaction. */
export async function exchange(
  sql: Sql,
  ownerId: string,
  request: { cursor: string | null; changes: unknown[] },
): Promise<Exchanged> {
  await lockAccount(sql, ownerId)
  const serverTime = new Date().toISOString()
  const before = await lastCommit(sql, ownerId)
  const ledger = { sql, ownerId, seq: before.seq }
  const position = await readCursor(ledger, request.cursor, before)

  const pushed = await push(ledger, readBatch(request.changes, serverTime))
  const head = pushed.changed.length > 0 ? await addCommit(ledger) : before

  // A phone that was up to date lacks only what it has just changed, which needs no second read.
  const page =
    position === before.seq && pushed.changed.length <= PAGE_SIZE
      ? { records: pushed.changed, position: head.seq }
      : await readPage(sql, ownerId, position ?? 0)

  const reply: SyncReply = {
    records: uniqBy([...page.records, ...pushed.current], keyOf),
    refused: pushed.refused,
    cursor: writeCursor(page.position, head),
    more: page.position < head.seq,
    progress: head.seq === 0 ? 1 : page.position / head.seq,
    serverTime,
    ...(position === null && { reset: true }),
  }
  return { reply, releasedPhotos: pushed.releasedPhotos }
}
