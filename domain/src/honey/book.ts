import { groupBy } from 'es-toolkit/array/groupBy'
import { sortBy } from 'es-toolkit/array/sortBy'
import { isWithin } from '../dates'
import { nameKey } from '../hives'
import type { HoneyLot } from '../records'
import type { Season } from '../season/seasons'
import { warningsOfLot, type LotWarning } from './lots'
import { honeyTotal, type HoneyTotal } from './total'
import type { Traced } from './trace'

export interface BookedLot {
  lot: HoneyLot
  portions: Traced[]
  warnings: LotWarning[]
  /** Set if some of its honey was taken in another season. */
  ofSeason: HoneyTotal | null
}

export interface HoneyBook {
  season: Season
  /** Oldest first. */
  lots: BookedLot[]
  /** The season's takes and harvests that are in no lot. */
  loose: Traced[]
  total: HoneyTotal
}

/**
 * Honey belongs to the season in which it was taken, as in the season summary. A lot that holds
 * none is listed by its own date, and counts for nothing.
 */
export function honeyBookOf(season: Season, lots: HoneyLot[], traced: Traced[]): HoneyBook {
  const inSeason = (some: Traced[]): Traced[] => some.filter(({ day }) => isWithin(day, season))
  const portionsIn = groupBy(traced, ({ lot }) => lot?.id ?? '')
  const numberOf = ({ lotNumber }: HoneyLot): string => `lot ${nameKey(lotNumber)}`
  const namesakes = groupBy(lots, numberOf)

  const booked = lots.flatMap((lot): BookedLot[] => {
    const portions = portionsIn[lot.id] ?? []
    const own = inSeason(portions)
    if (own.length === 0 && !isWithin(lot.extractedOn, season)) return []
    const warnings = warningsOfLot(lot, portions, namesakes[numberOf(lot)] ?? [])
    const ofSeason = own.length < portions.length ? honeyTotal(own) : null
    return [{ lot, portions, warnings, ofSeason }]
  })
  return {
    season,
    lots: sortBy(booked, [({ lot }) => lot.extractedOn, ({ lot }) => lot.lotNumber]),
    loose: inSeason(portionsIn[''] ?? []),
    total: honeyTotal(inSeason(traced)),
  }
}
