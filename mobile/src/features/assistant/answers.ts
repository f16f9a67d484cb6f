import {
  answerQuery,
  askingPreferences,
  assistantReply,
  isEverywhere,
  MODEL_TIMEOUT_MS,
  reading,
  scopeOf,
  toSummary,
  type Answer,
  type AssistantRequest,
  type ChatContext,
  type Places,
  type Query,
  type Scope,
} from '@broodbook/domain/assistant'
import { readExtract } from './readExtract'
import { readFacts, type Means } from './readFacts'

/** Longer than the server waits for its model, with time to send the summary on a weak signal. */
const TIMEOUT_MS = MODEL_TIMEOUT_MS + 25_000

/** A newer server may read a question in a way that this app cannot follow. Its text still holds. */
const reply = assistantReply.extend({ reading: reading.optional().catch(undefined) })

export async function answerOnPhone(means: Means, query: Query): Promise<Answer> {
  return answerQuery(await readFacts(means, query, new Date()), query)
}

/** The server reads the question. It hands the query back if the summary cannot answer it in full. */
export async function answerOnServer(
  means: Means,
  question: string,
  chat: ChatContext,
): Promise<Answer> {
  function hivesToSend(places: Places): Partial<Scope> {
    const named = scopeOf(question, places)
    return isEverywhere(named) && chat.hiveId ? { hiveIds: [chat.hiveId] } : named
  }
  const extract = await means.journal.read((db) => readExtract(db, hivesToSend, new Date()))
  const data: AssistantRequest = {
    question,
    summary: toSummary(extract),
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    preferences: askingPreferences.parse(means.preferences),
    chat,
  }
  const answer = await means.api(reply, {
    method: 'post',
    url: '/assistant',
    data,
    timeout: TIMEOUT_MS,
  })
  const { query, next } = answer.reading ?? {}
  return query && next === 'answerOnPhone' ? answerOnPhone(means, query) : answer
}
