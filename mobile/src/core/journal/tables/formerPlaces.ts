import { sqliteTable, text } from 'drizzle-orm/sqlite-core'

/** What another phone has deleted, so that work left over here can still say where it belonged. */
export const formerPlaces = sqliteTable('former_places', {
  id: text('id').primaryKey(),
  type: text('type', { enum: ['apiary', 'hive', 'queen'] }).notNull(),
  /** A queen goes by the name of her hive. */
  name: text('name').notNull(),
})
