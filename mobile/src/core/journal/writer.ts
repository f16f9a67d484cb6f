import type { Fields, NewFields, RecordOf, RecordType } from '@broodbook/domain/records'
import type { Db } from './db'

/** The one way to change a record. Each call writes the row and its outbox entry. */
export interface Writer {
  /** The open transaction, for reading, and for tables that never sync. */
  db: Db
  newId(): string
  /** Returns the new record's id. */
  create<T extends RecordType>(type: T, fields: NewFields<T>): Promise<string>
  /** Quick by the thousand. An id, where one is given, must be one that the journal lacks. */
  createMany<T extends RecordType>(
    type: T,
    records: { id?: string; fields: NewFields<T> }[],
  ): Promise<string[]>
  /** For a record that two phones may both make under one id. Neither undoes the other's edits. */
  createOnce<T extends RecordType>(type: T, id: string, fields: NewFields<T>): Promise<void>
  /** Corrects a record that `createOnce` made, but for the fields that a keeper has written. */
  amend<T extends RecordType>(type: T, id: string, fields: Partial<Fields<T>>): Promise<void>
  update<T extends RecordType>(type: T, id: string, fields: Partial<Fields<T>>): Promise<void>
  /** Also writes the values that are unchanged here, so that all win over another phone's alike. */
  overwrite<T extends RecordType>(type: T, id: string, fields: Partial<Fields<T>>): Promise<void>
  /** Saves what a form changed, and leaves alone what sync has changed since it was opened. */
  edit<T extends RecordType>(type: T, opened: RecordOf<T>, form: Partial<Fields<T>>): Promise<void>
  /** It takes only what this phone has pulled, or had pulled at the cursor `seen`. */
  remove(type: RecordType, id: string, seen?: string): Promise<void>
  /** Quick by the thousand. */
  removeMany(type: RecordType, ids: string[], seen?: string): Promise<void>
}
