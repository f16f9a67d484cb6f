import { memoize } from 'es-toolkit/function/memoize'
import { LANGUAGES } from '../language'
import { inAnyLanguage, type SheetWords } from './anyLanguage'
import { fold } from './fold'
import type { Heading } from './phrases'
import { wordsIn } from './words'

type Lists = Partial<Record<Heading, Record<string, string>>>

const TICKS = ['✓', '✔', '✅', '√', '☑']
const YES = ['1', '+', ...TICKS, ...inAnyLanguage(({ seen }) => seen.yes)]
const NO = ['0', '✗', '✘', '❌', ...inAnyLanguage(({ seen }) => seen.no)]
const UNKNOWN = ['?', ...inAnyLanguage(({ seen }) => seen.unknown)]
const NOT_RECORDED = inAnyLanguage(({ notRecorded }) => notRecorded.toLowerCase())
const HEALTHY = inAnyLanguage(({ healthy }) => healthy.toLowerCase())

/** A tick has no letters, and stands for itself. "Yes?" is not yes, and nor is "0.1" or "-1". */
function keyOf(word: string): string {
  if (word.includes('?') || !/\p{L}/u.test(word)) return word.replace(/\ufe0f|[.,]0+$|\s/g, '')
  return fold(word)
}

function listed(listsOf: (words: SheetWords) => Lists, column: Heading, value: string): string[] {
  return inAnyLanguage((words) => listsOf(words)[column]?.[value])
}

/** What keepers write for a value besides the app's own word. */
function otherWordsFor(column: Heading, value: string): string[] {
  if (value === 'yes' || value === 'true') return YES
  if (value === 'no' || value === 'false') return NO
  if (value === 'unknown') return UNKNOWN
  const others = listed(({ choices }) => choices, column, value)
  return column === 'swarmSigns' && value === 'none' ? [...NO, ...others] : others
}

function ownWordsFor(column: Heading, value: string): string[] {
  return [value, ...LANGUAGES.flatMap((language) => wordsIn(language)[column]?.[value] ?? [])]
}

function likelyWordsFor(column: Heading, value: string): string[] {
  const words = listed(({ likely }) => likely, column, value)
  return value === 'chargedCells' ? [...words, ...YES, ...ownWordsFor('eggsSeen', 'true')] : words
}

export const SCORES = ['1', '2', '3', '4', '5']

type Dictionary = (column: Heading, word: string) => string | undefined

function dictionaryOf(wordsFor: (column: Heading, value: string) => string[]): Dictionary {
  const meaningsIn = memoize((column: Heading) => {
    const choices = wordsIn('en')[column]
    const values = choices ? Object.keys(choices) : SCORES
    return new Map(
      values.flatMap((value) =>
        wordsFor(column, value).map((word) => [keyOf(word), value] as const),
      ),
    )
  })
  return (column, word) => meaningsIn(column).get(keyOf(word))
}

/** The value that one of the app's own words stands for, in any language. */
export const ownMeaningOf = dictionaryOf(ownWordsFor)

/** The same, with the other words that keepers have for it. */
export const meaningOf = dictionaryOf((column, value) => [
  ...otherWordsFor(column, value),
  ...ownWordsFor(column, value),
])

/** The value that comes nearest to a word, such as 5 for "Gentle". */
export const likelyMeaningOf = dictionaryOf(likelyWordsFor)

export function isTick(word: string): boolean {
  return TICKS.includes(keyOf(word))
}

export function saysYes(word: string): boolean {
  return meaningOf('eggsSeen', word) === 'true'
}

export function saysNo(word: string): boolean {
  return meaningOf('eggsSeen', word) === 'false'
}

export function saysHealthy(word: string): boolean {
  return HEALTHY.includes(word.toLowerCase())
}

/** Such as "-", "?" or "n/a". */
export function saysNothing(text: string): boolean {
  return /^[-–—?]+$/.test(text) || NOT_RECORDED.includes(text.toLowerCase())
}
