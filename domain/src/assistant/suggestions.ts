import { LANGUAGES } from '../language'
import { dueWithin } from './period'
import { assistantPhrases } from './phrases'
import type { Query } from './query'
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

export function suggestedQuery(name: Suggestion, today: string): Query {
  const queries: Record<Suggestion, Query> = {
    attention: { measure: 'attention', operation: 'with' },
    tasksDue: { measure: 'tasks', operation: 'list', ...dueWithin(7, today) },
    queenNotSeen: { measure: 'queenSeen', operation: 'without', count: 2 },
    swarmSigns: { measure: 'swarmSigns', operation: 'with' },
    miteLoad: { measure: 'mites', operation: 'latest' },
    lastVisit: { measure: 'inspection', operation: 'whenLast' },
    withdrawal: { measure: 'withdrawal', operation: 'with' },
    weightChange: { measure: 'weight', operation: 'trend' },
    harvest: { measure: 'harvest', operation: 'total' },
    feed: { measure: 'feeding', operation: 'total' },
    queenAges: { measure: 'queenAge', operation: 'most' },
  }
  return queries[name]
}

/** The suggestion that a text repeats word for word, in any language. */
export function suggestionFor(text: string): Suggestion | undefined {
  const said = wordsOf(text).join()
  return SUGGESTIONS.find((name) =>
    LANGUAGES.some((locale) => wordsOf(assistantPhrases[locale](`ask.${name}`)).join() === said),
  )
}
