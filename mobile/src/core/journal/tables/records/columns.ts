import { sql, type SQL } from 'drizzle-orm'
import { index, text, type IndexBuilder, type SQLiteColumn } from 'drizzle-orm/sqlite-core'

export const version = {
  id: text('id').primaryKey(),
  updatedAt: text('updated_at').notNull(),
  fieldTimes: text('field_times', { mode: 'json' }).$type<Record<string, string>>(),
}

export const photos = {
  photoKeys: text('photo_keys', { mode: 'json' }).$type<string[]>().notNull(),
  removedPhotoKeys: text('removed_photo_keys', { mode: 'json' }).$type<string[]>().notNull(),
}

export const madeBy = { actId: text('act_id'), importId: text('import_id') }

/** Leaves out the rows in which the column is empty. */
export function indexOfFilled(name: string, column: SQLiteColumn): IndexBuilder {
  return index(name).on(column).where(isFilled(column))
}

export function indexOfPhotos(name: string, table: { updatedAt: SQLiteColumn }): IndexBuilder {
  return index(name)
    .on(table.updatedAt)
    .where(sql`photo_keys <> '[]'`)
}

/** Finds a hive's last record with this column filled, however many have left it empty since. */
export function historyOfFilled(
  name: string,
  { hiveId, at, id }: Record<'hiveId' | 'at' | 'id', SQLiteColumn>,
  column: SQLiteColumn,
): IndexBuilder {
  return index(name).on(hiveId, at, id).where(isFilled(column))
}

function isFilled(column: SQLiteColumn): SQL {
  return sql.raw(`${column.name} is not null`)
}
