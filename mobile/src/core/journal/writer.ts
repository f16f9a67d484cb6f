import type { Fields, NewFields, RecordOf, RecordRef, RecordType } from '@broodbook/domain/records'
import { BEFORE_ANY_EDIT, changedFields, type Version } from '@broodbook/domain/sync'
import { saveDelete, saveEdit, saveNew } from './changes'
import type { Db } from './db'
import { RecordGone } from './errors'
import { readVersion } from './rows'
import { readSyncState } from './syncState'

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

export async function writerOn(db: Db, newId: () => string): Promise<Writer> {
  const { clockOffsetMs } = await readSyncState(db)
  const now = new Date(Date.now() + clockOffsetMs).toISOString()

  async function existing(type: RecordType, id: string): Promise<RecordRef & Version> {
    const version = await readVersion(db, { type, id })
    if (!version) throw new RecordGone()
    return { ...version, type, id }
  }

  return {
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
      if (await readVersion(db, { type, id })) return
      await saveNew(db, type, [{ id, fields, updatedAt: BEFORE_ANY_EDIT }])
    },
    async update(type, id, fields) {
      const current = await existing(type, id)
      await saveEdit(db, current, changedFields(type, current.fields, fields), now)
    },
    async edit(type, { id, ...opened }, form) {
      await saveEdit(db, await existing(type, id), changedFields(type, opened, form), now)
    },
    async remove(type, id) {
      await saveDelete(db, await existing(type, id), now)
    },
  }
}
