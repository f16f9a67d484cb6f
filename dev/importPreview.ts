import { readFileSync, statSync } from 'node:fs'
import { resolve } from 'node:path'
import {
  describeProblem,
  describeRefusal,
  readSheet,
  readTable,
  refuseIfTooLarge,
  suggestChoices,
  UnreadableSheet,
  unreadColumns,
} from '@broodbook/domain/spreadsheet'

/** The rows that the app reads from a file of inspections. Throws what it would ask or refuse. */
function previewRows(path: string): object[] {
  refuseIfTooLarge(statSync(path).size)
  const table = readTable(readFileSync(path))
  const choices = suggestChoices(table.headers, 'kg', 'inspections')
  const { rows, problems, questions, waitingFor } = readSheet(table, choices, 'en')

  const complaints = [
    ...waitingFor.map((asked) => {
      const answers = questions.find(({ text }) => text === asked)?.options
      return answers ? `${asked} ${answers.map(({ label }) => label).join(' or ')}?` : asked
    }),
    ...problems.map((problem) => `Line ${problem.line}: ${describeProblem(problem, 'en')}`),
  ]
  if (complaints.length > 0) throw new Error(complaints.join('\n'))

  for (const place of unreadColumns(table, choices)) {
    console.error(`Column ${place + 1} is not read: ${table.headers[place]}`)
  }
  return rows.map(({ line, ...row }) => row)
}

try {
  const file = process.argv[2]
  if (!file) throw new Error('Usage: npm run -s import:preview -- FILE')
  console.log(JSON.stringify(previewRows(resolve(process.env.INIT_CWD ?? '.', file)), null, 2))
} catch (error) {
  if (!(error instanceof Error)) throw error
  console.error(error instanceof UnreadableSheet ? describeRefusal(error, 'en') : error.message)
  process.exitCode = 1
}
