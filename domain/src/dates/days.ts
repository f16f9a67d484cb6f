import { tz } from '@date-fns/tz'
import type { ContextOptions } from 'date-fns'
import { millisecondsInDay } from 'date-fns/constants'
import { formatISO } from 'date-fns/formatISO'
import { formatRFC3339 } from 'date-fns/formatRFC3339'
import { parseISO } from 'date-fns/parseISO'

/** The server names the keeper's time zone. A phone names none, and gets its own. */
export function inZone(timeZone?: string): ContextOptions<Date> {
  return { in: timeZone ? tz(timeZone) : undefined }
}

/** The calendar day of an instant, as `YYYY-MM-DD`. A day stays as it is. */
export function dayOf(when: Date | string, timeZone?: string): string {
  const isDay = typeof when === 'string' && !when.includes('T')
  return isDay ? when : formatISO(when, { representation: 'date', ...inZone(timeZone) })
}

/** What the keeper's clock showed. Rules that know no time zone find the keeper's day in it. */
export function wallTime(instant: string, timeZone?: string): string {
  return formatRFC3339(instant, { fractionDigits: 3, ...inZone(timeZone) }).slice(0, 23)
}

export function yearOf(day: string): number {
  return Number(day.slice(0, 4))
}

/** The moment at which a calendar day begins. */
export function startOf(day: string, timeZone?: string): Date {
  return new Date(parseISO(day, inZone(timeZone)).getTime())
}

/** An instant for what has only a day: now if that is today, and else the day's beginning. */
export function momentOn(day: string, now: Date): string {
  return (day === dayOf(now) ? now : startOf(day)).toISOString()
}

export function shiftDay(day: string, days: number): string {
  return new Date(Date.parse(day) + days * millisecondsInDay).toISOString().slice(0, 10)
}

export function daysBetween(earlierDay: string, laterDay: string): number {
  return (Date.parse(laterDay) - Date.parse(earlierDay)) / millisecondsInDay
}
