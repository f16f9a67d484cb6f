import { lockAccount } from '../accounts/accounts'
import type { Services } from '../services'

type Stores = Pick<Services, 'database' | 'photoStore'>

const UNUSED = `not exists (
  select from photo_uses where photo_uses.owner_id = photos.owner_id and photo_uses.key = photos.key
)`

/** Removes those of the photos that no record refers to. */
export async function removeUnused(stores: Stores, ownerId: string, keys: string[]): Promise<void> {
  if (keys.length === 0) return
  await stores.database.transaction(async (sql) => {
    // Keeps a sync from taking a photo up again between the check and the removal.
    await lockAccount(sql, ownerId)
    const unused = await sql.query<{ key: string }>(
      `delete from photos where owner_id = $1 and key = any($2) and ${UNUSED} returning key`,
      [ownerId, keys],
    )
    for (const { key } of unused) await stores.photoStore.remove(ownerId, key)
  })
}

/** Removes the photos that no record has referred to 30 days after their upload. */
export async function sweepPhotos(stores: Stores): Promise<void> {
  const owners = await stores.database.query<{ ownerId: string; keys: string[] }>(
    `select owner_id as "ownerId", array_agg(key) as keys from photos
     where uploaded_at < now() - interval '30 days' and ${UNUSED} group by owner_id`,
  )
  for (const { ownerId, keys } of owners) await removeUnused(stores, ownerId, keys)
}
