import {
  asTyped,
  isEverywhere,
  wordsInNotes,
  wordsOf,
  type Answer,
  type Note,
} from '@broodbook/domain/assistant'
import { LANGUAGES, type Language } from '@broodbook/domain/language'
import { difference, intersection, minBy, uniq } from 'es-toolkit'
import MiniSearch from 'minisearch'
import type { Asked } from '../asked'
import { withoutEnding } from '../grammar'
import { termsFor, type Cue } from './terms'

export const MAX_NOTE_WORDS = 5

const ASKING: Cue[] = ['filler', 'past', 'place', 'when', 'does', 'seen', 'note']
/** These have fields of their own, so the notes alone would give half an answer. */
const HAS_A_FIELD: Cue[] = [
  'queen',
  'inspection',
  'mite',
  'swarm',
  'treatment',
  'harvest',
  'honey',
  'food',
  'feed',
  'weight',
  'task',
  'observation',
]

export function searchNotes(notes: Note[], words: string[]): Note[] {
  const sought = words.map(withoutEnding)
  const index = new MiniSearch({
    fields: ['text'],
    tokenize: (text) => wordsOf(text).map(withoutEnding),
    // The index serves one search, so it needs no other words.
    processTerm: (term) => sought.includes(term) && term,
  })
  index.addAll(notes.map(({ text }, id) => ({ id, text })))
  return index.search(words.join(' '), { combineWith: 'AND' }).flatMap(({ id }) => notes[id] ?? [])
}

/** Null unless the question asks about the notes, or a note holds all of its words. */
export function matchNotes({ question, scope, facts }: Asked): Answer | null {
  const { otherWords } = scope
  const soughtIn = (language: Language): string[] =>
    uniq(difference(otherWords, termsFor(language, ...ASKING)))
  const language = minBy([facts.keeper.locale, ...LANGUAGES], (each) => soughtIn(each).length)
  const says = (...cues: Cue[]): boolean =>
    intersection(otherWords, termsFor(language, ...cues)).length > 0
  const sought = soughtIn(language)
  if (sought.length === 0 || sought.length > MAX_NOTE_WORDS || says('not', 'last', 'this'))
    return null

  const answer = wordsInNotes(facts, asTyped(question, sought), searchNotes)
  if (says('note')) return answer
  const isSearch =
    says('place', 'seen') || !isEverywhere(scope) || sought.length === otherWords.length
  return isSearch && !says(...HAS_A_FIELD) && answer.citations.length > 0 ? answer : null
}
