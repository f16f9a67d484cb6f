import { addDays } from 'date-fns/addDays'
import { formatISO } from 'date-fns/formatISO'
import { parseISO } from 'date-fns/parseISO'

const MS_PER_DAY = 86_400_000

/** The calendar day of an instant where the phone is, as `YYYY-MM-DD`. A day stays as it is. */
export function dayOf(when: Date | string): string {
  const isDay = typeof when === 'string' && !when.includes('T')
  return isDay ? when : formatISO(when, { representation: 'date' })
}

/** The moment at which a calendar day begins where the phone is. */
export function startOf(day: string): Date {
  return parseISO(day)
}

export function shiftDay(day: string, days: number): string {
  return dayOf(addDays(startOf(day), days))
}

export function daysBetween(earlierDay: string, laterDay: string): number {
  return (Date.parse(laterDay) - Date.parse(earlierDay)) / MS_PER_DAY
}
