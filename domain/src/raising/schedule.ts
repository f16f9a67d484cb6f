import { shiftDay } from '../dates'
import { PLAN_STEPS, type LeftWith, type PlanStep } from '../records'

/** A cell is sealed 8 days after the egg. The queen emerges at this age, and lays 10 to 21 days on. */
export const DAYS_FROM_EGG_TO_QUEEN = 16

/** In days from the one on which the colony was left so. */
const SCHEDULES: Record<LeftWith, Partial<Record<PlanStep | 'emerged', number>>> = {
  eggs: { leaveOneCell: 8, emerged: DAYS_FROM_EGG_TO_QUEEN, lookForEggs: 28, testFrame: 35 },
  openCells: { leaveOneCell: 7, emerged: 13, lookForEggs: 28, testFrame: 35 },
  sealedCell: { leaveOneCell: 0, removeNewCells: 5, emerged: 8, lookForEggs: 21, testFrame: 28 },
  virgin: { lookForEggs: 14, testFrame: 21 },
  cagedQueen: { checkCage: 4, lookForEggs: 10, testFrame: 14 },
}

export function scheduleOf(leftWith: LeftWith, firstDay: string): { name: PlanStep; on: string }[] {
  return PLAN_STEPS.flatMap((name) => {
    const days = SCHEDULES[leftWith][name]
    return days === undefined ? [] : { name, on: shiftDay(firstDay, days) }
  })
}

/** Null if the colony was left with a queen who has emerged already. */
export function emergesBy(leftWith: LeftWith, firstDay: string): string | null {
  const { emerged } = SCHEDULES[leftWith]
  return emerged === undefined ? null : shiftDay(firstDay, emerged)
}
