import { text } from 'drizzle-orm/sqlite-core'

export const version = {
  id: text('id').primaryKey(),
  updatedAt: text('updated_at').notNull(),
  fieldTimes: text('field_times', { mode: 'json' }).$type<Record<string, string>>(),
}

export const photos = {
  photoKeys: text('photo_keys', { mode: 'json' }).$type<string[]>().notNull(),
  removedPhotoKeys: text('removed_photo_keys', { mode: 'json' }).$type<string[]>().notNull(),
}
