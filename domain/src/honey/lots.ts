import { compact } from 'es-toolkit/array/compact'
import { sortBy } from 'es-toolkit/array/sortBy'
import { yearOf } from '../dates'
import { nextFreeName, sameName } from '../hives'
import { LIMITS, type HoneyLot } from '../records'
import type { Gathered } from './portions'
import type { Traced } from './trace'

/** Honey above 18% can ferment. Directive 2001/110/EC allows 20%, and 23% for heather. */
const WETTER_THAN = [
  [23, 'tooWet'],
  [20, 'onlyHeather'],
  [18, 'mayFerment'],
] as const

export type Wetness = (typeof WETTER_THAN)[number][1]

export type LotWarning =
  Wetness | 'withdrawal' | 'empty' | 'tooLight' | 'takenLater' | 'numberTaken'

export function wetnessOf(waterPercent: number | null): Wetness | null {
  return WETTER_THAN.find(([limit]) => (waterPercent ?? 0) > limit)?.[1] ?? null
}

export function isNumberTaken(lot: Pick<HoneyLot, 'id' | 'lotNumber'>, lots: HoneyLot[]): boolean {
  return lots.some(({ id, lotNumber }) => id !== lot.id && sameName(lotNumber, lot.lotNumber))
}

export function warningsOfLot(lot: HoneyLot, portions: Traced[], lots: HoneyLot[]): LotWarning[] {
  const getsNothing = ({ type, basis, kg }: Traced): boolean =>
    type === 'honeyTake' && basis === 'share' && kg === 0
  return compact<LotWarning | false | null>([
    portions.some(({ underTreatment }) => underTreatment) && 'withdrawal',
    wetnessOf(lot.waterPercent),
    portions.length === 0 && 'empty',
    portions.some(getsNothing) && 'tooLight',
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

/** What a new lot starts with: all that waits to be weighed, or else the last day's harvests. */
export function likelyMembers<T extends Gathered>(loose: T[]): T[] {
  const takes = loose.filter(({ type }) => type === 'honeyTake')
  const lastDay = sortBy(loose, ['day']).at(-1)?.day
  return takes.length > 0 ? takes : loose.filter(({ day }) => day === lastDay)
}
