import { parentOf, RECORD_TYPES } from '../records'
import type { WholeJournal } from './wholeJournal'

/** The names of the apiary and the hive that a record is, or belongs to. */
export interface PlaceNames {
  apiary?: string
  hive?: string
}

/** By record id. Parents come first, so each record can take the names that its parent has. */
export function placesIn(journal: WholeJournal): Map<string, PlaceNames | undefined> {
  const places = new Map<string, PlaceNames | undefined>()
  for (const { id, name } of journal.apiary) places.set(id, { apiary: name })
  for (const { id, name, apiaryId } of journal.hive) {
    places.set(id, { ...places.get(apiaryId), hive: name })
  }
  for (const type of RECORD_TYPES) {
    for (const record of journal[type]) {
      const parent = parentOf(type, record)
      if (parent && !places.has(record.id)) places.set(record.id, places.get(parent.id))
    }
  }
  return places
}
