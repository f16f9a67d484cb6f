import { endOfDay } from 'date-fns/endOfDay'
import { groupBy } from 'es-toolkit/array/groupBy'
import { sortBy } from 'es-toolkit/array/sortBy'
import { startOf } from '../dates'
import type { Apiary, Hive, HiveEvent } from '../records'

/** A move, a new name or both. It holds what was before it; what came after is worked out. */
export type Move = Pick<
  HiveEvent,
  'hiveId' | 'at' | 'fromApiaryId' | 'fromApiaryName' | 'formerName'
>

/** Every apiary, every hive in one, living or not, and their moves. */
export interface Yards {
  apiaries: Apiary[]
  hives: Hive[]
  moves: Move[]
}

/** An apiary, which may since have been deleted. */
export type Place = Pick<Apiary, 'id' | 'name'>

/** A time for which a hive stood in one place, under one name. */
export interface Stay {
  /** As it is now. */
  hive: Hive
  hiveName: string
  place: Place
  /** Null for the present stay. */
  until: string | null
}

/** Each hive's stays, oldest first. */
export function staysIn({ apiaries, hives, moves }: Yards): Stay[] {
  const names = new Map(apiaries.map(({ id, name }) => [id, name]))
  const placeOf = (id: string, nameThen?: string | null): Place => ({
    id,
    name: names.get(id) ?? nameThen ?? '',
  })
  const newestFirst = groupBy(sortBy(moves, ['at']).reverse(), ({ hiveId }) => hiveId)

  return hives.flatMap((hive) => {
    let stay: Stay = { hive, hiveName: hive.name, place: placeOf(hive.apiaryId), until: null }
    const stays = [stay]
    for (const { at, formerName, fromApiaryId, fromApiaryName } of newestFirst[hive.id] ?? []) {
      const place = fromApiaryId ? placeOf(fromApiaryId, fromApiaryName) : stay.place
      stay = { hive, hiveName: formerName ?? stay.hiveName, place, until: at }
      stays.unshift(stay)
    }
    return stays
  })
}

export type Placed<T> = T & Omit<Stay, 'until'>

/** Gives each record its hive's name and place at the time. A deleted hive's are left out. */
export function placeRecords<T extends { hiveId: string; at: string }>(
  records: T[],
  yards: Yards,
): Placed<T>[] {
  const staysOf = groupBy(staysIn(yards), ({ hive }) => hive.id)
  return records.flatMap((record) => {
    const stay = staysOf[record.hiveId]?.find(({ until }) => until === null || record.at < until)
    return stay ? { ...record, hive: stay.hive, hiveName: stay.hiveName, place: stay.place } : []
  })
}

/** Every hive's name and place at the end of a day. `lifeOn` says whether it held bees. */
export function placesOn(day: string, yards: Yards): Omit<Stay, 'until'>[] {
  const at = endOfDay(startOf(day)).toISOString()
  return placeRecords(
    yards.hives.map(({ id }) => ({ hiveId: id, at })),
    yards,
  )
}
