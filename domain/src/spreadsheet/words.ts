import { memoize } from 'es-toolkit/function/memoize'
import { KNOWN_FEEDS } from '../feeding'
import { terms, type Language } from '../language'
import * as records from '../records'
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
    bring: words(records.THINGS_TO_BRING, (value) => term(`bring.${value}`)),
    leftWith: words(records.LEFT_WITH, (value) => term(`leftWith.${value}`)),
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
