import { timeOfImport } from '@broodbook/domain/importing'
import { RECORD_TYPES } from '@broodbook/domain/records'
import { and, count, isNotNull, like, sql } from 'drizzle-orm'
import { orderBy } from 'es-toolkit/array/orderBy'
import { hasItsParent } from '@/core/data'
import { columnsOf, recordTables, type Db } from '@/core/journal'
import { readReceipts } from './receipts'

/** An id of version 8, which the hives and apiaries that were made only to hold rows lack. */
const FROM_FILE = '________-____-8%'

export interface EarlierImport {
  importId: string
  at: string
  name?: string
  /** How many of the journal's records it made or filled. */
  records: number
}

/** The imports of which something is left, on whichever phone they were made, newest first. */
export async function readImports(db: Db): Promise<EarlierImport[]> {
  const receipts = await readReceipts(db)
  const sizes = new Map(receipts.map(({ importId, filled }) => [importId, filled]))
  for (const type of RECORD_TYPES) {
    const { importId } = columnsOf(type)
    if (!importId) continue
    const groups = await db
      .select({ id: sql<string>`${importId}`, size: count() })
      .from(recordTables[type])
      .where(
        and(isNotNull(importId), like(recordTables[type].id, FROM_FILE), ...hasItsParent(type)),
      )
      .groupBy(importId)
    for (const { id, size } of groups) sizes.set(id, (sizes.get(id) ?? 0) + size)
  }

  const all = [...sizes].map(([importId, records]) => {
    const name = receipts.find((receipt) => receipt.importId === importId)?.name
    return { importId, at: timeOfImport(importId), name, records }
  })
  return orderBy(
    all.filter(({ records }) => records > 0),
    ['at'],
    ['desc'],
  )
}
