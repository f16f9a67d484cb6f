import { parseISO } from 'date-fns/parseISO'
import { groupBy } from 'es-toolkit/array/groupBy'
import { memoize } from 'es-toolkit/function/memoize'
import { cameFromFile, lineageOf, lineageOfText } from '../archive'
import { dayOf } from '../dates'
import type { HiveEvent, Inspection } from '../records'
import type { Yards } from '../hives'
import { DETAILS, type Column, type SheetKind } from './columns'
import { hiveFinder, type Namesakes } from './findHives'
import type { NumberedRow } from './readSheet'
import { contentOf, identityOf } from './rowIdentity'

/** What the journal holds already: its yards, and its records of the file's kind. */
export interface Held extends Yards {
  records: (Inspection | HiveEvent)[]
}

export interface NewRow extends Namesakes {
  row: NumberedRow
  at: string
  lineage: string
}

/** A file may give these, or leave them to be worked out from each other. */
const WORKED_OUT: Column[] = ['lastDayOn', 'withdrawalDays', 'withdrawalEndsOn']

function identify(kind: SheetKind, rows: NumberedRow[], yards: Yards, now: string): NewRow[] {
  const findHives = hiveFinder(yards)
  // Noon stays on its day when the keeper travels or the clocks change.
  const instantOf = memoize((when: string) =>
    parseISO(when.includes('T') ? when : `${when}T12:00`).toISOString(),
  )
  const seen = new Map<string, number>()
  return rows.map((row) => {
    const at = row.at ? instantOf(row.at) : now
    const text = identityOf(kind, row)
    // Two equal rows are two records, as when a hive was fed twice in a day.
    const repeat = seen.get(text) ?? 0
    seen.set(text, repeat + 1)
    return { row, at, lineage: lineageOfText(`${repeat}\t${text}`), ...findHives(row, at) }
  })
}

/** Leaves out rows that were imported before, and rows that a record of that day says already. */
export function newRows(kind: SheetKind, rows: NumberedRow[], held: Held, now: string): NewRow[] {
  const hiveIds = new Set(held.hives.map(({ id }) => id))
  const records = held.records.filter(({ hiveId }) => hiveIds.has(hiveId))
  const ids = [...hiveIds, ...records.map(({ id }) => id)]
  const imported = new Set(ids.filter(cameFromFile).map(lineageOf))

  const all = identify(kind, rows, held, now)
  const inFile = new Set(all.map(({ lineage }) => lineage))
  const compared = DETAILS[kind].filter((column) => !WORKED_OUT.includes(column))
  const others = groupBy(
    records.filter(({ id }) => !(cameFromFile(id) && inFile.has(lineageOf(id)))),
    (record) => [record.hiveId, dayOf(record.at), contentOf(compared, record)].join('\t'),
  )
  const claimsItsTwin = ({ row, at, standing, movedAway }: NewRow): boolean =>
    [...standing, ...movedAway].some(({ id }) =>
      others[[id, dayOf(at), contentOf(compared, row)].join('\t')]?.pop(),
    )
  return all.filter((one) => !imported.has(one.lineage) && !claimsItsTwin(one))
}
