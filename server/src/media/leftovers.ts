import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import type { Sql } from '../database/database'
import type { Services } from '../services'
import { leftovers } from './tables'

type Leftover = typeof leftovers.$inferSelect

/** Notes that a deleted account may have photos left, so that the sweep can find them. */
export async function noteLeftover({ orm }: Sql, formerOwnerId: string): Promise<Leftover> {
  const leftover = { id: randomUUID(), formerOwnerId }
  await orm.insert(leftovers).values(leftover)
  return leftover
}

export async function removeLeftover(
  { database, photoStore }: Pick<Services, 'database' | 'photoStore'>,
  { id, formerOwnerId }: Leftover,
): Promise<void> {
  await photoStore.removeAll(formerOwnerId)
  await database.orm.delete(leftovers).where(eq(leftovers.id, id))
}
