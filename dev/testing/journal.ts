import { randomUUID } from 'node:crypto'
import type { RecordOf, RecordType } from '@broodbook/domain/records'
import { openJournal, type Journal, type Writer } from '@/core/journal'
import { a, type Given } from './records'
import { openSqlite } from './sqlite'

/** It is held in memory, unless a file is named. */
export function emptyJournal(file?: string): Promise<Journal> {
  return openJournal(openSqlite(file), randomUUID)
}

export type Add = <T extends RecordType>(type: T, given?: Given<T>) => Promise<RecordOf<T>>

/** Adds records with usual values for whatever a test does not care about. */
export function adder(writer: Writer): Add {
  return async (type, given) => {
    const record = a(type, given)
    await writer.createMany<RecordType>(type, [{ id: record.id, fields: record }])
    return record
  }
}

/** The same, with a transaction for each record. */
export function adderTo(journal: Journal): Add {
  return (type, given) => journal.write((writer) => adder(writer)(type, given))
}
