import {
  journalJson,
  parseJournalJson,
  placesIn,
  type WholeJournal,
} from '@broodbook/domain/archive'
import { dayOf } from '@broodbook/domain/dates'
import { hasNoValue, type Answers, type Preview } from '@broodbook/domain/importing'
import {
  columnsOf,
  isDate,
  isNumber,
  isOfHives,
  SHEET_KINDS,
  sheetPhrases,
  wordsIn,
  type Column,
  type SheetKind,
} from '@broodbook/domain/spreadsheet'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { previewFile } from '../testing/imports'
import { workbookOf } from '../testing/workbook'

/** A cell's text, and the value that its column's field holds if it is read. */
type Cell = { text: string; value?: unknown }

const ODD = [
  'Plenty',
  '3-4',
  '=A1',
  'yes?',
  'none',
  '12 kg?',
  '#REF!',
  '31/02/2025',
  'a, "b"',
  'long '.repeat(50).trim(),
]
/** These are read into another field's value, which the tests of their kinds check. */
const WORKED_IN: Column[] = ['apiary', 'hive', 'at', 'time', 'durationDays', 'percent']
const FIELD_OF: Partial<Record<Column, string>> = { queenOrigin: 'origin', goneOn: 'at' }

const odd: fc.Arbitrary<Cell> = fc
  .constantFrom(...ODD)
  .map((text) => ({ text, value: text === 'none' ? /^(0|no|none|false)$/ : text }))
const number = fc.oneof(fc.integer({ min: -1, max: 5 }), fc.constantFrom(2.5, 40, 2024, 9999))
const day = fc.integer({ min: 10, max: 28 }).map((of) => `2025-05-${of}`)
const asCell = (value: unknown): Cell => ({ text: String(value), value })

function fitting(column: Column): fc.Arbitrary<Cell> {
  const words = Object.entries(wordsIn('en')[column] ?? {})
  if (words.length > 0) return fc.constantFrom(...words).map(([value, text]) => ({ text, value }))
  return isNumber(column) ? number.map(asCell) : isDate(column) ? day.map(asCell) : odd
}

/** The column by which a row's records are found again. */
function firstColumnOf(kind: SheetKind): Column {
  if (kind === 'honeyLots') return 'lotNumber'
  return isOfHives(kind) ? 'hive' : 'apiary'
}

function anyTable(kind: SheetKind) {
  const known = columnsOf(kind).filter(
    (column) => ![...WORKED_IN, firstColumnOf(kind)].includes(column),
  )
  return fc.shuffledSubarray(known).chain((columns) => {
    const empty = fc.constant<Cell>({ text: '' })
    const cells = columns.map((column) => fc.oneof(fitting(column), fitting(column), odd, empty))
    const row = fc.record({
      date: fc.oneof(day, day, day, fc.constant('soon')),
      cells: fc.tuple(...cells, odd),
    })
    return fc.record({
      kind: fc.constant(kind),
      columns: fc.constant(columns),
      rows: fc.array(row, { minLength: 1, maxLength: 4 }),
    })
  })
}

async function previewAnswered(file: string | Uint8Array, answers: Answers): Promise<Preview> {
  const preview = await previewFile(null, file, { answers })
  const open = preview.guesses.find(hasNoValue)
  return open
    ? previewAnswered(file, { ...answers, [open.key]: open.options[0]?.value ?? '' })
    : preview
}

/** All the fields of the records that are, or belong to, the hive, apiary or lot of this name. */
function fieldsAt(name: string, journal: WholeJournal): [string, unknown][] {
  const places = placesIn(journal)
  const records = Object.values(journal)
    .flat()
    .filter(({ id }) => Object.values(places.get(id) ?? {}).includes(name))
  const lots = journal.honeyLot.filter(({ lotNumber }) => lotNumber === name)
  return [...records, ...lots].flatMap((record) => Object.entries(record))
}

function hasReached(
  { text, value }: Cell,
  column: Column | undefined,
  fields: [string, unknown][],
) {
  const header = column ? sheetPhrases.en(`column.${column}`) : 'Weather'
  const line = column === 'note' ? text : `${header}: ${text}`
  return fields.some(([name, held]) => {
    if (/^(notes?|text)$/.test(name)) return String(held).split('\n').includes(line)
    if (!column || held === null || name !== (FIELD_OF[column] ?? column)) return false
    const stored = isDate(column) ? dayOf(String(held)) : String(held) || 'none'
    // Under a date, it is a day and a month.
    if (isDate(column) && text === '3-4') return /-(03-04|04-03)$/.test(stored)
    return value instanceof RegExp ? value.test(stored) : stored === String(value)
  })
}

it('brings every filled cell to its field, to a note under its header, or to a listed problem', async () => {
  const tables = fc.constantFrom(...SHEET_KINDS).chain(anyTable)
  const property = fc.asyncProperty(
    tables,
    fc.boolean(),
    async ({ kind, columns, rows }, asWorkbook) => {
      const titles = columns.map((column) => sheetPhrases.en(`column.${column}`))
      const grid = [
        [sheetPhrases.en(`column.${firstColumnOf(kind)}`), 'When', ...titles, 'Weather'],
        ...rows.map(({ date, cells }, index) => [
          `H${index}`,
          date,
          ...cells.map(({ text }) => text),
        ]),
      ]
      const csv = grid
        .map((cells) => cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join())
        .join('\n')

      const preview = await previewAnswered(asWorkbook ? workbookOf({ Bees: grid }) : csv, { kind })

      // An archive is refused unless every record is valid and has its parent.
      const records = parseJournalJson(
        JSON.parse(
          [...journalJson(preview.plan.records, { exportedAt: '' })]
            .map(([, text]) => text)
            .join(''),
        ),
      )
      rows.forEach(({ date, cells }, index) => {
        const isListed = preview.problems.some(
          ({ line, outcome }) => line === index + 2 && outcome === 'leftOut',
        )
        if (isListed) return expect(date).toBe('soon')
        const fields = fieldsAt(`H${index}`, records)
        expect(
          cells.filter((cell, at) => cell.text && !hasReached(cell, columns[at], fields)),
        ).toEqual([])
      })
    },
  )
  await fc.assert(property, { seed: 2027, numRuns: 150 })
})
