import { uniq } from 'es-toolkit/array/uniq'
import { memoize } from 'es-toolkit/function/memoize'
import { once } from 'es-toolkit/function/once'
import { range } from 'es-toolkit/math/range'
import { formatNumber } from '../language'
import {
  columnsOf,
  isMeasureOf,
  isNumber,
  isWeeks,
  isWeight,
  likelyMeaningOf,
  numberReadings,
  saysNo,
  saysNothing,
  SCORES,
  splitAmount,
  type Column,
  type Readings,
} from '../spreadsheet'
import { meaningAsker } from './askMeaning'
import { readBy, weigh } from './conventions'
import {
  labelled,
  remarkOf,
  textsOf,
  type CellReader,
  type CellResult,
  type Reading,
} from './reading'
import { weightReader } from './readWeight'
import { checked } from './rules'
import { guessScale, isScore, type Score } from './scales'

const NOT_A_NUMBER: CellResult = { fault: { cause: 'notNumber' } }

export type AmountReader = (text: string) => number | undefined

/** Settles whether "1,234" is more than a thousand. */
export function guessDecimalMark(reading: Reading): AmountReader {
  const { table, kind, ask, t, preferences } = reading
  const readingsOf = memoize((text: string): Readings<number> => {
    const isTyped = table.fromWorkbook && /^-?\d+\.\d+$/.test(text)
    return isTyped ? { point: Number(text), comma: Number(text) } : numberReadings(text)
  })
  const texts = uniq(
    columnsOf(kind)
      .filter(isNumber)
      .flatMap((column) => textsOf(column, reading)),
  )
  const evidence = weigh(texts, readingsOf)
  if (!evidence) return (text) => readBy(readingsOf(text))

  const { example, leader, isMixed } = evidence
  const line = table.rows.find(({ cells }) => cells.includes(example))?.line ?? 0
  const mark = ask({
    key: 'numbers',
    topic: 'file',
    question: t('ask.numbers', { text: example, line }),
    options: Object.entries(readingsOf(example)).map(([value, amount]) => ({
      value,
      label: formatNumber(amount, preferences.locale, { max: 3, grouped: false }),
    })),
    value: isMixed ? undefined : leader,
  })
  return (text) => readBy(readingsOf(text), mark)
}

/** Reads "Calm" or "Nil". */
function wordForNumberReader(column: Column, reading: Reading): CellReader {
  const counts = range(isWeight(column) ? 1 : 11).map(String)
  const ask = meaningAsker(column, labelled(isScore(column) ? SCORES : counts, String), reading)
  return (word) => {
    const isNone = !isScore(column) && column !== 'weightKg' && saysNo(word) && !word.includes(' ')
    const likely = likelyMeaningOf(column, word)
    const meant = ask(word, { value: isNone ? '0' : likely, doubtful: likely !== undefined })
    return meant ? { ...checked(column, Number(meant)), keep: !isNone } : NOT_A_NUMBER
  }
}

function scoreReader(column: Score, reading: Reading): (amount: number) => CellResult {
  const scale = once(() => guessScale(column, reading))
  return (amount) => {
    const { top, isReversed } = scale()
    if (amount > top) return { fault: { cause: 'tooBig', limit: top } }
    if (amount < 1 || !Number.isInteger(amount)) return checked(column, amount)
    const upwards = isReversed ? top + 1 - amount : amount
    const score = 1 + Math.round((4 * (upwards - 1)) / (top - 1))
    return { values: { [column]: score }, keep: top !== 5 }
  }
}

function measureReader(
  column: Column,
  reading: Reading,
): (amount: number, word: string) => CellResult {
  if (isWeight(column)) return weightReader(column, reading)
  if (isScore(column)) return scoreReader(column, reading)
  const remark = remarkOf(column, reading)
  return (amount, word) => checked(column, isWeeks(word || remark) ? 7 * amount : amount)
}

export function numberReader(column: Column, reading: Reading, amountOf: AmountReader): CellReader {
  const readWord = wordForNumberReader(column, reading)
  const readMeasure = measureReader(column, reading)
  return (text) => {
    if (saysNothing(text)) return {}
    if (!/\p{N}/u.test(text)) return readWord(text)
    const amount = amountOf(text)
    const { word } = splitAmount(text)
    return amount !== undefined && isMeasureOf(column, word)
      ? readMeasure(amount, word)
      : NOT_A_NUMBER
  }
}
