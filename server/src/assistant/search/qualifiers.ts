import {
  dueWithin,
  lastDays,
  MAX_LOOK_BACK,
  type Lookup,
  type Period,
} from '@broodbook/domain/assistant'
import { dayOf, shiftDay, startOf, wholeYear, yearOf } from '@broodbook/domain/dates'
import { LIMITS } from '@broodbook/domain/records'
import { subMonths } from 'date-fns'
import type { Cue } from './terms'

/** Words that narrow a lookup, such as "this year". It gives null for a number out of range. */
export interface Qualifier {
  needs: Cue[]
  read(today: string, number: number): Omit<Lookup, 'name'> | null
}

const firstOfMonth = (day: string): string => `${day.slice(0, 7)}-01`

function monthBefore(today: string): Period {
  const to = shiftDay(firstOfMonth(today), -1)
  return { from: firstOfMonth(to), to }
}

export const UNQUALIFIED: Qualifier = { needs: [], read: () => ({}) }

export const PAST: Qualifier[] = [
  { needs: ['this', 'year'], read: (today) => ({ from: wholeYear(yearOf(today)).from }) },
  { needs: ['last', 'year'], read: (today) => wholeYear(yearOf(today) - 1) },
  { needs: ['number'], read: (_today, year) => (year < LIMITS.firstYear ? null : wholeYear(year)) },
  { needs: ['this', 'month'], read: (today) => ({ from: firstOfMonth(today) }) },
  { needs: ['last', 'month'], read: monthBefore },
  { needs: ['this', 'week'], read: (today) => lastDays(7, today) },
  { needs: ['last', 'number', 'days'], read: (today, days) => lastDays(days, today) },
  { needs: ['last', 'number', 'week'], read: (today, weeks) => lastDays(weeks * 7, today) },
  {
    needs: ['last', 'number', 'month'],
    read: (today, months) => ({ from: dayOf(subMonths(startOf(today), months)) }),
  },
]

export const AHEAD: Qualifier[] = [
  { needs: ['today'], read: (today) => dueWithin(1, today) },
  { needs: ['tomorrow'], read: (today) => ({ from: shiftDay(today, 1), to: shiftDay(today, 1) }) },
  { needs: ['this', 'week'], read: (today) => dueWithin(7, today) },
  { needs: ['next', 'number', 'days'], read: (today, days) => dueWithin(days, today) },
  { needs: ['next', 'number', 'week'], read: (today, weeks) => dueWithin(weeks * 7, today) },
]

export const LOOK_BACK: Qualifier[] = [
  { needs: ['last', 'inspection'], read: () => ({ count: 1 }) },
  {
    needs: ['last', 'number', 'inspection'],
    read: (_today, count) => (count <= MAX_LOOK_BACK ? { count } : null),
  },
]
