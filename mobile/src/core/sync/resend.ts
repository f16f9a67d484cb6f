import { RECORD_TYPES, type RecordType } from '@broodbook/domain/records'
import { BEFORE_ANY_EDIT, replay } from '@broodbook/domain/sync'
import { isNull } from 'drizzle-orm'
import { uniqBy } from 'es-toolkit/array/uniqBy'
import {
  enqueue,
  outbox,
  readFailures,
  recordTables,
  toVersion,
  type Db,
  type OutboxEntry,
  type VersionWithId,
} from '@/core/journal'

/** Queues every record and photo on this phone, for a server restored from an older backup. */
export async function resendEverything(db: Db): Promise<void> {
  const queued = await db.select().from(outbox).where(isNull(outbox.refusal)).orderBy(outbox.seq)
  const waiting = queued.filter(({ resent }) => !resent)
  await db.delete(outbox).where(isNull(outbox.refusal))

  const refused = (await readFailures(db)).filter(({ kind }) => kind === 'creation')
  const neverTaken = new Set(refused.map(({ id }) => id))
  for (const type of RECORD_TYPES) {
    const versions = (await heldVersions(db, type, waiting)).filter(({ id }) => !neverTaken.has(id))
    const copies = versions.flatMap((version) => copiesOf(type, version))
    await enqueue(db, copies)
  }

  // What was waiting goes last, since an edit or a delete needs its record to be there.
  const renumbered = waiting.map(({ seq, ...change }) => change)
  await enqueue(db, renumbered)
}

/** The rows of a type, and the records that now live only in a waiting change, such as a delete. */
async function heldVersions(
  db: Db,
  type: RecordType,
  waiting: OutboxEntry[],
): Promise<VersionWithId[]> {
  const rows = await db.select().from(recordTables[type])
  const remembered = waiting
    .filter((entry) => entry.type === type)
    .flatMap(({ id, before }) => (before ? { id, fields: before, updatedAt: BEFORE_ANY_EDIT } : []))
  return uniqBy([...rows.map(toVersion), ...remembered], ({ id }) => id)
}

function copiesOf(type: RecordType, version: VersionWithId): (typeof outbox.$inferInsert)[] {
  return replay(version).map((edit, place) => ({
    ...edit,
    type,
    id: version.id,
    before: place === 0 ? null : version.fields,
    resent: true,
  }))
}
