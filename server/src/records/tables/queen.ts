import { boolean, date, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { belongsTo, madeBy, recordColumns, recordKeys } from '../columns'
import { hive } from './hive'

export const queen = pgTable(
  'queens',
  {
    ...recordColumns,
    ...madeBy,
    hiveId: uuid('hive_id').notNull(),
    year: integer('year').notNull(),
    origin: text('origin').notNull(),
    markColor: text('mark_color').notNull(),
    markNumber: text('mark_number'),
    breeder: text('breeder'),
    breedingLine: text('breeding_line'),
    motherName: text('mother_name'),
    motherId: uuid('mother_id'),
    clipped: boolean('clipped'),
    startedOn: date('started_on').notNull(),
    endedOn: date('ended_on'),
    endReason: text('end_reason'),
    movedToHiveId: uuid('moved_to_hive_id'),
    endActId: uuid('end_act_id'),
    restockActId: uuid('restock_act_id'),
    photoKeys: jsonb('photo_keys').notNull(),
    removedPhotoKeys: jsonb('removed_photo_keys').notNull(),
  },
  (table) => [...recordKeys(table), ...belongsTo(hive, table.ownerId, table.hiveId)],
)
