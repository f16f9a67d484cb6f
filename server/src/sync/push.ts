import { isDeletion, type Refusal } from '@broodbook/domain/sync'
import { differenceBy, partition, uniqBy } from 'es-toolkit'
import { trackPhotoUses } from '../media/uses'
import { reviewCopies } from './copies'
import { applyDeletes } from './deletes'
import { refuse, type Batch, type Incoming } from './incoming'
import { readNamed } from './named'
import { readRecords } from './reading'
import type { Ledger } from './saving'
import { keyOf, type Held, type Stored } from './stored'
import { applyWrites, namedParents, type Outcome } from './writes'

export interface Pushed extends Outcome {
  /** What the server now holds for each record that the batch named. */
  current: Stored[]
  /** Photos that a record stopped referring to. */
  releasedPhotos: string[]
}

export async function push(ledger: Ledger, batch: Batch): Promise<Pushed> {
  const { sql, ownerId } = ledger
  const { sender } = batch
  const [allDeletes, allWrites] = partition(batch.changes, isDeletion)
  const [tombstones, deletes] = partition(allDeletes, ({ resent }) => resent === true)
  const [copies, writes] = partition(allWrites, ({ resent }) => resent === true)
  // A granted delete leaves a bare marker, so its record is read only if the delete is refused.
  const onlyDeleted = differenceBy(allDeletes, allWrites, keyOf)
  const held = new Map([
    ...(await readRecords(sql, ownerId, namedParents(allWrites))),
    ...(await readNamed(ledger, differenceBy(batch.named, onlyDeleted, keyOf))),
  ])
  const existing = new Set(held.keys())

  // What a restored database had lost goes in first, and new work is judged against that.
  const reviewed = await reviewCopies(ledger, held, copies)
  const outcomes = [
    await applyWrites(ledger, held, reviewed, { sender, isNewWork: false }),
    await applyDeletes(ledger, held, tombstones, sender),
    await applyWrites(ledger, held, writes, { sender, isNewWork: true }),
    await applyDeletes(ledger, held, deletes, sender),
  ]

  const spared = await readNamed(
    ledger,
    onlyDeleted.filter((ref) => !held.has(keyOf(ref))),
  )

  const changed = lastOfEach(outcomes.flatMap((outcome) => outcome.changed))
  const replaced = changed.filter((record) => isDeletion(record) || existing.has(keyOf(record)))
  const refused = [...batch.refused, ...outcomes.flatMap((outcome) => outcome.refused)]
  return {
    changed,
    refused: uniqBy([...refused, ...savedAfterDelete(held, writes)], ({ index }) => index),
    current: [...batch.named.flatMap((ref) => held.get(keyOf(ref)) ?? []), ...spared.values()],
    releasedPhotos: await trackPhotoUses(sql, ownerId, { replaced, saved: changed }),
  }
}

/** A phone's own work does not stop its delete. What it saved afterwards is handed back to it. */
function savedAfterDelete(held: Held, writes: Incoming[]): Refusal[] {
  return writes.flatMap((write) => {
    const stored = held.get(keyOf(write))
    const isLost = stored && isDeletion(stored) && write.updatedAt > stored.updatedAt
    return isLost ? refuse(write, 'deleted') : []
  })
}

/** One request can edit a record and then delete it. */
function lastOfEach(records: Stored[]): Stored[] {
  return [...new Map(records.map((record) => [keyOf(record), record])).values()]
}
