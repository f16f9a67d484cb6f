import { placesIn, type AnyRecord, type WholeJournal } from '@broodbook/domain/archive'
import { dateOf, photoKeysOf, RECORD_TYPES, type RecordRef } from '@broodbook/domain/records'

export interface MissingPhotos extends RecordRef {
  /** The name of its hive or apiary, if it belongs to one. */
  place: string | undefined
  when: string
  count: number
}

/** The records that have photos which are not among `present`. */
export function missingPhotos(journal: WholeJournal, present: Set<string>): MissingPhotos[] {
  const places = placesIn(journal)
  return RECORD_TYPES.flatMap((type) =>
    journal[type].flatMap((record: AnyRecord) => {
      const count = photoKeysOf(record).filter((key) => !present.has(key)).length
      if (count === 0) return []
      const { hive, apiary } = places.get(record.id) ?? {}
      return { type, id: record.id, place: hive ?? apiary, when: dateOf(type, record), count }
    }),
  )
}
