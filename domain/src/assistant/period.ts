import { shiftDay, type DayRange } from '../dates'

/** The days that a question is about. It may leave either end open. */
export type Period = Partial<DayRange>

export function lastDays(days: number, today: string): Period {
  return { from: shiftDay(today, -days) }
}

/** Today is the first of them, as in the Tasks tab's week. What is overdue is still due. */
export function dueWithin(days: number, today: string): Period {
  return { to: shiftDay(today, days - 1) }
}
