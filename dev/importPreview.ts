import { readFileSync } from 'node:fs'
import { basename, parse, resolve } from 'node:path'
import { parseArgs } from 'node:util'
import { DEFAULT_PREFERENCES } from '@broodbook/domain/accounts'
import { journalJson, journalOf } from '@broodbook/domain/archive'
import {
  askingInto,
  describeOrigin,
  describeProblem,
  describeRefusal,
  hasNoValue,
  importPhrases,
  type Guess,
  type Problem,
} from '@broodbook/domain/importing'
import { dotted } from '@broodbook/domain/language'
import { readSheets } from '@broodbook/domain/sheetImport'
import { findTables, readCsv, UnreadableSheet, type Table } from '@broodbook/domain/spreadsheet'
import type { PickedFile } from '@/core/services'
import { importWithPhotos } from '@/features/import/importWithPhotos'
import { openFile } from '@/features/import/openFile'
import { accountWith } from './archives/account'
import { pickedFile } from './archives/pickedFile'
import { previewSource } from './testing/imports'

function lineOf(problem: Problem): string {
  return `${describeOrigin(problem, 'en')}: ${describeProblem(problem, 'en')}`
}

/** Throws the questions that have no preselected answer, and prints the doubtful answers. */
function takePreselected(guesses: Guess[]): void {
  const questions = guesses.filter(hasNoValue).map(({ sheet, question, options }) => {
    return `${dotted(sheet, question)} ${options.map(({ label }) => label).join(' or ')}?`
  })
  if (questions.length > 0) throw new Error(questions.join('\n'))

  for (const { sheet, question, options, value } of guesses.filter(({ doubtful }) => doubtful)) {
    const answer = options.find((option) => option.value === value)?.label ?? value
    console.error(`To confirm: ${dotted(sheet, question)} → ${answer}`)
  }
}

/** The `records` of `journal.json`, once the file is imported into an empty journal. */
async function importedRecords(file: PickedFile): Promise<unknown> {
  const account = await accountWith()
  const opened = await openFile(file)
  if ('archive' in opened) await account.restore(await file.read(0, file.size))
  else {
    const preview = await previewSource(account.journal, opened.source)
    takePreselected(preview.guesses)
    for (const problem of preview.problems) console.error(lineOf(problem))
    await importWithPhotos(account, { ...preview, ...opened, shrinkPhoto: async (photo) => photo })
  }
  const pieces = journalJson(await account.records(), { exportedAt: '', maxBytes: Infinity })
  return JSON.parse([...pieces].map(([, text]) => text).join('')).records
}

/** The values that the app reads from a table of inspections. Throws what it cannot read. */
function inspectionRows(table: Table): object[] {
  const guesses = new Map<string, Guess>()
  const answers = { kind: 'inspections' }
  const open = {
    table,
    answers,
    ask: askingInto(guesses, answers),
    held: journalOf(() => []),
    preferences: DEFAULT_PREFERENCES,
    now: new Date().toISOString(),
    t: importPhrases.en,
  }
  const sheets = readSheets([open], open.held)
  const problems = sheets.flatMap((sheet) => sheet.problems)
  takePreselected([...guesses.values()])
  const faults = problems.filter(({ outcome }) => outcome !== 'passedOver')
  if (faults.length > 0) throw new Error(faults.map(lineOf).join('\n'))

  const read = sheets.flatMap(({ reading }) => Object.values(reading.matching))
  table.headers.forEach((header, place) => {
    const isUnread = !read.includes(place) && table.rows.some(({ cells }) => cells[place])
    if (isUnread) console.error(`Column ${place + 1} is not read: ${header}`)
  })
  return sheets.flatMap(({ rows }) => rows).map(({ values: { time, ...values } }) => values)
}

async function main(): Promise<void> {
  const {
    positionals: [path],
    values,
  } = parseArgs({ options: { records: { type: 'boolean' } }, allowPositionals: true })
  if (!path) throw new Error('Usage: npm run -s import:preview -- FILE [--records]')
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', path))
  const result = values.records
    ? await importedRecords(pickedFile(basename(path), bytes))
    : findTables({ name: parse(path).name, cells: readCsv(bytes) }).flatMap(inspectionRows)
  console.log(JSON.stringify(result, null, 2))
}

main().catch((error: unknown) => {
  if (!(error instanceof Error)) throw error
  console.error(error instanceof UnreadableSheet ? describeRefusal(error, 'en') : error.message)
  process.exitCode = 1
})
