import { hash } from 'node:crypto'
import { recordSchemas, type RecordRef } from '@broodbook/domain/records'
import { isDeletion, textsLostBy, timeOf } from '@broodbook/domain/sync'
import { and, eq, inArray } from 'drizzle-orm'
import { chunk, groupBy } from 'es-toolkit'
import { positionSeen, timeSeen } from './cursor'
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
 * differences before the restore, so a copy troubles its keeper only where it meets newer work.
 */
export async function reviewCopies(
  ledger: Ledger,
  held: Held,
  copies: Incoming[],
): Promise<Incoming[]> {
  const needless = await knowinglyDeleted(ledger, held, copies)
  const parts = groupBy(copies, ({ id }) => id)
  const reviewed: Incoming[] = []
  for (const copy of copies.filter(({ id }) => !needless.has(id))) {
    const isContested = await meetsNewText(ledger, held.get(keyOf(copy)), copy, parts[copy.id])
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

/** `parts` are all the changes that make up the copy, one for each time in its record. */
async function meetsNewText(
  ledger: Ledger,
  current: Stored | undefined,
  copy: Incoming,
  parts: Incoming[] = [],
): Promise<boolean> {
  if (!current || !copy.replaces || copy.seen === undefined) return false
  const lost = textsLostBy(copy.type, current, copy, copy.replaces)
  if (lost.length === 0) return false

  const pulledTo = await positionSeen(ledger, copy.seen)
  const [trace] = await tracesOf(ledger, copy.type, [copy.id])
  if (!trace || trace.seq <= pulledTo) return false
  if (trace.workSeq > pulledTo) return true

  // Two copies' texts that are both newer than the backup may have had another restore between them.
  const backedUpAt = await timeSeen(ledger, copy.seen)
  return lost.some(
    ({ field }) =>
      timeOf(current, field) > backedUpAt &&
      parts.some(({ fields, updatedAt }) => field in fields && updatedAt > backedUpAt),
  )
}
