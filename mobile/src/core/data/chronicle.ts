import { newDisorder, type Chronicle } from '@broodbook/domain/acts'
import { and, eq, inArray } from 'drizzle-orm'
import { sortBy } from 'es-toolkit/array/sortBy'
import { events, InvalidFields, queens, readRows, type Db } from '@/core/journal'

export async function readChronicle(db: Db, hiveIds: string[]): Promise<Chronicle> {
  const areChanges = and(inArray(events.hiveId, hiveIds), eq(events.kind, 'colonyChange'))
  return {
    queens: await readRows(db, queens, inArray(queens.hiveId, hiveIds)),
    // Asked for this order, SQLite would go through the changes of every hive.
    changes: sortBy(await readRows(db, events, areChanges), ['at', 'id']),
  }
}

/** Runs writes, and refuses them beside the form's `dateField` if they make a history impossible. */
export async function keepingOrder<T>(
  db: Db,
  hiveIds: string[],
  dateField: string,
  work: () => Promise<T>,
): Promise<T> {
  const before = await readChronicle(db, hiveIds)
  const result = await work()
  const disorder = newDisorder(before, await readChronicle(db, hiveIds))
  if (disorder) throw new InvalidFields({ [dateField]: disorder })
  return result
}
