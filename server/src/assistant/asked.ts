import type { Preferences } from '@broodbook/domain/accounts'
import {
  factsOf,
  fromSummary,
  scopeOf,
  type AssistantRequest,
  type ChatContext,
  type Extract,
  type Facts,
  type Query,
  type Scope,
} from '@broodbook/domain/assistant'
import { attempt } from 'es-toolkit'

/** A question, with all that it may be answered from. */
export interface Asked {
  question: string
  extract: Extract
  /** What the question itself names, and the facts of that. */
  scope: Scope
  facts: Facts
  /** Null for release 1.0, which can only show an answer. */
  chat: ChatContext | null
}

/** A query, which may still need its hive, or else the readings that come nearest. */
export type Understanding =
  { query: Query; lacksHive: boolean } | { reason: 'unclear' | 'advice'; nearest: Query[] }

/** A phone can name a zone that this server lacks, and its keeper must still get answers. */
function knownZone(timeZone: string): string {
  const [error] = attempt(() => new Intl.DateTimeFormat('en', { timeZone }))
  return error ? 'UTC' : timeZone
}

export function readRequest(request: AssistantRequest, preferences: Preferences, now: Date): Asked {
  const { question, summary, timeZone, chat } = request
  const extract = fromSummary(summary)
  const scope = scopeOf(question, extract.records)
  const keeper = { ...preferences, now, timeZone: knownZone(timeZone ?? 'UTC') }
  return { question, extract, scope, chat, facts: factsOf(extract, scope, keeper) }
}
