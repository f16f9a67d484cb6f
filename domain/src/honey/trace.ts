import { groupBy } from 'es-toolkit/array/groupBy'
import { sortBy } from 'es-toolkit/array/sortBy'
import { placeRecords, sortByName, type Place, type Placed, type Yards } from '../hives'
import { restrictsHarvestOn, type Treatment } from '../treatments'
import type { Portion } from './portions'

/** A portion with its hive's name and apiary at the time. */
export interface Traced extends Placed<Portion> {
  underTreatment: boolean
}

export function trace(
  portions: Portion[],
  yards: Yards,
  treatments: (Treatment & { hiveId: string })[],
): Traced[] {
  const givenTo = groupBy(treatments, ({ hiveId }) => hiveId)
  return placeRecords(portions, yards).map((one) => ({
    ...one,
    underTreatment: (givenTo[one.hiveId] ?? []).some((given) => restrictsHarvestOn(given, one.day)),
  }))
}

/** The honey that came from one apiary on one day. */
export interface Haul<T> {
  key: string
  place: Place
  day: string
  portions: T[]
}

/** Oldest first. */
export function haulsOf<T extends Placed<Portion>>(portions: T[]): Haul<T>[] {
  const hauls = Object.entries(groupBy(portions, ({ day, place }) => `${day} ${place.id}`)).flatMap(
    ([key, all]) => (all[0] ? { key, place: all[0].place, day: all[0].day, portions: all } : []),
  )
  return sortBy(hauls, ['day', ({ place }) => place.name])
}

export function byHiveName<T extends { hiveName: string }>(some: T[]): (T & { name: string })[] {
  return sortByName(some.map((one) => ({ ...one, name: one.hiveName })))
}
