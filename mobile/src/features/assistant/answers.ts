import type { Preferences } from '@broodbook/domain/accounts'
import {
  askingPreferences,
  assistantReply,
  factsOf,
  lookUp,
  LOOKUPS,
  MAX_DAILY_WEIGHTS,
  MODEL_TIMEOUT_MS,
  scopeOf,
  suggestedLookup,
  SUMMARY_DAYS,
  toSummary,
  type Answer,
  type AssistantRequest,
  type DailyWeight,
  type Suggestion,
} from '@broodbook/domain/assistant'
import type { Hive } from '@broodbook/domain/records'
import { subDays } from 'date-fns/subDays'
import type { Api } from '@/core/api'
import type { Journal } from '@/core/journal'
import { readExtract } from './readExtract'

/** Longer than the server waits for its model, with time to send the summary on a weak signal. */
const TIMEOUT_MS = MODEL_TIMEOUT_MS + 25_000

/** Each hive's scale weight for each day, oldest first. */
export type WeightReader = (
  journal: Journal,
  since: Date,
  hiveIds: Set<string>,
) => Promise<DailyWeight[]>

export interface Means {
  journal: Journal
  api: Api
  preferences: Preferences
  readWeights: WeightReader
}

async function weightsOf(means: Means, hives: Hive[], now: Date): Promise<DailyWeight[]> {
  const hiveIds = new Set(hives.map(({ id }) => id))
  const all = await means.readWeights(means.journal, subDays(now, SUMMARY_DAYS), hiveIds)
  return all.slice(-MAX_DAILY_WEIGHTS)
}

export async function answerOnPhone(
  means: Means,
  question: string,
  name: Suggestion,
): Promise<Answer> {
  const now = new Date()
  const { source } = LOOKUPS[name]
  const extract = await means.journal.read((db) => readExtract(db, question, now, source))
  const weights = source === 'weights' ? await weightsOf(means, extract.records.hive, now) : []
  const scope = scopeOf(question, extract.records)
  const facts = factsOf({ ...extract, weights }, scope, { ...means.preferences, now })
  return lookUp(facts, suggestedLookup(name, facts.today))
}

export async function answerOnServer(means: Means, question: string): Promise<Answer> {
  const now = new Date()
  const extract = await means.journal.read((db) => readExtract(db, question, now))
  const data: AssistantRequest = {
    question,
    summary: toSummary({ ...extract, weights: await weightsOf(means, extract.records.hive, now) }),
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    preferences: askingPreferences.parse(means.preferences),
  }
  return means.api(assistantReply, { method: 'post', url: '/assistant', data, timeout: TIMEOUT_MS })
}
