import type { Answer, Query } from '@broodbook/domain/assistant'
import type { ChatMessage } from '@broodbook/domain/records'
import { and, between, desc, eq, max } from 'drizzle-orm'
import { chatMessages, findRecord, type Db, type Writer } from '@/core/journal'
import { readCited, type CitedRecords } from './citedRecords'
import { readingOf } from './readings'

/** After so long, "this hive" is more likely another one. */
const CHAT_GOES_ON_MS = 30 * 60_000

export type Question = Pick<ChatMessage, 'id' | 'text' | 'at'>

export interface Chat {
  /** Oldest first. */
  messages: ChatMessage[]
  hasEarlier: boolean
  cited: CitedRecords
}

export async function readChat(db: Db, limit: number): Promise<Chat> {
  const newest = await db
    .select()
    .from(chatMessages)
    .orderBy(desc(chatMessages.at), chatMessages.role)
    .limit(limit + 1)
  const messages = newest.slice(0, limit).reverse()
  const citations = messages.flatMap((message) => message.citations)
  return { messages, hasEarlier: newest.length > limit, cited: await readCited(db, citations) }
}

function justAfter(at: string, ms: number): string {
  return new Date(Date.parse(at) + ms).toISOString()
}

/** What a question such as "and H2?" carries on from. */
export async function readQueryBefore(db: Db, { at }: Question): Promise<Query | null> {
  const isRecent = between(chatMessages.at, justAfter(at, -CHAT_GOES_ON_MS), at)
  const [answer] = await db
    .select({ reading: chatMessages.reading })
    .from(chatMessages)
    .where(and(eq(chatMessages.role, 'assistant'), isRecent))
    .orderBy(desc(chatMessages.at))
    .limit(1)
  return (answer && readingOf(answer)?.query) ?? null
}

/** Comes last even on a slow clock, and leaves the question before it room for its answer. */
export async function saveQuestion(writer: Writer, text: string): Promise<Question> {
  const [last] = await writer.db.select({ at: max(chatMessages.at) }).from(chatMessages)
  const now = new Date().toISOString()
  const earliest = last?.at ? justAfter(last.at, 2) : now
  const at = earliest > now ? earliest : now
  return { id: await writer.create('chatMessage', { role: 'user', text, at }), text, at }
}

/** Stands right under its question however late it comes, unless the chat was cleared meanwhile. */
export async function saveAnswer(
  writer: Writer,
  question: Question,
  answer: Answer,
): Promise<void> {
  if (!(await findRecord(writer.db, 'chatMessage', question.id))) return
  await writer.create('chatMessage', {
    ...answer,
    role: 'assistant',
    reading: answer.reading && JSON.stringify(answer.reading),
    at: justAfter(question.at, 1),
  })
}

export async function clearChat(writer: Writer): Promise<void> {
  const messages = await writer.db.select({ id: chatMessages.id }).from(chatMessages)
  for (const { id } of messages) await writer.remove('chatMessage', id)
}
