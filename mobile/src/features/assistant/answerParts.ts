import { BULLET, suggestionFor, type Suggestion } from '@broodbook/domain/assistant'
import type { ChatMessage } from '@broodbook/domain/records'

export interface AnswerParts {
  opening: string
  /** The first run of bulleted lines, which can be hundreds long. */
  items: string[]
  closing: string
  /** Questions that the answer offers in place of items. */
  offers: Suggestion[]
}

export function answerParts({ text, citations }: ChatMessage): AnswerParts {
  const lines = text.split('\n')
  const opening: string[] = []
  const items: string[] = []
  const closing: string[] = []
  for (const line of lines) {
    if (line.startsWith(BULLET) && closing.length === 0) items.push(line.slice(BULLET.length))
    else if (items.length === 0) opening.push(line)
    else closing.push(line)
  }
  const offers = citations.length > 0 ? [] : items.flatMap((item) => suggestionFor(item) ?? [])
  return {
    opening: opening.join('\n'),
    items: offers.length > 0 ? [] : items,
    closing: closing.join('\n'),
    offers,
  }
}
