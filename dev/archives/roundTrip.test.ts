import { lineageOf, type WholeJournal } from '@broodbook/domain/archive'
import { LANGUAGES } from '@broodbook/domain/language'
import { registerCsv, registerOf } from '@broodbook/domain/register'
import {
  DETAILS,
  journalSheets,
  sheetPhrases,
  SHEET_KINDS,
  type SheetKind,
} from '@broodbook/domain/spreadsheet'
import { WEIGHT_UNITS } from '@broodbook/domain/units'
import fc from 'fast-check'
import { unzipSync } from 'fflate'
import { expect, it } from 'vitest'
import { readYards } from '@/core/data'
import { runImport } from '@/features/import/runImport'
import { previewFile } from '../testing/imports'
import { accountWith, type TestAccount } from './account'
import { anyJournal } from './anyJournal'

const SEEDED = { seed: 2027, numRuns: 40 }
const PARENTS_FIRST = [
  ...new Set(['apiaries', 'hives', 'queens', 'honeyLots', ...SHEET_KINDS] as const),
]

/** An import ends the queen of a colony that is gone. */
const ENDS = ['endedOn', 'endReason']

const anyOptions = fc.record({
  locale: fc.constantFrom(...LANGUAGES),
  unitWeight: fc.constantFrom(...WEIGHT_UNITS),
})

/** With every id, in links too, replaced by what a restored record has in common with its original. */
function byLineage(journal: WholeJournal): unknown {
  return JSON.parse(JSON.stringify(journal).replace(/[\da-f]{8}-[\da-f-]{27}/g, lineageOf))
}

/** A CSV file keeps times to the second, and weights in pounds to 15 digits. */
function valuesOf(journal: WholeJournal, kind: SheetKind) {
  const round = (value: unknown) => (typeof value === 'number' ? value.toFixed(9) : value)
  return journalSheets(journal)(kind)
    .map((row) => [
      row.apiary,
      row.hive,
      new Date(String(row.at)).toLocaleString(),
      ...DETAILS[kind]
        .filter((column) => !ENDS.includes(column))
        .map((column) => round(row[column])),
    ])
    .map((values) => JSON.stringify(values))
    .sort()
}

async function importCsv(
  { journal }: TestAccount,
  csv: Uint8Array = new Uint8Array(),
  name = 'Register.csv',
) {
  const preview = await previewFile(journal, csv, { name })
  expect(preview.guesses.filter(({ doubtful }) => doubtful)).toEqual([])
  expect(preview.problems).toEqual([])
  return runImport(journal, { ...preview, name })
}

it('an archive gives any journal back in an empty account', async () => {
  const property = fc.asyncProperty(anyJournal, async (journal) => {
    const [original, empty] = [await accountWith(journal), await accountWith()]

    await empty.restore(await original.exportZip())

    expect(byLineage(await empty.records())).toEqual(byLineage(journal))
  })
  await fc.assert(property, SEEDED)
})

it('exported CSV files give their records back elsewhere, and add nothing at home', async () => {
  const property = fc.asyncProperty(anyJournal, anyOptions, async (journal, options) => {
    const [original, empty] = [await accountWith(journal), await accountWith()]
    const files = unzipSync(await original.exportZip(options))

    for (const kind of PARENTS_FIRST.filter((one) => valuesOf(journal, one).length > 0)) {
      const name = `${sheetPhrases[options.locale](`sheet.${kind}`)}.csv`
      await importCsv(empty, files[name], name)

      expect(valuesOf(await empty.records(), kind)).toEqual(valuesOf(journal, kind))
      expect(await importCsv(original, files[name], name)).toBe(0)
    }
  })
  await fc.assert(property, { ...SEEDED, numRuns: 10, endOnFailure: true })
})

it('the register’s CSV file adds nothing to its own journal', async () => {
  const property = fc.asyncProperty(anyJournal, anyOptions, async (journal, options) => {
    const treatments = journal.event.filter(({ kind }) => kind === 'treatment')
    fc.pre(treatments.length > 0)
    const account = await accountWith(journal)

    const csv = registerCsv(registerOf(treatments, await account.journal.read(readYards)), options)

    expect(await importCsv(account, Buffer.from(csv))).toBe(0)
  })
  await fc.assert(property, SEEDED)
})
