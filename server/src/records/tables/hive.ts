import { date, doublePrecision, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { belongsTo, madeBy, recordColumns, recordKeys } from '../columns'
import { apiary } from './apiary'

export const hive = pgTable(
  'hives',
  {
    ...recordColumns,
    ...madeBy,
    apiaryId: uuid('apiary_id').notNull(),
    name: text('name').notNull(),
    type: text('type').notNull(),
    origin: text('origin').notNull(),
    establishedOn: date('established_on').notNull(),
    status: text('status').notNull(),
    flag: text('flag').notNull(),
    flagNote: text('flag_note').notNull(),
    flagActId: uuid('flag_act_id'),
    formerFlag: text('former_flag'),
    formerFlagNote: text('former_flag_note'),
    emptyKg: doublePrecision('empty_kg'),
    emptyKgActId: uuid('empty_kg_act_id'),
    frameKg: doublePrecision('frame_kg'),
    winterTargetKg: doublePrecision('winter_target_kg'),
  },
  (table) => [...recordKeys(table), ...belongsTo(apiary, table.ownerId, table.apiaryId)],
)
