import { DEFAULT_PREFERENCES } from '@broodbook/domain/accounts'
import {
  factsOf,
  fromSummary,
  lookUp,
  scopeOf,
  type Answer,
  type Keeper,
  type Lookup,
  type Summary,
} from '@broodbook/domain/assistant'

/** Noon on a day of 2027, such as `05-14`. */
export function noon(day: string): string {
  return `2027-${day}T12:00:00.000Z`
}

/** Runs a lookup over all hives at noon on 1 June 2027. */
export function lookUpOnFirstOfJune(
  summary: Summary,
  lookup: Lookup,
  keeper?: Partial<Keeper>,
): Answer {
  const extract = fromSummary(summary)
  const usual = { ...DEFAULT_PREFERENCES, now: new Date(noon('06-01')), timeZone: 'UTC' }
  return lookUp(factsOf(extract, scopeOf('', extract.records), { ...usual, ...keeper }), lookup)
}
