import type { Undo } from '@broodbook/domain/acts'
import type { RecordRef } from '@broodbook/domain/records'
import { eq, inArray } from 'drizzle-orm'
import { applyUndo, notePartsInLots, readUndo } from '@/core/data'
import {
  followersOf,
  photoUploads,
  readFailures,
  sendAgain,
  type Db,
  type Failure,
  type Writer,
} from '@/core/journal'
import { actEnteredAs } from './acts'
import { giveUp } from './giveUp'

/** Names a failure. It is read afresh, since a sync may have changed it while it was on screen. */
export type FailureRef = Pick<Failure, 'id' | 'kind'>

export function failureKey({ id, kind }: FailureRef): string {
  return `${kind} ${id}`
}

/** Sends failures again, each with its children, and under `parent` if one is given. */
export async function retryFailures(
  writer: Writer,
  refs: FailureRef[],
  parent?: RecordRef,
): Promise<void> {
  const all = await readFailures(writer.db)
  const keys = new Set(refs.map(failureKey))
  const chosen = all.filter((failure) => keys.has(failureKey(failure)))
  const following = new Set(chosen.flatMap((failure) => descendants(failure, all)))
  for (const failure of chosen) {
    if (following.has(failure)) continue
    if (failure.type === 'hive' && failure.kind === 'deletion')
      await notePartsInLots(writer, failure.id)
    const undo = await readUndoAgain(writer.db, failure)
    if (undo) await applyUndo(writer, undo)
    else await sendAgain(writer, failure, all, parent)
  }
}

/** The undo that a refused delete was part of, if it can be done again and takes that record. */
export async function readUndoAgain(db: Db, failure: Failure): Promise<Undo | null> {
  const act = failure.refusal.code === 'changed_later' && actEnteredAs(failure, failure.fields)
  const undo = act ? await readUndo(db, act) : null
  return !undo?.obstacle && undo?.removals.some(({ record }) => record.id === failure.id)
    ? undo
    : null
}

function descendants(failure: Failure, all: Failure[]): Failure[] {
  return followersOf(failure, all).flatMap((child) => [child, ...descendants(child, all)])
}

/** A new record takes along what was written in it. A mere edit takes nothing. */
export function discardedWith(failure: Failure, all: Failure[]): Failure[] {
  return failure.kind === 'creation' ? descendants(failure, all) : []
}

export async function discardFailure({ db }: Writer, ref: FailureRef): Promise<void> {
  const all = await readFailures(db)
  const discarded = all
    .filter((failure) => failureKey(failure) === failureKey(ref))
    .flatMap((failure) => [failure, ...discardedWith(failure, all)])
  for (const failure of discarded) await giveUp(db, failure)
}

export async function retryPhotos({ db }: Writer, keys: string[]): Promise<void> {
  await db.update(photoUploads).set({ refusal: null }).where(inArray(photoUploads.key, keys))
}

/** The photo stays on this phone, with its record. */
export async function stopSendingPhoto({ db }: Writer, key: string): Promise<void> {
  await db.delete(photoUploads).where(eq(photoUploads.key, key))
}
