import { and, eq, isNull, ne, sql } from 'drizzle-orm'
import { lockAccount } from '../accounts/accounts'
import { accounts } from '../accounts/tables'
import type { Sql } from '../database/database'
import { ApiError, busy, unauthorized } from '../http/ApiError'
import type { Services } from '../services'
import { forgetLeftover, noteLeftover, removeLeftover } from './leftovers'
import { NOT_BEING_REMOVED } from './removal'
import { photos } from './tables'

type Stores = Pick<Services, 'database' | 'photoStore' | 'quota'>

/**
 * Stores a photo with no lock held meanwhile. Its row comes first, so that the sweep finds a file
 * that a crash left. The row is checked again afterwards, in case a removal came in between.
 */
export async function keepPhoto(
  stores: Stores,
  ownerId: string,
  key: string,
  jpeg: Buffer,
): Promise<void> {
  const { database, photoStore, quota } = stores
  const leftover = await database.transactionFor(ownerId, async (transaction) => {
    await lockAccount(transaction, ownerId)
    const others = and(eq(photos.ownerId, ownerId), ne(photos.key, key))
    if ((await transaction.orm.$count(photos, others)) >= quota.photos) {
      throw new ApiError(413, 'over_quota', `An account keeps at most ${quota.photos} photos.`)
    }
    await addRow(transaction, ownerId, key)
    // Deleting the account takes the row, but not this.
    return noteLeftover(transaction, ownerId)
  })
  try {
    await photoStore.put(ownerId, key, jpeg)
  } finally {
    await checkStillKept(stores, ownerId, key).finally(() => forgetLeftover(database, leftover))
  }
}

async function addRow({ orm }: Sql, ownerId: string, key: string): Promise<void> {
  const added = await orm
    .insert(photos)
    .values({ ownerId, key })
    .onConflictDoUpdate({
      target: [photos.ownerId, photos.key],
      set: { uploadedAt: sql`now()`, removingSince: null },
      setWhere: NOT_BEING_REMOVED,
    })
    .returning({ key: photos.key })
  // The removal under way would take the new file too, so the phone must try again later.
  if (added.length === 0) throw busy()
}

async function checkStillKept(stores: Stores, ownerId: string, key: string): Promise<void> {
  const { orm } = stores.database
  const kept = and(eq(photos.ownerId, ownerId), eq(photos.key, key), isNull(photos.removingSince))
  if ((await orm.$count(photos, kept)) > 0) return
  if ((await orm.$count(accounts, eq(accounts.id, ownerId))) > 0) throw busy()

  await removeLeftover(stores, await noteLeftover(stores.database, ownerId))
  throw unauthorized()
}
