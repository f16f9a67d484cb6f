import { dayOf, shiftDay, type DayRange } from '../dates'

/** The days that a question is about. It may leave either end open. */
export type Period = Partial<DayRange>

export function hasPeriod({ from, to }: Period): boolean {
  return from !== undefined || to !== undefined
}

export function lastDays(days: number, today: string): Period {
  return { from: shiftDay(today, -days) }
}

/** Today is the first of them, as in the Tasks tab's week. What is overdue is still due. */
export function dueWithin(days: number, today: string): Period {
  return { to: shiftDay(today, days - 1) }
}

/** What lasts counts if any of its days does. What has no date lies in no period. */
export function fallsIn(
  period: Period,
  { at, until }: { at?: string; until?: string },
  timeZone?: string,
): boolean {
  if (!hasPeriod(period)) return true
  if (!at) return false
  const first = dayOf(at, timeZone)
  return first <= (period.to ?? first) && (until ?? first) >= (period.from ?? first)
}
