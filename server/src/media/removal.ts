import { and, eq, inArray, isNotNull, isNull, lt, notExists, or, sql, type SQL } from 'drizzle-orm'
import { chunk, groupBy } from 'es-toolkit'
import { lockAccount } from '../accounts/accounts'
import type { Sql } from '../database/database'
import type { Services } from '../services'
import { leftoversOfDeleted, removeLeftover } from './leftovers'
import { REMOVALS_AT_ONCE } from './photoStore'
import { photos, photoUses } from './tables'

type Stores = Pick<Services, 'database' | 'photoStore'>

/** A removal that began five minutes ago has ended, since calls to the store time out sooner. */
export const NOT_BEING_REMOVED = or(
  isNull(photos.removingSince),
  lt(photos.removingSince, sql`now() - interval '5 minutes'`),
)

function isUnused({ orm }: Sql): SQL {
  const itsUses = and(eq(photoUses.ownerId, photos.ownerId), eq(photoUses.key, photos.key))
  return notExists(orm.select().from(photoUses).where(itsUses))
}

function among(ownerId: string, keys: string[]): SQL | undefined {
  return and(eq(photos.ownerId, ownerId), inArray(photos.key, keys))
}

/** Removes those of the photos that no record refers to. What fails is left to the sweep. */
export async function removeUnused(stores: Stores, ownerId: string, keys: string[]): Promise<void> {
  const { database, photoStore } = stores
  for (const some of chunk(keys, REMOVALS_AT_ONCE)) {
    const unused = await database.transactionFor(ownerId, (transaction) =>
      beginRemoval(transaction, ownerId, some),
    )
    await Promise.all(unused.map((key) => photoStore.remove(ownerId, key)))
    await database.orm
      .delete(photos)
      .where(and(among(ownerId, unused), isNotNull(photos.removingSince)))
  }
}

async function beginRemoval(transaction: Sql, ownerId: string, keys: string[]): Promise<string[]> {
  // Waits for a sync under way, which may be taking one of the photos up again.
  await lockAccount(transaction, ownerId)
  const unused = await transaction.orm
    .update(photos)
    .set({ removingSince: sql`now()` })
    .where(and(among(ownerId, keys), isUnused(transaction), NOT_BEING_REMOVED))
    .returning({ key: photos.key })
  return unused.map(({ key }) => key)
}

/** Finishes failed removals, and removes what no record refers to 30 days after its upload. */
export async function sweepPhotos(stores: Stores): Promise<void> {
  const { database } = stores
  for (const leftover of await leftoversOfDeleted(database)) {
    await removeLeftover(stores, leftover)
  }

  const isOld = lt(photos.uploadedAt, sql`now() - interval '30 days'`)
  const due = await database.orm
    .select({ ownerId: photos.ownerId, key: photos.key })
    .from(photos)
    .where(and(or(isOld, isNotNull(photos.removingSince)), isUnused(database)))

  for (const [ownerId, own] of Object.entries(groupBy(due, (photo) => photo.ownerId))) {
    const keys = own.map(({ key }) => key)
    await removeUnused(stores, ownerId, keys)
  }
}
