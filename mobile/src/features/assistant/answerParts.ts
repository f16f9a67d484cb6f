import { BULLET, suggestionFor, type Reading, type Suggestion } from '@broodbook/domain/assistant'
import type { ChatMessage } from '@broodbook/domain/records'
import { readingOf } from './readings'

export interface AnswerParts {
  opening: string
  /** The first run of bulleted lines, which can be hundreds long. */
  items: string[]
  closing: string
  /** The questions that an answer of release 1.0 offers in place of items. */
  suggested: Suggestion[]
  reading: Reading | null
}

export function answerParts(message: ChatMessage): AnswerParts {
  const { text, citations } = message
  const reading = readingOf(message)
  const lines = text.split('\n')
  const opening: string[] = []
  const items: string[] = []
  const closing: string[] = []
  for (const line of lines) {
    if (line.startsWith(BULLET) && closing.length === 0) items.push(line.slice(BULLET.length))
    else if (items.length === 0) opening.push(line)
    else closing.push(line)
  }
  const suggested =
    reading || citations.length > 0 ? [] : items.flatMap((item) => suggestionFor(item) ?? [])
  return {
    opening: opening.join('\n'),
    items: (reading?.offers ?? suggested).length > 0 ? [] : items,
    closing: closing.join('\n'),
    suggested,
    reading,
  }
}

/** Takes "H1: 12 frames · 14 May" apart. Null for a line of another shape, as a model may write. */
export function lineParts(line: string): Record<'label' | 'fact' | 'detail', string> | null {
  const [, label, fact, detail = ''] = /^(.+?): (.+?)(?: · (.+))?$/.exec(line) ?? []
  return label && fact ? { label, fact, detail } : null
}
