import { eq } from 'drizzle-orm'
import type { Sql } from '../database/database'
import { deviceLinks } from './tables'

export type Link = Omit<typeof deviceLinks.$inferSelect, 'ownerId'>

export async function findLink({ orm }: Sql, ownerId: string): Promise<Link | undefined> {
  const [link] = await orm.select().from(deviceLinks).where(eq(deviceLinks.ownerId, ownerId))
  return link
}

export async function saveLink({ orm }: Sql, ownerId: string, link: Link): Promise<void> {
  await orm
    .insert(deviceLinks)
    .values({ ...link, ownerId })
    .onConflictDoUpdate({ target: deviceLinks.ownerId, set: link })
}

/** Its devices and their readings go with it. */
export async function removeLink({ orm }: Sql, ownerId: string): Promise<void> {
  await orm.delete(deviceLinks).where(eq(deviceLinks.ownerId, ownerId))
}

/** Makes a transaction the only one to change the account's devices. False if it has no link. */
export async function lockLink({ orm }: Sql, ownerId: string): Promise<boolean> {
  const found = await orm
    .select()
    .from(deviceLinks)
    .where(eq(deviceLinks.ownerId, ownerId))
    .for('update')
  return found.length > 0
}
