import { uniq } from 'es-toolkit/array/uniq'
import { memoize } from 'es-toolkit/function/memoize'
import type { Guess } from '../importing'
import { YES_OR_NO_FIELDS } from '../records'
import {
  isTick,
  likelyMeaningOf,
  meaningOf,
  ownMeaningOf,
  saysHealthy,
  saysNo,
  saysNothing,
  saysYes,
  wordsIn,
  type Column,
} from '../spreadsheet'
import { meaningAsker } from './askMeaning'
import { textsOf, type CellReader, type CellResult, type Reading } from './reading'

const UNKNOWN: CellResult = { fault: { cause: 'unknownWord' } }
const SIGHTINGS: Column[] = ['queenSeen', 'eggsSeen']
const DATE_AT_END = /[ (]+\d+[-./]\d+([-./]\d*)?\)?$/

type FirstGuess = Pick<Guess, 'value' | 'doubtful'>

/** An X is a tick where nothing else says yes, and a cross where something does. */
function guessX(column: Column, reading: Reading): FirstGuess {
  const own = textsOf(column, reading)
  const all = SIGHTINGS.flatMap((one) => textsOf(one, reading))
  if (own.some(saysYes) && own.some(saysNo)) return { doubtful: true }
  const standsForAll = all.some(saysYes) && !all.some(saysNo) && !own.includes('')
  const isCross = !own.some(saysNo) && (own.some(saysYes) || all.some(isTick) || standsForAll)
  return { value: meaningOf(column, isCross ? 'no' : 'yes'), doubtful: true }
}

function firstGuess(column: Column, word: string, reading: Reading): FirstGuess {
  if (/^[x×]$/i.test(word) && meaningOf(column, 'yes')) return guessX(column, reading)
  const known = meaningOf(column, word) ?? meaningOf(column, word.replace(DATE_AT_END, ''))
  if (known) return { value: known }
  const likely = likelyMeaningOf(column, word)
  return { value: likely, doubtful: likely !== undefined }
}

export function wordReader(column: Column, reading: Reading): CellReader {
  const choices = Object.entries(wordsIn(reading.preferences.locale)[column] ?? {})
  const ask = meaningAsker(
    column,
    choices.map(([value, label]) => ({ value, label })),
    reading,
  )
  const meaning = memoize(
    (word: string) => ownMeaningOf(column, word) ?? ask(word, firstGuess(column, word, reading)),
  )
  const saysMore = (word: string): boolean => word.length > 1 && !meaningOf(column, word)

  function readSigns(text: string): CellResult {
    const parts = text.split(/[,;|+\n]|\/(?!\d)/).map((part) => part.trim())
    const words = parts.filter((word) => word && !saysHealthy(word))
    const signs = words.flatMap((word) => meaning(word) ?? [])
    const values = { [column]: uniq(signs) }
    return { ...(signs.length < words.length && UNKNOWN), values, keep: words.some(saysMore) }
  }

  return (text) => {
    if (saysNothing(text) && !meaningOf(column, text)) return {}
    if (column === 'healthSigns') return readSigns(text)
    const meant = meaning(text)
    if (meant === undefined) return UNKNOWN
    const value = YES_OR_NO_FIELDS.includes(column) ? meant === 'true' : meant
    return { values: { [column]: value }, keep: saysMore(text) }
  }
}
