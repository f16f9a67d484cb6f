import { uniq } from 'es-toolkit/array/uniq'
import { sumBy } from 'es-toolkit/math/sumBy'
import { parentOf, photoKeysOf, RECORD_TYPES, type RecordOf, type RecordType } from '../records'

export type WholeJournal = { [T in RecordType]: RecordOf<T>[] }

export type AnyRecord = RecordOf<RecordType>

/** Calls `recordsOf` for parents before their children. */
export function journalOf(recordsOf: (type: RecordType) => AnyRecord[]): WholeJournal {
  return Object.fromEntries(RECORD_TYPES.map((type) => [type, recordsOf(type)])) as WholeJournal
}

export function countRecords(journal: WholeJournal): number {
  return sumBy(RECORD_TYPES, (type) => journal[type].length)
}

export function photoKeysIn(journal: WholeJournal): string[] {
  return uniq(RECORD_TYPES.flatMap((type) => journal[type].flatMap(photoKeysOf)))
}

/** A deleted record's children stay on the phone until the server has heard of the delete. */
export function withoutOrphans(journal: WholeJournal): WholeJournal {
  const keptIds = new Map<RecordType, Set<string>>()
  return journalOf((type) => {
    const kept = journal[type].filter((record) => {
      const parent = parentOf(type, record)
      return !parent || keptIds.get(parent.type)?.has(parent.id)
    })
    keptIds.set(type, new Set(kept.map(({ id }) => id)))
    return kept
  })
}
