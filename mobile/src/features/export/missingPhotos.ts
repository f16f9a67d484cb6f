import type { AnyRecord, WholeJournal } from '@broodbook/domain/archive'
import {
  dateOf,
  parentOf,
  photoKeysOf,
  RECORD_TYPES,
  type RecordRef,
} from '@broodbook/domain/records'

export interface MissingPhotos extends RecordRef {
  /** The name of its hive or apiary, if it belongs to one. */
  place: string | undefined
  when: string
  count: number
}

/** By record id. Parents come first, so each record can take the name that its parent has. */
function placeNames(journal: WholeJournal): Map<string, string | undefined> {
  const places = [...journal.apiary, ...journal.hive]
  const names = new Map<string, string | undefined>(places.map(({ id, name }) => [id, name]))
  for (const type of RECORD_TYPES) {
    for (const record of journal[type]) {
      const parent = parentOf(type, record)
      if (parent && !names.has(record.id)) names.set(record.id, names.get(parent.id))
    }
  }
  return names
}

/** The records that have photos which are not among `present`. */
export function missingPhotos(journal: WholeJournal, present: Set<string>): MissingPhotos[] {
  const places = placeNames(journal)
  return RECORD_TYPES.flatMap((type) =>
    journal[type].flatMap((record: AnyRecord) => {
      const { id } = record
      const count = photoKeysOf(record).filter((key) => !present.has(key)).length
      return count > 0 ? { type, id, place: places.get(id), when: dateOf(type, record), count } : []
    }),
  )
}
