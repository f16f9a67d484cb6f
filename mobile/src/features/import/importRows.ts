import {
  EVENT_KIND_OF,
  planImport,
  type Held,
  type ImportOptions,
  type ImportPlan,
  type NumberedRow,
  type SheetKind,
} from '@broodbook/domain/spreadsheet'
import { eq } from 'drizzle-orm'
import { readYards } from '@/core/data'
import { events, inspections, type Db, type Journal } from '@/core/journal'
import { addRecords, type ReportProgress } from './addRecords'

export interface RowsToImport extends Omit<ImportOptions, 'now'> {
  kind: SheetKind
  rows: NumberedRow[]
}

async function recordsOfKind(db: Db, kind: SheetKind): Promise<Held['records']> {
  if (kind === 'hives') return []
  if (kind === 'inspections') return db.select().from(inspections)
  return db.select().from(events).where(eq(events.kind, EVENT_KIND_OF[kind]))
}

export async function previewRows(
  db: Db,
  { kind, rows, ...options }: RowsToImport,
): Promise<ImportPlan> {
  const held = { ...(await readYards(db)), records: await recordsOfKind(db, kind) }
  return planImport(kind, rows, held, { ...options, now: new Date().toISOString() })
}

/** Adds all the new rows or none, and returns how many. */
export function importRows(
  journal: Journal,
  rows: RowsToImport,
  onProgress?: ReportProgress,
): Promise<number> {
  return journal.write(async (writer) => {
    // Planned afresh, since a sync may have brought some of the rows since the preview.
    const plan = await previewRows(writer.db, rows)
    await addRecords(writer, plan.records, onProgress)
    return plan.rows.length
  })
}
