import {
  fieldNames,
  type AnyFields,
  type Fields,
  type NewFields,
  type RecordOf,
  type RecordRef,
  type RecordType,
} from '@broodbook/domain/records'
import { BEFORE_ANY_EDIT, changedFields, type Version } from '@broodbook/domain/sync'
import { eq } from 'drizzle-orm'
import { pick } from 'es-toolkit/object/pick'
import { saveDelete, saveEdit, saveNew } from './changes'
import type { Db } from './db'
import { enqueue } from './enqueue'
import { RecordGone } from './errors'
import { dropFailure, readFailures } from './failures'
import { readVersion } from './rows'
import { sendAgain } from './sendAgain'
import { readSyncState, type Clock } from './syncState'
import { outbox } from './tables'

/** The one way to change a record. Each call writes the row and its outbox entry. */
export interface Writer {
  /** The open transaction, for reading, and for tables that never sync. */
  db: Db
  /** Returns the new record's id. */
  create<T extends RecordType>(type: T, fields: NewFields<T>): Promise<string>
  /** Quick by the thousand. An id, where one is given, must be one that the journal lacks. */
  createMany<T extends RecordType>(
    type: T,
    records: { id?: string; fields: NewFields<T> }[],
  ): Promise<string[]>
  /** For a record that two phones may both make under one id. Neither undoes the other's edits. */
  createOnce<T extends RecordType>(type: T, id: string, fields: NewFields<T>): Promise<void>
  update<T extends RecordType>(type: T, id: string, fields: Partial<Fields<T>>): Promise<void>
  /** Saves what a form changed, and leaves alone what sync has changed since it was opened. */
  edit<T extends RecordType>(type: T, opened: RecordOf<T>, form: Partial<Fields<T>>): Promise<void>
  remove(type: RecordType, id: string): Promise<void>
}

export async function writerOn(db: Db, newId: () => string, clock: Clock): Promise<Writer> {
  const { clockOffsetMs } = await readSyncState(db)
  const now = new Date(clock() + clockOffsetMs).toISOString()

  async function existing(type: RecordType, id: string): Promise<RecordRef & Version> {
    const version = await readVersion(db, { type, id })
    if (!version) throw new RecordGone()
    return { ...version, type, id }
  }

  /** An edit may be the fix for what the server refused of the record, so that goes with it. */
  async function change(current: RecordRef & Version, fields: AnyFields): Promise<void> {
    if (Object.keys(fields).length === 0) return
    await saveEdit(db, current, fields, now)
    const failure = (await readFailures(db, current.id)).find(({ kind }) => kind !== 'deletion')
    if (failure) await sendAgain(writer, failure, await readFailures(db))
  }

  const writer: Writer = {
    db,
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
      const isQueued = (await db.$count(outbox, eq(outbox.id, id))) > 0
      if (isQueued || (await readVersion(db, { type, id }))) return
      await saveNew(db, type, [{ id, fields, updatedAt: BEFORE_ANY_EDIT }])
    },
    async update(type, id, fields) {
      const current = await existing(type, id)
      await change(current, changedFields(type, current.fields, fields))
    },
    async edit(type, { id, ...opened }, form) {
      const fields = changedFields(type, opened, form)
      const version = await readVersion(db, { type, id })
      if (version) return change({ ...version, type, id }, fields)
      if (Object.keys(fields).length === 0) return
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
    async remove(type, id) {
      const refused = (await readFailures(db, id)).find(({ kind }) => kind === 'deletion')
      if (refused) await dropFailure(db, refused)
      await saveDelete(db, await existing(type, id), now)
    },
  }
  return writer
}
