import { sumBy } from 'es-toolkit/math/sumBy'
import { wholeYear, yearOf, type DayRange } from '../dates'
import type { Apiary } from '../records'

export type Hemisphere = 'north' | 'south'

export interface Season extends DayRange {
  /** The year in which it begins. */
  year: number
  name: string
  /** The winter that the colonies came out of. */
  winter: DayRange
}

/** Where most of the apiaries with a location stand. With none, it is the north. */
export function hemisphereOf(apiaries: Pick<Apiary, 'lat'>[]): Hemisphere {
  return sumBy(apiaries, ({ lat }) => Math.sign(lat ?? 0)) < 0 ? 'south' : 'north'
}

/** An apiary with no location is taken to lie where the keeper's others do. */
export function hemisphereAt(apiary: Pick<Apiary, 'lat'>, all: Pick<Apiary, 'lat'>[]): Hemisphere {
  return hemisphereOf(apiary.lat === null ? all : [apiary])
}

/** The month, from 1, that has this day's weather in the north. */
export function northernMonth(day: string, hemisphere: Hemisphere): number {
  const month = Number(day.slice(5, 7))
  return hemisphere === 'north' ? month : ((month + 5) % 12) + 1
}

/** A season runs from midwinter to midwinter, so that one summer's honey is never split. */
export function seasonOf(year: number, hemisphere: Hemisphere): Season {
  if (hemisphere === 'north') {
    const winter = { from: `${year - 1}-10-01`, to: `${year}-04-30` }
    return { year, name: String(year), ...wholeYear(year), winter }
  }
  const name = `${year}/${String(year + 1).slice(2)}`
  const winter = { from: `${year}-04-01`, to: `${year}-10-31` }
  return { year, name, from: `${year}-07-01`, to: `${year + 1}-06-30`, winter }
}

export function seasonOn(day: string, hemisphere: Hemisphere): Season {
  const season = seasonOf(yearOf(day), hemisphere)
  return day < season.from ? seasonOf(season.year - 1, hemisphere) : season
}
