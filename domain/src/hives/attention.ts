import { dayOf, shiftDay, startOf } from '../dates'
import type { WeightDrop } from '../devices'
import type { MiteLevel } from '../mites'
import type { Flag, HiveStatus } from '../records'
import { isLiving } from './status'

const ATTENTION_REASONS = [
  'flag',
  'queenless',
  'chargedCells',
  'mayHaveSwarmed',
  'tooManyMites',
  'overdueTask',
  'inspectionDue',
] as const

export type AttentionReason = (typeof ATTENTION_REASONS)[number]

export interface HiveFacts {
  /** The status shown, from `hiveStatus`. */
  status: HiveStatus
  flag: Flag
  establishedOn: string
  lastInspectionAt: string | null
  /** When charged cells were seen, if no inspection has checked for swarm signs since. */
  chargedCellsAt: string | null
  /** The latest drop on its scale that `mayHaveSwarmed` holds for. */
  suspectedSwarm: WeightDrop | null
  /** From the rule of that name. */
  tooManyMites: MiteLevel | null
  hasOverdueTask: boolean
  winterRest: boolean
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

export type Cutoffs = Record<'inspection' | 'chargedCells', Cutoff>

export function cutoffsFor(inspectionIntervalDays: number, now: Date, timeZone?: string): Cutoffs {
  return {
    inspection: cutoffFor(inspectionIntervalDays, now, timeZone),
    chargedCells: cutoffFor(CHARGED_CELLS_DAYS, now, timeZone),
  }
}

/** A later visit that did not check for swarm signs leaves recent cells standing. */
function hasChargedCells(
  { chargedCellsAt: seenAt, lastInspectionAt }: HiveFacts,
  cutoff: Cutoff,
): boolean {
  return seenAt !== null && (seenAt === lastInspectionAt || seenAt >= cutoff.instant)
}

export function attentionReasons(hive: HiveFacts, cutoffs: Cutoffs): AttentionReason[] {
  if (!isLiving(hive.status)) return []
  const applies: Record<AttentionReason, boolean> = {
    flag: hive.flag === 'red' || hive.flag === 'yellow',
    queenless: hive.status === 'queenless',
    chargedCells: hasChargedCells(hive, cutoffs.chargedCells),
    mayHaveSwarmed: hive.suspectedSwarm !== null,
    tooManyMites: hive.tooManyMites !== null,
    overdueTask: hive.hasOverdueTask,
    inspectionDue: !hive.winterRest && notInspectedSince(hive, cutoffs.inspection),
  }
  return ATTENTION_REASONS.filter((reason) => applies[reason])
}
