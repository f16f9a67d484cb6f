import { compact } from 'es-toolkit/array/compact'
import { sortBy } from 'es-toolkit/array/sortBy'
import { daysBetween, yearOf } from '../dates'
import { nextFreeName, sameName } from '../hives'
import { LIMITS, type HoneyLot } from '../records'
import { hasDeletedHives, type Gathered } from './portions'
import type { Traced } from './trace'

/** Honey above 18% can ferment. Directive 2001/110/EC allows 20%, and 23% for heather. */
const WETTER_THAN = [
  [23, 'tooWet'],
  [20, 'onlyHeather'],
  [18, 'mayFerment'],
] as const

/** A take that has waited so much longer than the newest is of an earlier season. */
const MOST_DAYS_APART = 180

export type Wetness = (typeof WETTER_THAN)[number][1]

export type LotWarning =
  Wetness | 'withdrawal' | 'empty' | 'hiveDeleted' | 'tooLight' | 'takenLater' | 'numberTaken'

export function wetnessOf(waterPercent: number | null): Wetness | null {
  return WETTER_THAN.find(([limit]) => (waterPercent ?? 0) > limit)?.[1] ?? null
}

export function isNumberTaken(lot: Pick<HoneyLot, 'id' | 'lotNumber'>, lots: HoneyLot[]): boolean {
  return lots.some(({ id, lotNumber }) => id !== lot.id && sameName(lotNumber, lot.lotNumber))
}

export function warningsOfLot(lot: HoneyLot, portions: Traced[], lots: HoneyLot[]): LotWarning[] {
  return compact<LotWarning | false | null>([
    portions.some(({ underTreatment }) => underTreatment) && 'withdrawal',
    wetnessOf(lot.waterPercent),
    hasDeletedHives(lot, portions) ? 'hiveDeleted' : portions.length === 0 && 'empty',
    lot.lotKg !== null && portions.some(({ basis }) => basis === 'waiting') && 'tooLight',
    portions.some(({ day }) => day > lot.extractedOn) && 'takenLater',
    isNumberTaken(lot, lots) && 'numberTaken',
  ])
}

/** It counts on from the year's last lot, in the keeper's own pattern. A year starts with 2027-1. */
export function nextLotNumber(lots: HoneyLot[], today: string): string {
  const ofYear = lots.filter(({ extractedOn }) => yearOf(extractedOn) === yearOf(today))
  return nextFreeName(
    sortBy(ofYear, ['extractedOn']).at(-1)?.lotNumber ?? `${yearOf(today)}-0`,
    lots.map(({ lotNumber }) => lotNumber),
  ).slice(-LIMITS.name)
}

/** Only then does a share depend on how many frames a super holds. */
export function mixesSupersAndFrames(members: Gathered[]): boolean {
  const takes = members.filter(({ type }) => type === 'honeyTake')
  return takes.some(({ supersTaken }) => supersTaken) && takes.some(({ frames }) => frames)
}

/** What a new lot starts with: the takes that wait to be weighed, or else the last day's harvests. */
export function likelyMembers<T extends Gathered>(loose: T[]): T[] {
  const lastDay = sortBy(loose, ['day']).at(-1)?.day ?? ''
  const takes = loose.filter(
    ({ type, day }) => type === 'honeyTake' && daysBetween(day, lastDay) <= MOST_DAYS_APART,
  )
  return takes.length > 0 ? takes : loose.filter(({ day }) => day === lastDay)
}
