import { photoKeysOf } from '@broodbook/domain/records'
import { isNotNull, sql } from 'drizzle-orm'
import { orderBy } from 'es-toolkit/array/orderBy'
import { uniq } from 'es-toolkit/array/uniq'
import { events, inspections, queens, varroaCounts, type Db } from '@/core/journal'

/** Every photo that a record refers to, those of the most recently saved records first. */
export async function readPhotoKeys(db: Db): Promise<string[]> {
  const { updatedAt, photoKey, morePhotoKeys } = varroaCounts
  const records = await Promise.all([
    db.select({ updatedAt, photoKey, morePhotoKeys }).from(varroaCounts).where(isNotNull(photoKey)),
    ...[inspections, events, queens].map((table) =>
      db
        .select({ updatedAt: table.updatedAt, photoKeys: table.photoKeys })
        .from(table)
        // A literal, which the partial indexes need.
        .where(sql`${table.photoKeys} <> '[]'`),
    ),
  ])
  return uniq(orderBy(records.flat(), ['updatedAt'], ['desc']).flatMap(photoKeysOf))
}
