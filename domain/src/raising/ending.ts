import { differenceInDays } from 'date-fns/differenceInDays'
import { dayOf } from '../dates'
import { joinsTwoHives } from '../hives/changes'
import type { HiveEvent, Inspection, LeftWith, Queen, QueenPlan } from '../records'
import { DAYS_FROM_EGG_TO_QUEEN } from './schedule'
import { showsNewEggs } from './sighting'

/** With these, a purchased queen is the one that the plan is for. */
export const GIVEN_A_QUEEN: LeftWith[] = ['virgin', 'cagedQueen']

interface ColonyRecords {
  inspections: Pick<Inspection, 'at' | 'eggsSeen'>[]
  queens: Pick<Queen, 'origin' | 'startedOn' | 'endedOn' | 'actId'>[]
  events: Pick<HiveEvent, 'at' | 'change' | 'actId'>[]
}

/**
 * A colony's latest plan is over once there are eggs, or a queen has come from elsewhere. A profile
 * for the plan's own queen does not end it, since she may yet fail to lay.
 */
export function isPlanOver(
  plan: Pick<QueenPlan, 'at' | 'leftWith'>,
  { inspections, queens, events }: ColonyRecords,
  timeZone?: string,
): boolean {
  const firstDay = dayOf(plan.at, timeZone)
  const joinings = events.filter((event) => joinsTwoHives(event) && event.at > plan.at)
  const cameWithBees = queens.some(
    ({ actId }) => actId && joinings.some((one) => one.actId === actId),
  )
  const wasBought = queens.some(
    ({ origin, startedOn, endedOn }) =>
      origin === 'purchased' && startedOn >= firstDay && endedOn !== firstDay,
  )
  return (
    inspections.some((seen) => showsNewEggs(seen, plan.at)) ||
    cameWithBees ||
    (wasBought && !GIVEN_A_QUEEN.includes(plan.leftWith))
  )
}

/** When a colony's latest plan began, over or not, and when it was last split with a plan for either half. */
export type PlannedAt = Record<'ownPlanAt' | 'plannedSplitAt', string | null>

/** Whether charged cells are those that a split dealt with, or that a plan's queen came from. */
export function areCellsPlannedFor(
  seen: Pick<Inspection, 'at' | 'eggsSeen'>,
  { ownPlanAt, plannedSplitAt }: PlannedAt,
): boolean {
  if (plannedSplitAt !== null && seen.at <= plannedSplitAt) return true
  if (ownPlanAt === null || showsNewEggs(seen, ownPlanAt)) return false
  return differenceInDays(seen.at, ownPlanAt) < DAYS_FROM_EGG_TO_QUEEN
}
