import { memoize } from 'es-toolkit/function/memoize'
import { KNOWN_FEEDS } from '../feeding'
import { LANGUAGES, terms, type Language } from '../language'
import * as records from '../records'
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
    eggsSeen: yesOrNo,
    winterRest: yesOrNo,
    proof: yesOrNo,
    swarmSigns: words(records.SWARM_SIGNS, (value) => term(`swarmSigns.${value}`)),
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
    severity: words(records.SEVERITIES, (value) => term(`severity.${value}`)),
    repeat: words(records.REPEATS, (value) => t(`word.${value}`)),
    role: words(['user', 'assistant'], (value) => t(`word.${value}`)),
  }
})

export function wordFor(column: Heading, value: string, language: Language): string | undefined {
  const known = wordsIn(language)[column]
  return known && Object.hasOwn(known, value) ? known[value] : undefined
}

const YES = 'y j s x 1 ✓ ✔ ✅ true wahr vrai verdadero seen present gesehen vu vue vus vista vistos'
const NO =
  'n 0 ✗ ✘ ❌ false falsch faux falso none notSeen absent keine nichtGesehen nonVue noVista'

const OTHER_WORDS: Partial<Record<Heading, Words>> = {
  queenSeen: {
    yes: YES,
    no: NO,
    unknown: '? unsure notSure unklar unsicher incertain desconocido',
  },
  eggsSeen: { true: YES, false: NO },
  swarmSigns: {
    none: `${NO} no nein non aucun ninguno`,
    queenCups: 'cups playCups näpfchen cupules cúpulas',
    chargedCells: 'charged queenCells swarmCells weiselzellen realeras',
    swarmed: 'geschwärmt essaimé',
  },
  feedType: {
    lightSyrup: '1:1 syrup1:1 1:1syrup lightSyrup thinSyrup sirup1:1 sirop1:1 sirop50/50 jarabe1:1',
    mediumSyrup: '3:2 3:2syrup sirup3:2',
    heavySyrup: '2:1 syrup2:1 2:1syrup thickSyrup sirup2:1 sirop2:1 jarabe2:1',
  },
  origin: { nucleus: 'nuc', purchased: 'bought kauf achetée compra' },
  status: { active: 'alive lebt vivante viva', dead: 'died lost tot mort baja', merged: 'united' },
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
    const others = OTHER_WORDS[column]?.[value]?.split(' ') ?? []
    for (const spelling of [value, word, ...others]) meanings.set(keyOf(spelling), value)
  }
  return meanings
})

/** The value that a word stands for, in any of the four languages. */
export function meaningOf(column: Heading, word: string): string | undefined {
  return meaningsIn(column).get(keyOf(word))
}
