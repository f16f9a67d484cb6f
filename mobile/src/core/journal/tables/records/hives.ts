import { FLAGS, HIVE_ORIGINS, HIVE_STATUSES, HIVE_TYPES } from '@broodbook/domain/records'
import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { madeBy, version } from './columns'

export const hives = sqliteTable(
  'hives',
  {
    ...version,
    ...madeBy,
    apiaryId: text('apiary_id').notNull(),
    name: text('name').notNull(),
    type: text('type', { enum: HIVE_TYPES }).notNull(),
    origin: text('origin', { enum: HIVE_ORIGINS }).notNull(),
    establishedOn: text('established_on').notNull(),
    status: text('status', { enum: HIVE_STATUSES }).notNull(),
    flag: text('flag', { enum: FLAGS }).notNull(),
    flagNote: text('flag_note').notNull(),
    flagActId: text('flag_act_id'),
    formerFlag: text('former_flag', { enum: FLAGS }),
    formerFlagNote: text('former_flag_note'),
    emptyKg: real('empty_kg'),
    emptyKgActId: text('empty_kg_act_id'),
    frameKg: real('frame_kg'),
    winterTargetKg: real('winter_target_kg'),
  },
  (table) => [index('hives_of_apiary').on(table.apiaryId)],
)
