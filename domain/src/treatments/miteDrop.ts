import { dayOf, shiftDay } from '../dates'
import type { VarroaCount } from '../records'
import { lastDayOf, type Treatment } from './withdrawal'

/** Whether a treatment was given while a count's board was in, so that the drop is not natural. */
export function overlapsCount(
  treatment: Treatment,
  count: Pick<VarroaCount, 'at' | 'days'>,
): boolean {
  const boardInOn = shiftDay(dayOf(count.at), -count.days)
  return treatment.at < count.at && boardInOn <= lastDayOf(treatment)
}
