import { shiftDay } from '../dates'

/** Days, both included. An end that is left out is open. */
export interface Period {
  from?: string
  to?: string
}

export function isWithin(day: string, { from = day, to = day }: Period): boolean {
  return from <= day && day <= to
}

export function lastDays(days: number, today: string): Period {
  return { from: shiftDay(today, -days) }
}

/** Today is the first of them, as in the Tasks tab's week. What is overdue is still due. */
export function dueWithin(days: number, today: string): Period {
  return { to: shiftDay(today, days - 1) }
}
