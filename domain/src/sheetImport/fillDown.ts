import {
  filledCells,
  inAnyLanguage,
  isDated,
  looksLikeNumber,
  plain,
  type TableRow,
} from '../spreadsheet'
import { cellOf, headerOf, labelled, type Reading } from './reading'

const KEYS = ['apiary', 'hive', 'at'] as const
const DITTO = ['"', '”', '〃', "''", ...inAnyLanguage(({ ditto }) => ditto).map(plain)]

type Key = (typeof KEYS)[number]

export interface Filled {
  rows: TableRow[]
  /** Headings and remarks, which are no records. */
  passedOver: TableRow[]
  /** A row with no hive is for all the hives of its apiary. */
  wholeApiary: boolean
}

/** A row with nothing but the apiary, hive or date of the rows below it, or a line of prose. */
function isHeading(row: TableRow, next: TableRow | undefined, reading: Reading): boolean {
  const [text = '', another] = filledCells(row)
  const key = another ? undefined : KEYS.find((one) => cellOf(row, one, reading))
  if (!key || reading.matching.hive === undefined) return false
  if (key !== 'hive') return true
  const headsTheNext = next !== undefined && !cellOf(next, 'hive', reading)
  return isDated(reading.kind) && (headsTheNext || text.split(' ').length > 2)
}

/** A last row of bare numbers is a row of sums, unless others have no hive and date either. */
function isUnlabelledTotal(row: TableRow, reading: Reading): boolean {
  const { rows } = reading.table
  const isBare = (one: TableRow): boolean => KEYS.every((key) => !cellOf(one, key, reading))
  return (
    row === rows.at(-1) &&
    rows.length > 2 &&
    rows.find(isBare) === row &&
    filledCells(row).every(looksLikeNumber)
  )
}

function askOfEmpty(key: Key, reading: Reading): string | undefined {
  const { ask, t, kind } = reading
  // A task may be an apiary's own, and a list names each hive once.
  if (kind === 'apiaries' || (key === 'hive' && (kind === 'tasks' || kind === 'hives'))) return
  const ways =
    key === 'hive'
      ? (['above', 'wholeApiary', 'nothing'] as const)
      : (['above', 'nothing'] as const)
  return ask({
    key: `empty ${key}`,
    topic: 'file',
    question: t('ask.empty', { column: headerOf(key, reading) }),
    options: labelled(ways, t),
    value: 'above',
    doubtful: true,
  })
}

/** Gives each row the apiary, hive and date that were written once for its group. */
export function fillDown(reading: Reading): Filled {
  const above: Partial<Record<Key, string>> = {}
  const ways = new Map<Key, string | undefined>()

  function takesTheOneAbove(key: Key, text: string): boolean {
    if (reading.isOwn) return false
    if (text !== '') return text.length <= 5 && DITTO.includes(text.toLowerCase())
    if (!ways.has(key)) ways.set(key, askOfEmpty(key, reading))
    return ways.get(key) === 'above'
  }

  function fill(row: TableRow, isRecord: boolean): TableRow {
    const cells = [...row.cells]
    for (const key of KEYS) {
      const place = reading.matching[key]
      if (place === undefined) continue
      const text = cells[place] ?? ''
      if (isRecord && takesTheOneAbove(key, text)) cells[place] = above[key] ?? ''
      else if (text !== '') {
        if (key === 'apiary' && text !== above.apiary) delete above.hive
        above[key] = text
      }
    }
    return { line: row.line, cells }
  }

  const filled: Filled = { rows: [], passedOver: [], wholeApiary: false }
  reading.table.rows.forEach((row, index, all) => {
    const isRecord = !isHeading(row, all[index + 1], reading) && !isUnlabelledTotal(row, reading)
    filled[isRecord ? 'rows' : 'passedOver'].push(fill(row, isRecord))
  })
  return { ...filled, wholeApiary: ways.get('hive') === 'wholeApiary' }
}
