import { DEFAULT_PREFERENCES } from '@broodbook/domain/accounts'
import {
  answerQuery,
  factsOf,
  fromSummary,
  type Answer,
  type Keeper,
  type Query,
  type Summary,
} from '@broodbook/domain/assistant'

/** Noon on a day of 2027, such as `05-14`. */
export function noon(day: string): string {
  return `2027-${day}T12:00:00.000Z`
}

/** Answers a query from a summary, at noon on 1 June 2027. */
export function askOnFirstOfJune(summary: Summary, query: Query, keeper?: Partial<Keeper>): Answer {
  const usual = { ...DEFAULT_PREFERENCES, now: new Date(noon('06-01')), timeZone: 'UTC' }
  return answerQuery(factsOf(fromSummary(summary), query, { ...usual, ...keeper }), query)
}
