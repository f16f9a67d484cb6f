import { mapKeys } from 'es-toolkit/object/mapKeys'
import { describeRefusal, importPhrases, type Source, type Surroundings } from '../importing'
import {
  findTables,
  isColumnName,
  MAX_COLUMNS,
  UnreadableSheet,
  type Grid,
  type Table,
} from '../spreadsheet'
import { entriesOf } from './entries'
import { joinVisits } from './joinVisits'
import type { OpenTable } from './reading'
import { readSheets } from './readSheet'

/** A table whose guesses and answers are apart from those of the file's other tables. */
function oneOfSeveral(open: OpenTable, number: number, all: Table[]): OpenTable {
  const { table, ask, answers, t } = open
  const prefix = `${number}: `
  const sharesItsSheet = all.some((other) => other !== table && other.name === table.name)
  const sheet = sharesItsSheet
    ? t('fromLine', { name: table.name, line: table.headerLine })
    : table.name
  const own = Object.fromEntries(Object.entries(answers).filter(([key]) => key.startsWith(prefix)))
  return {
    ...open,
    sheet,
    ask: (guess) => ask({ ...guess, key: prefix + guess.key, sheet }),
    answers: mapKeys(own, (_answer, key) => String(key).slice(prefix.length)),
  }
}

function chooseTables(tables: Table[], surroundings: Surroundings): OpenTable[] {
  const t = importPhrases[surroundings.preferences.locale]
  const opened = tables.map((table) => ({ ...surroundings, table, t }))
  if (opened.length < 2) return opened

  const all = opened.map((open, number) => oneOfSeveral(open, number, tables))
  const holdsRecords = ({ headers }: Table): boolean =>
    headers.slice(0, MAX_COLUMNS).filter(isColumnName).length > 1
  const chosen = surroundings.ask({
    key: 'sheets',
    topic: 'file',
    question: t('ask.sheets'),
    input: 'several',
    options: all.map(({ sheet = '' }, number) => ({ value: String(number), label: sheet })),
    value: tables.flatMap((table, number) => (holdsRecords(table) ? number : [])).join(','),
    doubtful: true,
  })
  return all.filter((_open, number) => chosen?.split(',').includes(String(number)))
}

interface FoundTables {
  tables: Table[]
  refusals: { sheet: string; error: UnreadableSheet }[]
}

export function tablesIn(grids: Grid[]): FoundTables {
  const refusals: FoundTables['refusals'] = []
  const tables = grids.flatMap((grid) => {
    try {
      return findTables(grid)
    } catch (error) {
      if (!(error instanceof UnreadableSheet)) throw error
      if (grid.cells.length > 0) refusals.push({ sheet: grid.name, error })
      return []
    }
  })
  return { tables, refusals }
}

export function tablesSource({ tables, refusals }: FoundTables): Source {
  return (surroundings) => {
    const sheets = readSheets(chooseTables(tables, surroundings), surroundings.held)
    const unread = refusals.map(({ sheet, error }) => {
      const text = describeRefusal(error, surroundings.preferences.locale)
      const outcome = error.reason === 'noRows' ? 'passedOver' : 'leftOut'
      return { sheet, line: error.line, outcome, cause: 'refused', text } as const
    })
    return {
      entries: sheets.flatMap(({ rows, reading }) => joinVisits(entriesOf(rows, reading), reading)),
      problems: [...unread, ...sheets.flatMap(({ problems }) => problems)],
    }
  }
}

/** The source for a file's sheets. It throws if none holds a table of records. */
export function sheetSource(grids: Grid[]): Source {
  const found = tablesIn(grids)
  if (found.tables.length === 0) throw found.refusals[0]?.error ?? new UnreadableSheet('noRows')
  return tablesSource(found)
}
