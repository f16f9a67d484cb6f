import { uniq } from 'es-toolkit/array/uniq'
import { sameName, sortByName } from '../hives'
import type { Guess } from '../importing'
import { isDated, isOfHives, type Column, type SheetKind } from '../spreadsheet'
import { placesOf, type Uses } from './guessColumns'
import { headerAt, labelled, type OpenTable, type Values } from './reading'
import { dayInTitle, nameInTitle } from './titles'

/** What the keeper gives all rows in place of a column. */
export interface ForAllRows extends Pick<Values, 'hive' | 'at'> {
  wholeApiary?: boolean
}

export function namesAsOptions(named: { name: string }[]): Guess['options'] {
  return labelled(uniq(sortByName(named).map(({ name }) => name)), String)
}

/** Asks what stands in for a missing column. An unread column that is chosen takes its place. */
function askInPlaceOf(
  column: Column,
  guess: Pick<Guess, 'question' | 'options' | 'value'>,
  open: OpenTable,
  uses: Uses,
): string | undefined {
  const unread = placesOf(uses, 'kept').map((place) => ({
    value: String(place),
    label: open.t('inColumn', { column: headerAt(place, open) }),
  }))
  const options = [...guess.options, ...unread]
  const answer = open.ask({ ...guess, options, key: `no ${column}`, topic: 'file', doubtful: true })
  if (unread.some(({ value }) => value === answer)) uses.set(Number(answer), column)
  return answer
}

function namesAStockedApiary({ held, table }: OpenTable, place = -1): boolean {
  const stocked = held.apiary.filter(({ id }) => held.hive.some(({ apiaryId }) => apiaryId === id))
  const named = uniq(table.rows.map(({ cells }) => cells[place] ?? ''))
  return stocked.some(({ name }) => named.some((one) => sameName(one, name)))
}

function guessHive(open: OpenTable, kind: SheetKind, uses: Uses): ForAllRows {
  const { held, table, sheet, ask, t } = open
  const known = namesAsOptions(held.hive)
  const inTitle = nameInTitle(
    table,
    'hive',
    known.map(({ value }) => value),
  )
  const [apiaryPlace] = placesOf(uses, 'apiary')
  // A workbook often has a sheet for each hive.
  const named =
    inTitle ?? (sheet && table.fromWorkbook && apiaryPlace === undefined ? table.name : undefined)
  const forApiaries =
    isDated(kind) && namesAStockedApiary(open, apiaryPlace) ? 'wholeApiary' : undefined

  const ways = isDated(kind) ? (['oneHive', 'wholeApiary'] as const) : (['oneHive'] as const)
  const guess = {
    question: t('ask.noHive'),
    options: labelled(ways, t),
    value: named ? 'oneHive' : forApiaries,
  }
  const way = askInPlaceOf('hive', guess, open, uses)
  if (way !== 'oneHive') return { wholeApiary: way === 'wholeApiary' }
  const question = t('ask.hive')
  return {
    hive: ask({
      key: 'hive',
      topic: 'file',
      question,
      options: known,
      input: 'name',
      value: named,
      doubtful: true,
    }),
  }
}

function guessDay(open: OpenTable, uses: Uses): ForAllRows {
  const { table, ask, t } = open
  const value = dayInTitle(table)
  const guess = {
    question: t('ask.noDate'),
    options: labelled(['oneDay'], t),
    value: value && 'oneDay',
  }
  if (askInPlaceOf('at', guess, open, uses) !== 'oneDay') return {}
  const question = t('ask.day')
  return {
    at: ask({
      key: 'day',
      topic: 'file',
      question,
      options: [],
      input: 'day',
      value,
      doubtful: true,
    }),
  }
}

export function guessMissing(open: OpenTable, kind: SheetKind, uses: Uses): ForAllRows {
  const lacks = (column: Column): boolean => placesOf(uses, column).length === 0
  const needsHive = isOfHives(kind) && (kind !== 'tasks' || lacks('apiary'))
  return {
    ...(needsHive && lacks('hive') && guessHive(open, kind, uses)),
    ...(isDated(kind) && lacks('at') && guessDay(open, uses)),
  }
}
