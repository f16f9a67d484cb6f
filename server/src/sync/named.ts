import type { RecordRef } from '@broodbook/domain/records'
import { MAX_SYNC_BYTES } from '@broodbook/domain/sync'
import { sumBy } from 'es-toolkit'
import { tooLarge } from '../http/ApiError'
import { readRecords, readSizes } from './reading'
import type { Ledger } from './saving'
import type { Held } from './stored'

/** Stored records are a little larger than the request that made them, which may be repeated. */
const MAX_NAMED_BYTES = MAX_SYNC_BYTES * 1.25

/** No record reaches 2 MB, so this many need no measuring. */
const SURELY_FIT = 20

/** A reply holds each record that its request names, so tiny changes could ask for a huge one. */
export async function readNamed({ sql, ownerId }: Ledger, named: RecordRef[]): Promise<Held> {
  if (named.length <= SURELY_FIT) return readRecords(sql, ownerId, named)
  const stored = await readSizes(sql, ownerId, named)
  if (sumBy(stored, ({ bytes }) => bytes) > MAX_NAMED_BYTES) {
    throw tooLarge(`A request changes at most ${MAX_NAMED_BYTES / 2 ** 20} MiB of records.`)
  }
  return readRecords(sql, ownerId, stored)
}
