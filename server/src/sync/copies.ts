import { hash } from 'node:crypto'
import { recordSchemas, type RecordRef } from '@broodbook/domain/records'
import { isDeletion, textsLostBy } from '@broodbook/domain/sync'
import { and, eq, inArray } from 'drizzle-orm'
import { chunk } from 'es-toolkit'
import { positionSeen } from './cursor'
import type { Incoming } from './incoming'
import { readRecords } from './reading'
import type { Ledger } from './saving'
import { keyOf, type Held, type Stored } from './stored'
import { markers } from './tables'
import { tracesOf } from './traces'

/** A hive may hold more records than should be in memory at once. */
const RECORDS_PER_READ = 200

function digestOf({ type, id, fields }: Pick<Stored, 'type' | 'id' | 'fields'>): string {
  // Parsing puts the keys in one order.
  const { data = fields } = recordSchemas[type].safeParse(fields)
  return hash('sha1', JSON.stringify([id, data]), 'base64')
}

/** For the markers of records about to be purged, under each one's id. */
export async function digestsOf(ledger: Ledger, refs: RecordRef[]): Promise<Map<string, string>> {
  const digests = new Map<string, string>()
  for (const some of chunk(refs, RECORDS_PER_READ)) {
    const records = await readRecords(ledger.sql, ledger.ownerId, some)
    for (const record of records.values()) digests.set(record.id, digestOf(record))
  }
  return digests
}

/**
 * Prepares the copies that a phone sends back to a restored database. The phones had settled their
 * differences before the restore, so a copy troubles its keeper only where it meets work done since.
 */
export async function reviewCopies(
  ledger: Ledger,
  held: Held,
  copies: Incoming[],
): Promise<Incoming[]> {
  const needless = await knowinglyDeleted(ledger, held, copies)
  const reviewed: Incoming[] = []
  for (const copy of copies.filter(({ id }) => !needless.has(id))) {
    const isContested = await meetsNewText(ledger, held.get(keyOf(copy)), copy)
    reviewed.push(isContested ? copy : { ...copy, replaces: undefined })
  }
  return reviewed
}

/** The ids of deleted records whose copies hold nothing that the delete had not seen. */
async function knowinglyDeleted(
  { sql, ownerId }: Ledger,
  held: Held,
  copies: Incoming[],
): Promise<Set<string>> {
  const ofDeleted = copies.filter((copy) => {
    const current = held.get(keyOf(copy))
    return current && isDeletion(current)
  })
  if (ofDeleted.length === 0) return new Set()

  const ids = ofDeleted.map(({ id }) => id)
  const rows = await sql.orm
    .select({ id: markers.id, digest: markers.digest })
    .from(markers)
    .where(and(eq(markers.ownerId, ownerId), inArray(markers.id, ids)))
  const digests = new Map(rows.map(({ id, digest }) => [id, digest]))
  const seen = ofDeleted.filter((copy) => {
    const digest = digests.get(copy.id)
    return digest === null || digest === digestOf(copy)
  })
  return new Set(seen.map(({ id }) => id))
}

async function meetsNewText(
  ledger: Ledger,
  current: Stored | undefined,
  copy: Incoming,
): Promise<boolean> {
  if (!current || !copy.replaces || copy.seen === undefined) return false
  if (textsLostBy(copy.type, current, copy, copy.replaces).length === 0) return false

  const pulledTo = await positionSeen(ledger, copy.seen)
  const traces = await tracesOf(ledger, copy.type, [copy.id])
  return traces.some(({ workSeq }) => workSeq > pulledTo)
}
