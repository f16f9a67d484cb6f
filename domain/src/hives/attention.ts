import { dayOf, shiftDay, startOf } from '../dates'
import type { WeightDrop } from '../devices'
import type { MiteLevel } from '../mites'
import type { LowStores, NoEggs, Suspicion } from '../needs'
import type { Raising } from '../raising/standing'
import type { Flag, HiveStatus } from '../records'
import { hasRestedSince, isResting, type Rest } from '../winter/rest'
import { isLiving } from './status'

/** The most pressing first. */
export const ATTENTION_REASONS = [
  'foulbrood',
  'flag',
  'planOverdue',
  'queenless',
  'chargedCells',
  'mayHaveSwarmed',
  'lowStores',
  'noEggs',
  'tooManyMites',
  'overdueTask',
  'inspectionDue',
] as const

export type AttentionReason = (typeof ATTENTION_REASONS)[number]

export interface HiveFacts extends Rest {
  /** The status shown, from `hiveStatus`. */
  status: HiveStatus
  flag: Flag
  establishedOn: string
  lastInspectionAt: string | null
  /** When charged cells were seen, unless they are planned for, or a later inspection checked. */
  chargedCellsAt: string | null
  /** The latest drop on its scale that `mayHaveSwarmed` holds for. */
  suspectedSwarm: WeightDrop | null
  /** From the rule of that name. */
  tooManyMites: MiteLevel | null
  hasOverdueTask: boolean
  foulbrood: Suspicion | null
  /** These two are from `lowStores` and `noEggsTwice`, however old. */
  lowStores: LowStores | null
  noEggs: NoEggs | null
  /** Where its plan for a new queen stands, until that is over. */
  raising: Raising | null
}

/** The earliest day, and its first instant, that still counts as recent. */
export interface Cutoff {
  day: string
  instant: string
}

/** Worked out once for a whole list, so that each hive costs only a comparison of text. */
export function cutoffFor(days: number, now: Date, timeZone?: string): Cutoff {
  const day = shiftDay(dayOf(now, timeZone), -days)
  return { day, instant: startOf(day, timeZone).toISOString() }
}

/** A hive that was never inspected counts from the day it was established. */
export function notInspectedSince(
  hive: Pick<HiveFacts, 'establishedOn' | 'lastInspectionAt'>,
  cutoff: Cutoff,
): boolean {
  if (hive.lastInspectionAt === null) return hive.establishedOn < cutoff.day
  return hive.lastInspectionAt < cutoff.instant
}

/** By then the cells have hatched, and whatever was to come of them has come. */
export const CHARGED_CELLS_DAYS = 21

/** After this, low stores and a lack of eggs lapse, so that old or imported records raise no alarm. */
const DAYS_A_FINDING_HOLDS = 60

export type Cutoffs = Record<'inspection' | 'chargedCells' | 'findings', Cutoff> & { today: string }

export function cutoffsFor(inspectionIntervalDays: number, now: Date, timeZone?: string): Cutoffs {
  return {
    inspection: cutoffFor(inspectionIntervalDays, now, timeZone),
    chargedCells: cutoffFor(CHARGED_CELLS_DAYS, now, timeZone),
    findings: cutoffFor(DAYS_A_FINDING_HOLDS, now, timeZone),
    today: dayOf(now, timeZone),
  }
}

/** A later visit that did not check for swarm signs leaves recent cells standing. */
function hasChargedCells(
  { chargedCellsAt: seenAt, lastInspectionAt }: HiveFacts,
  cutoff: Cutoff,
): boolean {
  return seenAt !== null && (seenAt === lastInspectionAt || seenAt >= cutoff.instant)
}

function lacksEggs(hive: HiveFacts, { findings, today }: Cutoffs): boolean {
  const firstAt = hive.noEggs?.firstAt
  if (!firstAt || firstAt < findings.instant || hive.raising) return false
  return !hasRestedSince(hive, dayOf(firstAt), today)
}

export function attentionReasons(hive: HiveFacts, cutoffs: Cutoffs): AttentionReason[] {
  if (!isLiving(hive.status)) return []
  const isOnCourse = hive.raising?.isOnCourse === true
  const isLeftShut = isOnCourse || isResting(hive, cutoffs.today)
  const applies: Record<AttentionReason, boolean> = {
    foulbrood: hive.foulbrood !== null,
    flag: hive.flag === 'red' || hive.flag === 'yellow',
    planOverdue: hive.raising !== null && !isOnCourse,
    queenless: hive.status === 'queenless' && !isOnCourse,
    chargedCells: hasChargedCells(hive, cutoffs.chargedCells) && !isOnCourse,
    mayHaveSwarmed: hive.suspectedSwarm !== null,
    lowStores: hive.lowStores !== null && hive.lowStores.at >= cutoffs.findings.instant,
    noEggs: lacksEggs(hive, cutoffs),
    tooManyMites: hive.tooManyMites !== null,
    overdueTask: hive.hasOverdueTask,
    inspectionDue: !isLeftShut && notInspectedSince(hive, cutoffs.inspection),
  }
  return ATTENTION_REASONS.filter((reason) => applies[reason])
}
