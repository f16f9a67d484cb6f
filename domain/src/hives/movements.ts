import { groupBy } from 'es-toolkit/array/groupBy'
import { sortBy } from 'es-toolkit/array/sortBy'
import { memoize } from 'es-toolkit/function/memoize'
import { dayOf } from '../dates'
import { sortByName } from './names'
import { staysIn, type Place, type Yards } from './whereabouts'

/** The hives that went from one apiary to another on one day. */
export interface Movement {
  key: string
  at: string
  day: string
  from: Place
  to: Place
  /** Each by the name that it had on arriving. */
  hives: { id: string; name: string }[]
}

/** Oldest first. */
export function movementsIn(yards: Yards): Movement[] {
  const dayAt = memoize((at: string) => dayOf(at))
  const moves = staysIn(yards).flatMap(({ until: at, place: from }, index, stays) => {
    const next = stays[index + 1]
    if (at === null || !next || next.place.id === from.id) return []
    const way = { at, day: dayAt(at), from, to: next.place }
    return { way, hive: { id: next.hive.id, name: next.hiveName } }
  })
  const together = groupBy(moves, ({ way }) => `${way.day} ${way.from.id} ${way.to.id}`)
  const movements = Object.entries(together).flatMap(([key, all]) =>
    all[0] ? { ...all[0].way, key, hives: sortByName(all.map(({ hive }) => hive)) } : [],
  )
  return sortBy(movements, ['at'])
}

/** For each hive's id, the apiary that it last came from, unless that has been deleted. */
export function formerApiaries(yards: Yards): Map<string, Place> {
  const elsewhere = staysIn(yards).filter(({ hive, place }) => place.id !== hive.apiaryId)
  const last = new Map(elsewhere.map(({ hive, place }) => [hive.id, place]))
  return new Map([...last].filter(([, place]) => yards.apiaries.some(({ id }) => id === place.id)))
}
