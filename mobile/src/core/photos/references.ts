import {
  fieldsOfKind,
  parentOf,
  photoKeysOf,
  RECORD_TYPES,
  type RecordRef,
  type RecordType,
} from '@broodbook/domain/records'
import { and, isNotNull, like, or, sql, type Column, type SQL } from 'drizzle-orm'
import { orderBy } from 'es-toolkit/array/orderBy'
import { uniq } from 'es-toolkit/array/uniq'
import { pick } from 'es-toolkit/object/pick'
import { columnsOf, recordTables, type Db } from '@/core/journal'

function holdsPhoto(column: Column): SQL {
  // The empty list is a literal, which the partial indexes need.
  return column.dataType === 'json' ? sql`${column} <> '[]'` : isNotNull(column)
}

async function readWithPhotos(db: Db, type: RecordType): Promise<{ updatedAt: string }[]> {
  const table = recordTables[type]
  const photos = pick(columnsOf(type), fieldsOfKind(type, 'photo'))
  if (Object.keys(photos).length === 0) return []
  return db
    .select({ ...photos, updatedAt: table.updatedAt })
    .from(table)
    .where(or(...Object.values(photos).map(holdsPhoto)))
}

/** Every photo that a record refers to, those of the most recently saved records first. */
export async function readPhotoKeys(db: Db): Promise<string[]> {
  const records = await Promise.all(RECORD_TYPES.map((type) => readWithPhotos(db, type)))
  return uniq(orderBy(records.flat(), ['updatedAt'], ['desc']).flatMap(photoKeysOf))
}

/** What the record with this photo belongs to. */
export async function findPhotoParent(db: Db, key: string): Promise<RecordRef | null> {
  for (const type of RECORD_TYPES) {
    const columns = Object.values(pick(columnsOf(type), fieldsOfKind(type, 'photo')))
    if (columns.length === 0) continue
    const holdsIt = columns.map((column) => and(holdsPhoto(column), like(column, `%${key}%`)))
    const [record] = await db
      .select()
      .from(recordTables[type])
      .where(or(...holdsIt))
      .limit(1)
    if (record) return parentOf(type, record)
  }
  return null
}
