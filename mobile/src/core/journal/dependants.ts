import { PARENT_LINKS, type RecordRef, type RecordType } from '@broodbook/domain/records'
import { getTableColumns, inArray, sql, type Column } from 'drizzle-orm'
import type { Db } from './db'
import { recordTables } from './tables'

export type Dependant = RecordRef & { updatedAt: string }

// An apiary's delete never takes a hive with it.
const LINKS = PARENT_LINKS.filter(({ child }) => child !== 'hive')

/** The rows on this phone that a delete of these records takes with it. */
export async function dependantsOf(db: Db, type: RecordType, ids: string[]): Promise<Dependant[]> {
  if (ids.length === 0) return []
  const generations: Dependant[][] = []
  for (const { child, field } of LINKS.filter(({ parent }) => parent === type)) {
    const table = recordTables[child]
    const columns: Record<string, Column> = getTableColumns(table)
    const rows = await db
      .select({ id: table.id, updatedAt: table.updatedAt })
      .from(table)
      .where(inArray(sql`${columns[field]}`, ids))
    const childIds = rows.map(({ id }) => id)
    generations.push(
      rows.map((row) => ({ ...row, type: child })),
      await dependantsOf(db, child, childIds),
    )
  }
  return generations.flat()
}
