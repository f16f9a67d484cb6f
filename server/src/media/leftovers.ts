import { randomUUID } from 'node:crypto'
import { eq, notExists } from 'drizzle-orm'
import { accounts } from '../accounts/tables'
import type { Sql } from '../database/database'
import type { Services } from '../services'
import { leftovers } from './tables'

type Leftover = typeof leftovers.$inferSelect

/** Notes that photos may outlast their account, so that the sweep can find them. */
export async function noteLeftover({ orm }: Sql, formerOwnerId: string): Promise<Leftover> {
  const leftover = { id: randomUUID(), formerOwnerId }
  await orm.insert(leftovers).values(leftover)
  return leftover
}

export async function forgetLeftover({ orm }: Sql, { id }: Leftover): Promise<void> {
  await orm.delete(leftovers).where(eq(leftovers.id, id))
}

export function leftoversOfDeleted({ orm }: Sql): Promise<Leftover[]> {
  const owner = orm.select().from(accounts).where(eq(accounts.id, leftovers.formerOwnerId))
  return orm.select().from(leftovers).where(notExists(owner))
}

/** Removes all the photos of an account that is deleted. */
export async function removeLeftover(
  { database, photoStore }: Pick<Services, 'database' | 'photoStore'>,
  leftover: Leftover,
): Promise<void> {
  await photoStore.removeAll(leftover.formerOwnerId)
  await forgetLeftover(database, leftover)
}
