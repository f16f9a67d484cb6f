import { RECORD_TYPES, type RecordType } from '@broodbook/domain/records'
import { BEFORE_ANY_EDIT, replay, timeOf, type Version } from '@broodbook/domain/sync'
import { eq, isNull, notInArray } from 'drizzle-orm'
import { groupBy } from 'es-toolkit/array/groupBy'
import { sortBy } from 'es-toolkit/array/sortBy'
import { uniqBy } from 'es-toolkit/array/uniqBy'
import {
  enqueue,
  isOnlyHere,
  newerRecords,
  NOTHING_SEEN,
  outbox,
  readFailures,
  readSyncState,
  recordTables,
  tombstones,
  toVersion,
  type Db,
  type OutboxEntry,
  type VersionWithId,
} from '@/core/journal'

type NewEntry = typeof outbox.$inferInsert

/** Queues every record, photo and delete that this phone knows, for a server restored from a backup. */
export async function resendEverything(db: Db): Promise<void> {
  const seen = (await readSyncState(db)).cursor ?? NOTHING_SEEN
  const own = (await db.select().from(outbox).orderBy(outbox.seq)).filter(({ resent }) => !resent)
  const ownFor = groupBy(own, ({ id }) => id)
  const deleted = await db.select().from(tombstones)
  await db.delete(outbox).where(isNull(outbox.refusal))

  const created = own.filter(({ before }) => before === null)
  const refused = (await readFailures(db)).filter(isOnlyHere)
  const notOnServer = new Set([...created, ...refused, ...deleted].map(({ id }) => id))
  for (const type of RECORD_TYPES) {
    const copies = (await heldVersions(db, type, own))
      .filter(({ id }) => !notOnServer.has(id))
      .map((version) => (ownFor[version.id] ?? []).reduceRight(withoutEdit, version))
      .flatMap((version) => copiesOf(type, version, seen))
    await enqueue(db, copies)
  }
  await enqueue(db, await copiesOfUnknownTypes(db, seen))

  const childrenFirst = sortBy(deleted, [({ type }) => -RECORD_TYPES.indexOf(type)])
  await enqueue(
    db,
    childrenFirst.map((one) => ({ ...one, fields: { deletedAt: one.updatedAt }, resent: true })),
  )

  // New work goes last, so that it meets the journal as it was before the restore.
  const waiting = own.filter(({ refusal }) => !refusal).map(({ seq, ...change }) => change)
  await enqueue(db, waiting)
}

/** The rows of a type, and the records that now live only in the outbox, as after a delete. */
async function heldVersions(
  db: Db,
  type: RecordType,
  own: OutboxEntry[],
): Promise<VersionWithId[]> {
  const rows = await db.select().from(recordTables[type])
  // These come first, since their rows lack what this app cannot read.
  const newer = await db.select().from(newerRecords).where(eq(newerRecords.type, type))
  const remembered = own
    .filter((entry) => entry.type === type && entry.before)
    .map((entry) => ({ id: entry.id, ...versionBefore(entry) }))
  return uniqBy([...newer, ...rows.map(toVersion), ...remembered.reverse()], ({ id }) => id)
}

/** Release 1.0 did not note the times, so what it remembered loses to any other copy. */
function versionBefore({ before, beforeTimes }: OutboxEntry): Version {
  return { fields: before ?? {}, updatedAt: BEFORE_ANY_EDIT, ...beforeTimes }
}

/** A copy says only what the server once had. An unsent edit must not slip in with it unjudged. */
function withoutEdit(version: VersionWithId, edit: OutboxEntry): VersionWithId {
  const before = versionBefore(edit)
  const fields = { ...version.fields }
  const fieldTimes = { ...version.fieldTimes }
  for (const name of Object.keys(before.fields)) {
    if (!(name in edit.fields) || timeOf(version, name) !== edit.updatedAt) continue
    fields[name] = before.fields[name]
    fieldTimes[name] = timeOf(before, name)
  }
  return { ...version, fields, fieldTimes }
}

function copiesOf(type: RecordType, version: VersionWithId, seen: string): NewEntry[] {
  return replay(version).map((edit, place) => ({
    ...edit,
    type,
    id: version.id,
    before: place === 0 ? null : version.fields,
    seen,
    resent: true,
  }))
}

/** The server knows these types, so the outbox only has to carry them. */
async function copiesOfUnknownTypes(db: Db, seen: string): Promise<NewEntry[]> {
  const isUnknown = notInArray(newerRecords.type, [...RECORD_TYPES])
  const records = await db.select().from(newerRecords).where(isUnknown)
  return records.flatMap((record) => copiesOf(record.type as RecordType, record, seen))
}
