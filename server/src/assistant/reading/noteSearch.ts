import { asTyped, MAX_NOTE_WORDS, query, type Query } from '@broodbook/domain/assistant'
import { takeWhile } from 'es-toolkit'
import type { Asked } from '../asked'
import { isUnknown, means, type Cue, type Token } from './cues'
import { fillQuery } from './fillQuery'
import { lexiconOf } from './lexicon'
import type { Said } from './said'
import type { Sentence } from './tokens'
import { mustBeAccountedFor } from './topics'

/** With any of these, an unknown word is part of another question, and not a thing to look for. */
const NO_SEARCH: Cue[] = [
  'not',
  'howMany',
  'howMuch',
  'more',
  'less',
  'best',
  'worst',
  'total',
  'overview',
]

function isSought(token: Token): boolean {
  return (
    isUnknown(token) || (!means(token, 'note', 'inspect') && token.cues.some(mustBeAccountedFor))
  )
}

/** A search of the notes, if the question speaks of them or has no subject that a field holds. */
export function noteSearch({ language }: Sentence, said: Said, asked: Asked): Query | null {
  const { tokens, cues } = said
  const sought = tokens.filter(isSought)
  const isPlainSearch = sought.every(isUnknown) && !NO_SEARCH.some((cue) => cues.includes(cue))
  const words = sought.flatMap((token) => token.words)
  if (words.length === 0 || words.length > MAX_NOTE_WORDS) return null
  if (!cues.includes('note') && !isPlainSearch) return null

  const typed = asTyped(asked.question, words)
  const rootOf = (word: string): string => {
    const stem = lexiconOf(language).stem(word)
    return takeWhile([...word], (letter, index) => letter === stem[index]).join('') || word
  }
  return (
    query.safeParse({
      ...fillQuery({ measure: 'notes', needs: [] }, said, asked.facts),
      words: words.map((word, index) => ({ typed: typed[index], root: rootOf(word) })),
    }).data ?? null
  )
}
