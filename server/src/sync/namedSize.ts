import { isDeletion, MAX_SYNC_BYTES } from '@broodbook/domain/sync'
import { differenceBy, sum } from 'es-toolkit'
import { tooLarge } from '../http/ApiError'
import type { Batch } from './incoming'
import { readSizes } from './reading'
import type { Ledger } from './saving'
import { keyOf } from './stored'

/** Stored records are a little larger than the request that made them, which may be repeated. */
const MAX_NAMED_BYTES = MAX_SYNC_BYTES * 1.25

/** No record reaches 2 MB, so this many need no measuring. */
const SURELY_FIT = 20

/** A reply holds each record that its request names, so tiny edits could ask for a huge one. */
export async function checkNamedSize({ sql, ownerId }: Ledger, batch: Batch): Promise<void> {
  // A deleted record comes back as a bare marker.
  const named = differenceBy(batch.named, batch.changes.filter(isDeletion), keyOf)
  if (named.length <= SURELY_FIT) return
  const sizes = await readSizes(sql, ownerId, named)
  if (sum([...sizes.values()]) > MAX_NAMED_BYTES) {
    throw tooLarge(`A request changes at most ${MAX_NAMED_BYTES / 2 ** 20} MiB of records.`)
  }
}
