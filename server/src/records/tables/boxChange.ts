import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { belongsTo, instant, madeBy, recordColumns, recordKeys } from '../columns'
import { hive } from './hive'

export const boxChange = pgTable(
  'box_changes',
  {
    ...recordColumns,
    ...madeBy,
    hiveId: uuid('hive_id').notNull(),
    at: instant('at').notNull(),
    supersAdded: integer('supers_added'),
    broodBoxes: integer('brood_boxes'),
    supers: integer('supers'),
    note: text('note').notNull(),
  },
  (table) => [...recordKeys(table), ...belongsTo(hive, table.ownerId, table.hiveId)],
)
