import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { historyOfFilled, indexOfFilled, madeBy, version } from './columns'

export const boxChanges = sqliteTable(
  'box_changes',
  {
    ...version,
    ...madeBy,
    hiveId: text('hive_id').notNull(),
    at: text('at').notNull(),
    supersAdded: integer('supers_added'),
    broodBoxes: integer('brood_boxes'),
    supers: integer('supers'),
    note: text('note').notNull(),
  },
  (table) => [
    indexOfFilled('box_changes_of_act', table.actId),
    indexOfFilled('box_changes_of_import', table.importId),
    index('box_changes_of_hive').on(table.hiveId, table.at, table.id),
    historyOfFilled('counted_brood_boxes_of_hive', table, table.broodBoxes),
    historyOfFilled('counted_supers_of_hive', table, table.supers),
  ],
)
