import { eq, inArray, or } from 'drizzle-orm'
import { putRows, type Db } from './db'
import { apiaries, formerPlaces, hives, queens } from './tables'

/** An apiary, a hive or a queen: what other records belong to. */
export type NamedPlace = typeof formerPlaces.$inferSelect

/** Those among `ids`, with the queens of its hives. */
async function readPresentPlaces(db: Db, ids: string[]): Promise<NamedPlace[]> {
  const ofApiaries = await db.select().from(apiaries).where(inArray(apiaries.id, ids))
  const ofHives = await db.select().from(hives).where(inArray(hives.id, ids))
  const ofQueens = await db
    .select({ id: queens.id, name: hives.name })
    .from(queens)
    .innerJoin(hives, eq(hives.id, queens.hiveId))
    .where(or(inArray(queens.id, ids), inArray(queens.hiveId, ids)))
  return [
    ...ofApiaries.map(({ id, name }): NamedPlace => ({ type: 'apiary', id, name })),
    ...ofHives.map(({ id, name }): NamedPlace => ({ type: 'hive', id, name })),
    ...ofQueens.map(({ id, name }): NamedPlace => ({ type: 'queen', id, name })),
  ]
}

/** Call it before the rows go. */
export async function rememberPlaces(db: Db, deletedIds: string[]): Promise<void> {
  if (deletedIds.length === 0) return
  await putRows(db, formerPlaces, await readPresentPlaces(db, deletedIds))
}

/** By id, also for the places that another phone has deleted. */
export async function readPlaceNames(db: Db, ids: string[]): Promise<Map<string, string>> {
  const former = await db.select().from(formerPlaces).where(inArray(formerPlaces.id, ids))
  const places = [...former, ...(await readPresentPlaces(db, ids))]
  return new Map(places.map(({ id, name }) => [id, name]))
}
