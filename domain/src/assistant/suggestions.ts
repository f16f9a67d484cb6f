import { LANGUAGES } from '../language'
import { assistantPhrases } from './phrases'
import { wordsOf } from './words'

export const SUGGESTIONS = [
  'attention',
  'tasksDue',
  'queenNotSeen',
  'swarmSigns',
  'miteLoad',
  'lastVisit',
  'withdrawal',
  'weightChange',
  'harvest',
  'feed',
  'queenAges',
] as const

export type Suggestion = (typeof SUGGESTIONS)[number]

/** The suggestion that a text repeats word for word, in any language. */
export function suggestionFor(text: string): Suggestion | undefined {
  const said = wordsOf(text).join()
  return SUGGESTIONS.find((name) =>
    LANGUAGES.some((locale) => wordsOf(assistantPhrases[locale](`ask.${name}`)).join() === said),
  )
}
