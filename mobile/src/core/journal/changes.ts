import type { AnyFields, RecordRef, RecordType } from '@broodbook/domain/records'
import {
  applyChange,
  BEFORE_ANY_EDIT,
  changedFields,
  isStampOfTheApp,
  textsLostBy,
  timeOf,
  type Edit,
  type Version,
} from '@broodbook/domain/sync'
import { pickBy } from 'es-toolkit/object/pickBy'
import type { Db } from './db'
import { dependantsOf } from './dependants'
import { asBefore, enqueue } from './enqueue'
import { InvalidFields } from './errors'
import { keepLostTexts } from './lostTexts'
import { purgeRows, putVersions, type VersionWithId } from './rows'

function applied(type: RecordType, current: Version | undefined, edit: Edit): Version {
  const result = applyChange(type, current, edit)
  if (!result.ok) throw new InvalidFields(result.errors)
  return result.version
}

/** A change must be later than what it changes, or a slow clock would make it lose. */
function stampAfter(now: string, { updatedAt }: Pick<Version, 'updatedAt'>): string {
  return now > updatedAt ? now : new Date(Date.parse(updatedAt) + 1).toISOString()
}

export async function saveNew(
  db: Db,
  type: RecordType,
  records: (Edit & { id: string })[],
): Promise<void> {
  const created = records.map(({ id, ...edit }) => ({
    type,
    id,
    ...applied(type, undefined, edit),
  }))
  await putVersions(db, type, created)
  await enqueue(db, created)
}

/** `shown` is the record as the keeper had it on screen, which a sync may have changed since. */
export async function saveEdit(
  db: Db,
  current: RecordRef & Version,
  fields: AnyFields,
  now: string,
  shown: AnyFields = current.fields,
): Promise<void> {
  const { type, id } = current
  const edit = { fields, updatedAt: stampAfter(now, current) }
  await putVersions(db, type, [{ id, ...applied(type, current, edit) }])
  await enqueue(db, [{ type, id, ...edit, ...asBefore(current) }])
  await keepLostTexts(db, current, textsLostBy(type, current, edit, shown))
}

/** Changes only the fields that no keeper has written, with a stamp older than any keeper's. */
export async function saveAmendment(
  db: Db,
  current: RecordRef & Version,
  wanted: AnyFields,
): Promise<void> {
  const { type, id } = current
  const changed = changedFields(type, current.fields, wanted)
  const fields = pickBy(changed, (_value, name) => isStampOfTheApp(timeOf(current, name)))
  const stamps = Object.keys(fields).map((name) => ({ updatedAt: timeOf(current, name) }))
  if (stamps.length === 0) return

  const edit = { fields, updatedAt: stamps.reduce(stampAfter, BEFORE_ANY_EDIT) }
  await putVersions(db, type, [{ id, ...applied(type, current, edit) }])
  await enqueue(db, [{ type, id, ...edit, ...asBefore(current) }])
}

/** The rows go at once. The outbox keeps each record, with `deletedAt`, until the server agrees. */
export async function saveDeletes(
  db: Db,
  type: RecordType,
  records: VersionWithId[],
  now: string,
  seen: string,
): Promise<void> {
  const ids = records.map(({ id }) => id)
  const updatedAt = [...records, ...(await dependantsOf(db, type, ids))].reduce(stampAfter, now)
  const deletion = { type, updatedAt, fields: { deletedAt: updatedAt }, seen }
  await purgeRows(db, type, ids)
  await enqueue(
    db,
    records.map((record) => ({ ...deletion, id: record.id, ...asBefore(record) })),
  )
}
