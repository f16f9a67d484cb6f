import { sameName, sortByName } from '@broodbook/domain/hives'
import type { Apiary, Hive } from '@broodbook/domain/records'
import { eq } from 'drizzle-orm'
import { apiaries, hives, type Db } from '@/core/journal'

export async function readApiaries(db: Db): Promise<Apiary[]> {
  return sortByName(await db.select().from(apiaries))
}

export type PlacedHive = Hive & { apiaryName: string }

export async function findPlacedHive(db: Db, hiveId: string): Promise<PlacedHive | null> {
  const [row] = await db
    .select({ hive: hives, apiaryName: apiaries.name })
    .from(hives)
    .innerJoin(apiaries, eq(apiaries.id, hives.apiaryId))
    .where(eq(hives.id, hiveId))
  return row ? { ...row.hive, apiaryName: row.apiaryName } : null
}

/** Whether another hive of that apiary has the name. */
export async function isNameTaken(
  db: Db,
  hive: Pick<Hive, 'apiaryId' | 'name'> & { id?: string },
): Promise<boolean> {
  const neighbours = await db
    .select({ id: hives.id, name: hives.name })
    .from(hives)
    .where(eq(hives.apiaryId, hive.apiaryId))
  return neighbours.some((other) => other.id !== hive.id && sameName(other.name, hive.name))
}
