import {
  COLONY_CHANGES,
  END_REASONS,
  EVENT_KINDS,
  FLAGS,
  HIVE_ORIGINS,
  HIVE_STATUSES,
  HIVE_TYPES,
  MARK_COLORS,
  QUEEN_ORIGINS,
  QUEEN_SEEN,
  REPEATS,
  SEVERITIES,
  SWARM_SIGNS,
  type Citation,
  type HealthSign,
  type MitePoint,
} from '@broodbook/domain/records'
import { sql } from 'drizzle-orm'
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'

// There are no foreign keys, because sync can bring a child before its parent.

const version = {
  id: text('id').primaryKey(),
  updatedAt: text('updated_at').notNull(),
  fieldTimes: text('field_times', { mode: 'json' }).$type<Record<string, string>>(),
}

const photos = {
  photoKeys: text('photo_keys', { mode: 'json' }).$type<string[]>().notNull(),
  removedPhotoKeys: text('removed_photo_keys', { mode: 'json' }).$type<string[]>().notNull(),
}

export const apiaries = sqliteTable('apiaries', {
  ...version,
  name: text('name').notNull(),
  lat: real('lat'),
  lon: real('lon'),
  notes: text('notes').notNull(),
  createdAt: text('created_at').notNull(),
  winterRest: integer('winter_rest', { mode: 'boolean' }),
})

export const hives = sqliteTable(
  'hives',
  {
    ...version,
    apiaryId: text('apiary_id').notNull(),
    name: text('name').notNull(),
    type: text('type', { enum: HIVE_TYPES }).notNull(),
    origin: text('origin', { enum: HIVE_ORIGINS }).notNull(),
    establishedOn: text('established_on').notNull(),
    status: text('status', { enum: HIVE_STATUSES }).notNull(),
    flag: text('flag', { enum: FLAGS }).notNull(),
    flagNote: text('flag_note').notNull(),
  },
  (table) => [index('hives_of_apiary').on(table.apiaryId)],
)

export const queens = sqliteTable(
  'queens',
  {
    ...version,
    hiveId: text('hive_id').notNull(),
    year: integer('year').notNull(),
    origin: text('origin', { enum: QUEEN_ORIGINS }).notNull(),
    markColor: text('mark_color', { enum: MARK_COLORS }).notNull(),
    markNumber: text('mark_number'),
    startedOn: text('started_on').notNull(),
    endedOn: text('ended_on'),
    endReason: text('end_reason', { enum: END_REASONS }),
    movedToHiveId: text('moved_to_hive_id'),
    ...photos,
  },
  (table) => [index('queens_of_hive').on(table.hiveId, table.endedOn)],
)

export const queenObservations = sqliteTable(
  'queen_observations',
  {
    ...version,
    queenId: text('queen_id').notNull(),
    date: text('date').notNull(),
    text: text('text').notNull(),
  },
  (table) => [index('observations_of_queen').on(table.queenId)],
)

export const inspections = sqliteTable(
  'inspections',
  {
    ...version,
    hiveId: text('hive_id').notNull(),
    at: text('at').notNull(),
    queenSeen: text('queen_seen', { enum: QUEEN_SEEN }),
    eggsSeen: integer('eggs_seen', { mode: 'boolean' }),
    broodPattern: integer('brood_pattern'),
    framesOfBees: real('frames_of_bees'),
    temperament: integer('temperament'),
    swarmSigns: text('swarm_signs', { enum: SWARM_SIGNS }),
    framesOfStores: real('frames_of_stores'),
    weightKg: real('weight_kg'),
    healthSigns: text('health_signs', { mode: 'json' }).$type<HealthSign[]>().notNull(),
    note: text('note').notNull(),
    ...photos,
  },
  (table) => [
    index('inspections_of_hive').on(table.hiveId, table.at, table.id),
    index('inspections_with_photos')
      .on(table.updatedAt)
      .where(sql`photo_keys <> '[]'`),
    index('weighings_of_hive')
      .on(table.hiveId, table.at, table.id)
      .where(sql`weight_kg is not null`),
  ],
)

export const events = sqliteTable(
  'events',
  {
    ...version,
    hiveId: text('hive_id').notNull(),
    at: text('at').notNull(),
    kind: text('kind', { enum: EVENT_KINDS }).notNull(),
    note: text('note').notNull(),
    ...photos,
    product: text('product'),
    dose: text('dose'),
    method: text('method'),
    lastDayOn: text('last_day_on'),
    withdrawalDays: integer('withdrawal_days'),
    withdrawalEndsOn: text('withdrawal_ends_on'),
    quantity: text('quantity'),
    supplierName: text('supplier_name'),
    supplierAddress: text('supplier_address'),
    vet: text('vet'),
    batchNumber: text('batch_number'),
    purchasedOn: text('purchased_on'),
    feedType: text('feed_type'),
    amountKg: real('amount_kg'),
    honeyKg: real('honey_kg'),
    frames: integer('frames'),
    change: text('change', { enum: COLONY_CHANGES }),
    otherHiveId: text('other_hive_id'),
    otherHiveName: text('other_hive_name'),
    direction: text('direction', { enum: ['to', 'from'] }),
    fromApiaryId: text('from_apiary_id'),
    fromApiaryName: text('from_apiary_name'),
    toApiaryId: text('to_apiary_id'),
    toApiaryName: text('to_apiary_name'),
  },
  (table) => [
    index('events_of_hive').on(table.hiveId, table.at, table.id),
    index('events_of_hive_by_kind').on(table.hiveId, table.kind, table.at, table.id),
    index('events_with_photos')
      .on(table.updatedAt)
      .where(sql`photo_keys <> '[]'`),
    index('events_of_kind').on(table.kind, table.at),
  ],
)

export const varroaCounts = sqliteTable(
  'varroa_counts',
  {
    ...version,
    hiveId: text('hive_id').notNull(),
    at: text('at').notNull(),
    photoKey: text('photo_key'),
    morePhotoKeys: text('more_photo_keys', { mode: 'json' }).$type<string[]>().notNull(),
    detectedCount: integer('detected_count'),
    finalCount: integer('final_count').notNull(),
    days: integer('days').notNull(),
    perDay: real('per_day').notNull(),
    severity: text('severity', { enum: SEVERITIES }).notNull(),
    points: text('points', { mode: 'json' }).$type<MitePoint[]>().notNull(),
  },
  (table) => [index('counts_of_hive').on(table.hiveId, table.at, table.id)],
)

export const tasks = sqliteTable(
  'tasks',
  {
    ...version,
    hiveId: text('hive_id'),
    apiaryId: text('apiary_id'),
    title: text('title').notNull(),
    note: text('note').notNull(),
    dueAt: text('due_at').notNull(),
    reminderOffsetMin: integer('reminder_offset_min'),
    repeat: text('repeat', { enum: REPEATS }).notNull(),
    doneAt: text('done_at'),
    firstDueAt: text('first_due_at'),
    previousTaskId: text('previous_task_id'),
  },
  (table) => [
    index('tasks_of_hive').on(table.hiveId, table.doneAt, table.dueAt),
    index('tasks_of_apiary').on(table.apiaryId, table.doneAt, table.dueAt),
    index('repeats_of_task').on(table.previousTaskId),
    index('tasks_by_state').on(table.doneAt, table.dueAt),
  ],
)

export const chatMessages = sqliteTable('chat_messages', {
  ...version,
  role: text('role', { enum: ['user', 'assistant'] }).notNull(),
  text: text('text').notNull(),
  citations: text('citations', { mode: 'json' }).$type<Citation[]>().notNull(),
  at: text('at').notNull(),
  basis: text('basis'),
})
