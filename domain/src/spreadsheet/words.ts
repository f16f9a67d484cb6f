import { memoize } from 'es-toolkit/function/memoize'
import { KNOWN_FEEDS } from '../feeding'
import { LANGUAGES, terms, type Language } from '../language'
import * as records from '../records'
import { inAnyLanguage } from './anyLanguage'
import { fold } from './fold'
import { sheetPhrases, type Heading } from './phrases'

type Words = Record<string, string>

function words<Value extends string>(values: readonly Value[], say: (v: Value) => string): Words {
  return Object.fromEntries(values.map((value) => [value, say(value)]))
}

/** For each column with a fixed set of values, the word that stands for each value. */
export const wordsIn = memoize((language: Language): Partial<Record<Heading, Words>> => {
  const term = terms[language]
  const t = sheetPhrases[language]
  const yesOrNo = { true: t('word.yes'), false: t('word.no') }
  return {
    queenSeen: words(records.QUEEN_SEEN, (value) => t(`word.${value}`)),
    ...Object.fromEntries(records.YES_OR_NO_FIELDS.map((name) => [name, yesOrNo])),
    proof: yesOrNo,
    swarmSigns: words(records.SWARM_SIGNS, (value) => term(`swarmSigns.${value}`)),
    cellStage: words(records.CELL_STAGES, (value) => term(`cellStage.${value}`)),
    cellPurpose: words(records.CELL_PURPOSES, (value) => term(`cellPurpose.${value}`)),
    washMethod: words(records.WASH_METHODS, (value) => term(`washMethod.${value}`)),
    healthSigns: words(records.HEALTH_SIGNS, (value) => term(`healthSign.${value}`)),
    feedType: words(KNOWN_FEEDS, (value) => term(`feed.${value}`)),
    type: words(records.HIVE_TYPES, (value) => term(`hiveType.${value}`)),
    origin: words(records.HIVE_ORIGINS, (value) => term(`hiveOrigin.${value}`)),
    status: words(records.HIVE_STATUSES, (value) => term(`hiveStatus.${value}`)),
    flag: words(records.FLAGS, (value) => term(`color.${value}`)),
    queenOrigin: words(records.QUEEN_ORIGINS, (value) => term(`queenOrigin.${value}`)),
    markColor: words(records.MARK_COLORS, (value) => term(`color.${value}`)),
    endReason: words(records.END_REASONS, (value) => term(`endReason.${value}`)),
    change: words(records.COLONY_CHANGES, (value) => term(`colonyChange.${value}`)),
    deathCause: words(records.DEATH_CAUSES, (value) => term(`deathCause.${value}`)),
    severity: words(records.SEVERITIES, (value) => term(`severity.${value}`)),
    repeat: words(records.REPEATS, (value) => t(`word.${value}`)),
    role: words(['user', 'assistant'], (value) => t(`word.${value}`)),
  }
})

export function wordFor(column: Heading, value: string, language: Language): string | undefined {
  const known = wordsIn(language)[column]
  return known && Object.hasOwn(known, value) ? known[value] : undefined
}

const YES = ['x', '1', '✓', '✔', '✅', ...inAnyLanguage(({ seen }) => seen.yes)]
const NO = ['0', '✗', '✘', '❌', ...inAnyLanguage(({ seen }) => seen.no)]
const UNKNOWN = ['?', ...inAnyLanguage(({ seen }) => seen.unknown)]

/** What keepers write for a value besides the app's own word. */
function otherWordsFor(column: Heading, value: string): string[] {
  if (value === 'yes' || value === 'true') return YES
  if (value === 'no' || value === 'false') return NO
  if (value === 'unknown') return UNKNOWN
  const listed = (choices: Partial<Record<Heading, Words>>): string | undefined =>
    choices[column]?.[value]
  const others = inAnyLanguage(({ choices }) => listed(choices))
  return column === 'swarmSigns' && value === 'none' ? [...NO, ...others] : others
}

export function isTick(word: string): boolean {
  return /^[✓✔✅]/.test(word)
}

/** A tick has no letters, and stands for itself. "Yes?" is not yes. */
function keyOf(word: string): string {
  if (word.includes('?')) return word
  return fold(word) || word.replace(/\ufe0f/g, '')
}

const meaningsIn = memoize((column: Heading): Map<string, string> => {
  const ours = LANGUAGES.flatMap((language) => Object.entries(wordsIn(language)[column] ?? {}))
  const meanings = new Map<string, string>()
  for (const [value, word] of ours) {
    const others = otherWordsFor(column, value)
    for (const spelling of [value, word, ...others]) meanings.set(keyOf(spelling), value)
  }
  return meanings
})

/** The value that a word stands for, in any language. */
export function meaningOf(column: Heading, word: string): string | undefined {
  return meaningsIn(column).get(keyOf(word))
}
