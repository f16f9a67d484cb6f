import {
  fieldNames,
  type AnyFields,
  type RecordRef,
  type RecordType,
} from '@broodbook/domain/records'
import {
  BEFORE_ANY_EDIT,
  changedFields,
  withTheirGroups,
  type Version,
} from '@broodbook/domain/sync'
import { pick } from 'es-toolkit/object/pick'
import { saveAmendment, saveDeletes, saveEdit, saveNew } from './changes'
import type { Db } from './db'
import { enqueue, NOTHING_SEEN } from './enqueue'
import { RecordGone } from './errors'
import { dropFailure, readFailures } from './failures'
import { checkDeletable, checkEditable, isNewer } from './newerRecords'
import { readVersion, readVersions } from './rows'
import { sendAgain } from './sendAgain'
import { readSyncState, type Clock } from './syncState'
import { wasDeleted } from './tombstones'
import type { Writer } from './writer'

export async function writerOn(db: Db, newId: () => string, clock: Clock): Promise<Writer> {
  const { clockOffsetMs, cursor } = await readSyncState(db)
  const now = new Date(clock() + clockOffsetMs).toISOString()

  async function existing(type: RecordType, id: string): Promise<RecordRef & Version> {
    const version = await readVersion(db, { type, id })
    if (!version) throw new RecordGone()
    return { ...version, type, id }
  }

  /** An edit may be the fix for what the server refused of the record, so that goes with it. */
  async function change(
    current: RecordRef & Version,
    fields: AnyFields,
    shown?: AnyFields,
  ): Promise<void> {
    if (Object.keys(fields).length === 0) return
    await checkEditable(db, current.id)
    await saveEdit(db, current, fields, now, shown)
    const failure = (await readFailures(db, current.id)).find(({ kind }) => kind !== 'deletion')
    if (failure) await sendAgain(writer, failure, await readFailures(db))
  }

  const writer: Writer = {
    db,
    newId,
    async create(type, fields) {
      const id = newId()
      await saveNew(db, type, [{ id, fields, updatedAt: now }])
      return id
    },
    async createMany(type, records) {
      const stamped = records.map(({ id = newId(), fields }) => ({ id, fields, updatedAt: now }))
      await saveNew(db, type, stamped)
      return stamped.map(({ id }) => id)
    },
    async createOnce(type, id, fields) {
      if (
        (await wasDeleted(db, { type, id })) ||
        (await isNewer(db, id)) ||
        (await readVersion(db, { type, id }))
      )
        return
      await saveNew(db, type, [{ id, fields, updatedAt: BEFORE_ANY_EDIT }])
    },
    async amend(type, id, fields) {
      if (!(await isNewer(db, id))) await saveAmendment(db, await existing(type, id), fields)
    },
    async update(type, id, fields) {
      const current = await existing(type, id)
      await change(current, changedFields(type, current.fields, fields))
    },
    async overwrite(type, id, fields) {
      const current = await existing(type, id)
      const names = withTheirGroups(type, Object.keys(fields))
      await change(current, { ...pick(current.fields, names), ...fields })
    },
    async edit(type, { id, ...opened }, form) {
      const fields = changedFields(type, opened, form)
      const version = await readVersion(db, { type, id })
      if (version) return change({ ...version, type, id }, fields, opened)
      if (Object.keys(fields).length === 0) return
      await checkEditable(db, id)
      // Another phone deleted it meanwhile. The server's refusal lists the edit, to be saved as new.
      await enqueue(db, [
        {
          type,
          id,
          updatedAt: now,
          fields,
          before: pick<AnyFields, string>(opened, fieldNames(type)),
        },
      ])
    },
    remove: (type, id, seen) => writer.removeMany(type, [id], seen),
    async removeMany(type, ids, seen = cursor ?? NOTHING_SEEN) {
      await checkDeletable(db, type, ids)
      for (const failure of await readFailures(db, ids)) {
        if (failure.kind === 'deletion') await dropFailure(db, failure)
      }
      const versions = await readVersions(db, type, ids)
      if (versions.length < ids.length) throw new RecordGone()
      await saveDeletes(db, type, versions, now, seen)
    },
  }
  return writer
}
