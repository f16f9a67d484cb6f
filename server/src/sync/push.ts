import { isDeletion } from '@broodbook/domain/sync'
import { partition } from 'es-toolkit'
import { trackPhotoUses } from '../media/uses'
import { applyDeletes } from './deletes'
import type { Batch } from './incoming'
import { readRecords } from './reading'
import { saveRecords, type Ledger } from './saving'
import { keyOf, type Stored } from './stored'
import { mergeWrites, namedParents, type Outcome } from './writes'

export interface Pushed extends Outcome {
  /** What the server now holds for each record that the batch named. */
  current: Stored[]
  /** Photos that a record stopped referring to. */
  releasedPhotos: string[]
}

export async function push(ledger: Ledger, batch: Batch): Promise<Pushed> {
  const { sql, ownerId } = ledger
  const [deletes, writes] = partition(batch.changes, isDeletion)
  const held = await readRecords(sql, ownerId, [...batch.named, ...namedParents(writes)])
  const existing = new Set(held.keys())

  const written = mergeWrites(held, writes)
  await saveRecords(ledger, written.changed)
  const deleted = await applyDeletes(ledger, held, deletes)

  const changed = [...written.changed, ...deleted.changed].filter(
    (record) => held.get(keyOf(record)) === record,
  )
  const replaced = changed.filter((record) => isDeletion(record) || existing.has(keyOf(record)))
  return {
    changed,
    refused: [...batch.refused, ...written.refused, ...deleted.refused],
    current: batch.named.flatMap((ref) => held.get(keyOf(ref)) ?? []),
    releasedPhotos: await trackPhotoUses(sql, ownerId, { replaced, saved: changed }),
  }
}
