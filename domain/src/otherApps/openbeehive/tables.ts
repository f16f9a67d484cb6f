import { UnreadableArchive } from '@broodbook/domain/archive'
import { storable } from '@broodbook/domain/spreadsheet'
import { mapValues } from 'es-toolkit/object/mapValues'
import { omit } from 'es-toolkit/object/omit'
import Papa from 'papaparse'
import { z } from 'zod'

/** Its JSON export has the same tables as its CSV files, so every value is read as a cell's text. */
function asCell(value: unknown): string {
  if (typeof value === 'boolean') return String(Number(value))
  return value && typeof value === 'object' ? JSON.stringify(value) : String(value ?? '')
}

export type Row = Partial<Record<string, string>> & { id: string }

const rows = z
  .array(
    z
      .looseObject({ id: z.string() })
      .transform((row): Row => ({ ...mapValues(row, asCell), id: row.id })),
  )
  .nullish()
  .transform((all) => all ?? [])

const tables = z.object({
  apiary: rows,
  hive: rows,
  queen: rows,
  placement: rows,
  inspection: rows,
  harvest: rows,
  treatment: rows,
  task: rows,
  event: rows,
  photo: rows,
})

export type Tables = z.output<typeof tables>

export const OPENBEEHIVE_TABLES = Object.keys(tables.shape)

export function tablesOfJson(json: unknown): Tables {
  return z.object({ data: tables }).parse(json).data
}

/** Takes the text of each table's CSV file. */
export function tablesOfCsv(files: Record<string, string>): Tables {
  return tables.parse(
    mapValues(files, (csv) => {
      const { data, errors, meta } = Papa.parse(csv, {
        header: true,
        delimiter: ',',
        skipEmptyLines: true,
        transform: storable,
      })
      if (meta.fields?.[0] !== 'id') throw new UnreadableArchive('foreign')
      if (errors.length > 0) throw new UnreadableArchive('damaged')
      return data
    }),
  )
}

/** Links, and times of typing. */
const NOT_RECORDS = [
  'id',
  'apiary_id',
  'hive_id',
  'queen_id',
  'organization_id',
  'scope_id',
  'author_id',
  'assigned_to',
  'source',
  'created_at',
  'updated_at',
  'amended_at',
]

export function recorded(rest: Partial<Row>): Partial<Row> {
  return omit(rest, NOT_RECORDS)
}

/** What is no number is given back as it stands, and so goes into the note. */
export function numberIn(cell = ''): number | string | undefined {
  if (cell === '') return undefined
  return Number.isFinite(Number(cell)) ? Number(cell) : cell
}
