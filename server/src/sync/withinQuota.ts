import { isDeletion } from '@broodbook/domain/sync'
import { intersectionBy, partition, sumBy } from 'es-toolkit'
import { hasRoomFor } from '../quota/journalRoom'
import type { Quota } from '../quota/settings'
import { refuse, type Batch } from './incoming'
import { readSizes } from './reading'
import type { Ledger } from './saving'
import { keyOf } from './stored'

/** Past the quota only deletes go through, since they are how a keeper makes room. */
export async function withinQuota(
  { sql, ownerId }: Ledger,
  batch: Batch,
  quota: Quota,
): Promise<Batch> {
  if (batch.changes.length === 0) return batch
  const sentBytes = sumBy(batch.sent, (json) => Buffer.byteLength(json))
  if (await hasRoomFor(sql, ownerId, sentBytes, quota)) return batch

  const [deletes, writes] = partition(batch.changes, isDeletion)
  const stored = await readSizes(sql, ownerId, deletes)
  return {
    ...batch,
    // Deleting what was never stored would only add a marker.
    changes: intersectionBy(deletes, stored, keyOf),
    refused: [...batch.refused, ...writes.map((write) => refuse(write, 'over_quota'))],
  }
}
