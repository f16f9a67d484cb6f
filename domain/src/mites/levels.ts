import { sortBy } from 'es-toolkit/array/sortBy'
import { dayOf, shiftDay } from '../dates'
import type { MiteWash, Severity, VarroaCount } from '../records'
import type { Hemisphere } from '../season/seasons'
import { lastDayOf, type Treatment } from '../treatments/withdrawal'
import { limitOn, type CountType } from './limits'

export const DAYS_UNTIL_NATURAL = 14

const HIGH_FROM_PERCENT = 3

export type Board = Pick<VarroaCount, 'id' | 'at' | 'days' | 'perDay' | 'severity'>
export type Wash = Pick<MiteWash, 'id' | 'at' | 'mites' | 'bees'>

/** What a colony's counts are judged by. A series is one of its `courses`. */
export interface MiteSetting {
  courses: Treatment[]
  hemisphere: Hemisphere
  /** The keeper's preference of that name. */
  miteLimits: boolean
}

/** A board's count or a wash, with all that a keeper needs to read it. */
export interface MiteLevel {
  type: CountType
  id: string
  at: string
  /** Mites a day for a board, and per 100 bees for a wash. */
  value: number
  severity: Severity
  /** Set for a board whose drop is not natural: it was in during a treatment, or soon after. */
  treated: 'during' | 'after' | null
  /** Null if the drop is not natural, or if the keeper has switched the limits off. */
  limit: number | null
}

export function percentOf({ mites, bees }: Pick<Wash, 'mites' | 'bees'>): number {
  return (mites * 100) / bees
}

/** The first day on which a board can go in again and show a natural drop. */
export function naturalAgainOn(treatment: Treatment): string {
  return shiftDay(lastDayOf(treatment), DAYS_UNTIL_NATURAL)
}

export function treatedWhileIn(
  board: Pick<Board, 'at' | 'days'>,
  courses: Treatment[],
): MiteLevel['treated'] {
  const begun = courses.filter(({ at }) => at < board.at)
  if (begun.length === 0) return null
  const putInOn = shiftDay(dayOf(board.at), -board.days)
  if (begun.some((course) => putInOn <= lastDayOf(course))) return 'during'
  return begun.some((course) => putInOn < naturalAgainOn(course)) ? 'after' : null
}

function boardLevel(board: Board, { courses, hemisphere }: MiteSetting): MiteLevel {
  const { id, at, perDay, severity } = board
  const treated = treatedWhileIn(board, courses)
  const limit = treated ? null : limitOn('varroaCount', dayOf(at), hemisphere)
  return { type: 'varroaCount', id, at, value: perDay, severity, treated, limit }
}

function washLevel(wash: Wash, { hemisphere }: MiteSetting): MiteLevel {
  const { id, at } = wash
  const value = percentOf(wash)
  const limit = limitOn('miteWash', dayOf(at), hemisphere)
  const unlessHigh = value > limit ? 'moderate' : 'low'
  const severity = value >= HIGH_FROM_PERCENT ? 'high' : unlessHigh
  return { type: 'miteWash', id, at, value, severity, treated: null, limit }
}

export function levelOf(count: Board | Wash, setting: MiteSetting): MiteLevel {
  const level = 'bees' in count ? washLevel(count, setting) : boardLevel(count, setting)
  return setting.miteLimits ? level : { ...level, limit: null }
}

/** One colony's boards and washes, oldest first. */
export function levelsOf(counts: (Board | Wash)[], setting: MiteSetting): MiteLevel[] {
  return sortBy(counts, ['at', 'id']).map((count) => levelOf(count, setting))
}

/** A count exactly at the limit is not over it. */
export function isOverLimit({ value, limit }: Pick<MiteLevel, 'value' | 'limit'>): boolean {
  return limit !== null && value > limit
}

/** A drop that is not natural says nothing either way. */
export function isWorrying(level: MiteLevel): boolean {
  return level.treated === null && (level.severity !== 'low' || isOverLimit(level))
}

/** For sorting hives. Washes stand apart from boards, since their figures do not compare. */
export function compareLevels(one: MiteLevel, other: MiteLevel): number {
  if (one.type === other.type) return one.value - other.value
  return one.type === 'miteWash' ? 1 : -1
}
