import { groupBy } from 'es-toolkit/array/groupBy'
import { shiftDay, type DayRange } from '../dates'
import { lifeOn, placesOn, sortByName, type Life, type Place, type Yards } from '../hives'
import type { Apiary } from '../records'

/** Each hive's colonies, oldest first, by its id. */
export type Lives = Map<string, Life[]>

export interface ApiaryCount extends Place, Pick<Apiary, 'lat' | 'lon'> {
  colonies: number
}

/** The apiaries that held colonies on a day, by name. */
export function coloniesOn(day: string, yards: Yards, lives: Lives): ApiaryCount[] {
  const living = placesOn(day, yards).filter(({ hive }) => lifeOn(lives.get(hive.id) ?? [], day))
  const counts = Object.entries(groupBy(living, ({ place }) => place.id)).map(([id, there]) => {
    const { lat = null, lon = null } = yards.apiaries.find((apiary) => apiary.id === id) ?? {}
    return { id, name: there[0]?.place.name ?? '', lat, lon, colonies: there.length }
  })
  return sortByName(counts)
}

/** A hive that is restocked on the day of a death holds one colony that day, not two. */
function daysWithBees(lives: Life[], within: DayRange): DayRange[] {
  return lives.flatMap(({ startedOn, end }, index) => {
    const endBefore = lives[index - 1]?.end?.on
    const first = endBefore && endBefore >= startedOn ? shiftDay(endBefore, 1) : startedOn
    const from = first > within.from ? first : within.from
    // A spreadsheet can give new bees to a hive without saying what became of the old ones.
    const next = lives[index + 1]
    const last = end?.on ?? (next ? shiftDay(next.startedOn, -1) : within.to)
    const to = last < within.to ? last : within.to
    return from <= to ? { from, to } : []
  })
}

export interface Highest {
  colonies: number
  firstOn: string
}

/** The most colonies that were kept on any one of these days. */
export function highestCount(lives: Lives, days: DayRange): Highest {
  const spans = [...lives.values()].flatMap((ofHive) => daysWithBees(ofHive, days))
  const starting = groupBy(spans, ({ from }) => from)
  const ending = groupBy(spans, ({ to }) => to)
  let highest = { colonies: 0, firstOn: days.from }
  let colonies = 0
  for (const day of Object.keys({ ...starting, ...ending }).sort()) {
    colonies += starting[day]?.length ?? 0
    if (colonies > highest.colonies) highest = { colonies, firstOn: day }
    colonies -= ending[day]?.length ?? 0
  }
  return highest
}
