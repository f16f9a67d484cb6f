import { groupBy } from 'es-toolkit/array/groupBy'
import { sortBy } from 'es-toolkit/array/sortBy'
import type { Apiary, Hive, HiveEvent } from '../records'

export type Move = Pick<HiveEvent, 'hiveId' | 'at' | 'fromApiaryId' | 'fromApiaryName'>

/** Every apiary, every hive in one, living or not, and the moves between them. */
export interface Yards {
  apiaries: Apiary[]
  hives: Hive[]
  moves: Move[]
}

/** An apiary, which may since have been deleted. */
export type Place = Pick<Apiary, 'id' | 'name'>

export interface Stay {
  hive: Hive
  place: Place
  /** Null where the hive stands now. */
  until: string | null
}

/** Each hive's stays, oldest first. */
export function staysIn({ apiaries, hives, moves }: Yards): Stay[] {
  const names = new Map(apiaries.map(({ id, name }) => [id, name]))
  const place = (id: string, nameThen?: string | null): Place => ({
    id,
    name: names.get(id) ?? nameThen ?? '',
  })
  const movesOf = groupBy(sortBy(moves, ['at']), ({ hiveId }) => hiveId)

  return hives.flatMap((hive) => [
    ...(movesOf[hive.id] ?? []).flatMap(({ at, fromApiaryId, fromApiaryName }) =>
      fromApiaryId ? { hive, place: place(fromApiaryId, fromApiaryName), until: at } : [],
    ),
    { hive, place: place(hive.apiaryId), until: null },
  ])
}

export type Placed<T> = T & Pick<Stay, 'hive' | 'place'>

/** Gives each record its hive and where that stood at the time. A deleted hive's are left out. */
export function placeRecords<T extends { hiveId: string; at: string }>(
  records: T[],
  yards: Yards,
): Placed<T>[] {
  const staysOf = groupBy(staysIn(yards), ({ hive }) => hive.id)
  return records.flatMap((record) => {
    const stay = staysOf[record.hiveId]?.find(({ until }) => until === null || record.at < until)
    return stay ? { ...record, hive: stay.hive, place: stay.place } : []
  })
}
