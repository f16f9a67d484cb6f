import type { Preferences } from '@broodbook/domain/accounts'
import {
  factsOf,
  fromSummary,
  scopeOf,
  type AssistantRequest,
  type Facts,
  type Places,
  type Scope,
} from '@broodbook/domain/assistant'
import { attempt } from 'es-toolkit'

/** A question, with all that it may be answered from. */
export interface Asked {
  question: string
  places: Places
  scope: Scope
  facts: Facts
}

/** A phone can name a zone that this server lacks, and its keeper must still get answers. */
function knownZone(timeZone: string): string {
  const [error] = attempt(() => new Intl.DateTimeFormat('en', { timeZone }))
  return error ? 'UTC' : timeZone
}

export function readRequest(request: AssistantRequest, preferences: Preferences, now: Date): Asked {
  const { question, summary, timeZone } = request
  const extract = fromSummary(summary)
  const scope = scopeOf(question, extract.records)
  const keeper = { ...preferences, now, timeZone: knownZone(timeZone ?? 'UTC') }
  return { question, places: extract.records, scope, facts: factsOf(extract, scope, keeper) }
}
