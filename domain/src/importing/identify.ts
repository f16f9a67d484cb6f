import { parseISO } from 'date-fns/parseISO'
import { memoize } from 'es-toolkit/function/memoize'
import { lineageOfText } from '../archive'
import { dayOf } from '../dates'
import type { Entry } from './entry'

export interface Incoming {
  entry: Entry
  /** Its place among the entries. */
  index: number
  instant: string
  day: string
  lineage: string
}

/** A day with no time is at noon, which stays on its day when the keeper travels. */
export function instantOf(when: string): string {
  return parseISO(when.includes('T') ? when : `${when}T12:00`).toISOString()
}

export function identify(entries: Entry[], now: string, hash = lineageOfText): Incoming[] {
  const timeOf = memoize((when: string) => ({ instant: instantOf(when), day: dayOf(when) }))
  const seen = new Map<string, number>()
  return entries.map((entry, index) => {
    // Two equal rows are two records, as when a hive was fed twice in a day.
    const repeat = seen.get(entry.identity) ?? 0
    seen.set(entry.identity, repeat + 1)
    const { instant, day } = timeOf(entry.at ?? now)
    return { entry, index, instant, day, lineage: hash(`${repeat}\t${entry.identity}`) }
  })
}
