import { reading, type Reading } from '@broodbook/domain/assistant'
import type { ChatMessage } from '@broodbook/domain/records'
import { attempt } from 'es-toolkit/util/attempt'

/** Null for an answer of release 1.0, and for one that a newer app read in a way unknown here. */
export function readingOf(message: Pick<ChatMessage, 'reading'>): Reading | null {
  const [, parsed] = attempt(() => reading.parse(JSON.parse(message.reading ?? '')))
  return parsed
}
