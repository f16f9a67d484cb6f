import { newDisorder, type Chronicle } from '@broodbook/domain/acts'
import { and, eq, inArray } from 'drizzle-orm'
import { events, InvalidFields, queens, type Db } from '@/core/journal'

export async function readChronicle(db: Db, hiveIds: string[]): Promise<Chronicle> {
  return {
    queens: await db.select().from(queens).where(inArray(queens.hiveId, hiveIds)),
    changes: await db
      .select()
      .from(events)
      .where(and(inArray(events.hiveId, hiveIds), eq(events.kind, 'colonyChange')))
      .orderBy(events.at, events.id),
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
