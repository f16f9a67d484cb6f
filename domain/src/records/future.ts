import { isPlainObject } from 'es-toolkit/predicate/isPlainObject'
import { dayOf } from '../dates'
import { kindOfField } from './fieldsByName'

/** These dates say what will be. Every other says what has happened. */
const PLANNED = [
  'bestBeforeOn',
  'dueAt',
  'firstDueAt',
  'lastDayOn',
  'withdrawalEndsOn',
  'winterRestUntil',
]

export function datesWhatHappened(name: string): boolean {
  const kind = kindOfField(name)
  return (kind === 'day' || kind === 'instant') && !PLANNED.includes(name)
}

function liesAhead(name: string, value: unknown, now: Date): boolean {
  if (name === 'year') return typeof value === 'number' && value > now.getFullYear()
  if (typeof value !== 'string' || !datesWhatHappened(name)) return false
  return value > (kindOfField(name) === 'day' ? dayOf(now) : now.toISOString())
}

/**
 * The paths of the values that put something that has happened in the future. Only forms ask
 * this. Sync takes such a record, since another phone's clock may run fast.
 */
export function futureFields(values: object, now: Date): string[] {
  return Object.entries(values).flatMap(([name, value]) => {
    if (isPlainObject(value)) return futureFields(value, now).map((path) => `${name}.${path}`)
    return liesAhead(name, value, now) ? name : []
  })
}

/** The day on which a form's values say that something happened, if they name one. */
export function dayItHappened(values: object): string | null {
  const dates = Object.entries(values).filter(([name, value]) => datesWhatHappened(name) && value)
  const [, when] = dates.find(([name]) => name === 'at') ?? dates[0] ?? []
  return when ? dayOf(when) : null
}
