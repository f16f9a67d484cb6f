import {
  boolean,
  date,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core'
import { belongsTo, belongsToAccount, instant, recordColumns, recordKeys } from './columns'

export const apiary = pgTable(
  'apiaries',
  {
    ...recordColumns,
    name: text('name').notNull(),
    lat: doublePrecision('lat'),
    lon: doublePrecision('lon'),
    notes: text('notes').notNull(),
    createdAt: instant('created_at').notNull(),
    winterRest: boolean('winter_rest'),
  },
  (table) => [...recordKeys(table), belongsToAccount(table)],
)

export const hive = pgTable(
  'hives',
  {
    ...recordColumns,
    apiaryId: uuid('apiary_id').notNull(),
    name: text('name').notNull(),
    type: text('type').notNull(),
    origin: text('origin').notNull(),
    establishedOn: date('established_on').notNull(),
    status: text('status').notNull(),
    flag: text('flag').notNull(),
    flagNote: text('flag_note').notNull(),
  },
  (table) => [...recordKeys(table), ...belongsTo(apiary, table.ownerId, table.apiaryId)],
)

export const queen = pgTable(
  'queens',
  {
    ...recordColumns,
    hiveId: uuid('hive_id').notNull(),
    year: integer('year').notNull(),
    origin: text('origin').notNull(),
    markColor: text('mark_color').notNull(),
    markNumber: text('mark_number'),
    startedOn: date('started_on').notNull(),
    endedOn: date('ended_on'),
    endReason: text('end_reason'),
    movedToHiveId: uuid('moved_to_hive_id'),
    photoKeys: jsonb('photo_keys').notNull(),
    removedPhotoKeys: jsonb('removed_photo_keys').notNull(),
  },
  (table) => [...recordKeys(table), ...belongsTo(hive, table.ownerId, table.hiveId)],
)

export const queenObservation = pgTable(
  'queen_observations',
  {
    ...recordColumns,
    queenId: uuid('queen_id').notNull(),
    date: date('date').notNull(),
    text: text('text').notNull(),
  },
  (table) => [...recordKeys(table), ...belongsTo(queen, table.ownerId, table.queenId)],
)

export const inspection = pgTable(
  'inspections',
  {
    ...recordColumns,
    hiveId: uuid('hive_id').notNull(),
    at: instant('at').notNull(),
    queenSeen: text('queen_seen'),
    eggsSeen: boolean('eggs_seen'),
    broodPattern: integer('brood_pattern'),
    framesOfBees: doublePrecision('frames_of_bees'),
    temperament: integer('temperament'),
    swarmSigns: text('swarm_signs'),
    framesOfStores: doublePrecision('frames_of_stores'),
    weightKg: doublePrecision('weight_kg'),
    healthSigns: jsonb('health_signs').notNull(),
    note: text('note').notNull(),
    photoKeys: jsonb('photo_keys').notNull(),
    removedPhotoKeys: jsonb('removed_photo_keys').notNull(),
  },
  (table) => [...recordKeys(table), ...belongsTo(hive, table.ownerId, table.hiveId)],
)

export const event = pgTable(
  'events',
  {
    ...recordColumns,
    hiveId: uuid('hive_id').notNull(),
    at: instant('at').notNull(),
    kind: text('kind').notNull(),
    note: text('note').notNull(),
    photoKeys: jsonb('photo_keys').notNull(),
    removedPhotoKeys: jsonb('removed_photo_keys').notNull(),
    product: text('product'),
    dose: text('dose'),
    method: text('method'),
    lastDayOn: date('last_day_on'),
    withdrawalDays: integer('withdrawal_days'),
    withdrawalEndsOn: date('withdrawal_ends_on'),
    quantity: text('quantity'),
    supplierName: text('supplier_name'),
    supplierAddress: text('supplier_address'),
    vet: text('vet'),
    batchNumber: text('batch_number'),
    purchasedOn: date('purchased_on'),
    feedType: text('feed_type'),
    amountKg: doublePrecision('amount_kg'),
    honeyKg: doublePrecision('honey_kg'),
    frames: integer('frames'),
    change: text('change'),
    otherHiveId: uuid('other_hive_id'),
    otherHiveName: text('other_hive_name'),
    direction: text('direction'),
    fromApiaryId: uuid('from_apiary_id'),
    fromApiaryName: text('from_apiary_name'),
    toApiaryId: uuid('to_apiary_id'),
    toApiaryName: text('to_apiary_name'),
  },
  (table) => [...recordKeys(table), ...belongsTo(hive, table.ownerId, table.hiveId)],
)

export const varroaCount = pgTable(
  'varroa_counts',
  {
    ...recordColumns,
    hiveId: uuid('hive_id').notNull(),
    at: instant('at').notNull(),
    photoKey: uuid('photo_key'),
    morePhotoKeys: jsonb('more_photo_keys').notNull(),
    points: jsonb('points').notNull(),
    detectedCount: integer('detected_count'),
    finalCount: integer('final_count').notNull(),
    days: integer('days').notNull(),
    perDay: doublePrecision('per_day').notNull(),
    severity: text('severity').notNull(),
  },
  (table) => [...recordKeys(table), ...belongsTo(hive, table.ownerId, table.hiveId)],
)

export const task = pgTable(
  'tasks',
  {
    ...recordColumns,
    hiveId: uuid('hive_id'),
    apiaryId: uuid('apiary_id'),
    title: text('title').notNull(),
    note: text('note').notNull(),
    dueAt: instant('due_at').notNull(),
    reminderOffsetMin: integer('reminder_offset_min'),
    repeat: text('repeat').notNull(),
    doneAt: instant('done_at'),
    firstDueAt: instant('first_due_at'),
    previousTaskId: uuid('previous_task_id'),
  },
  (table) => [
    ...recordKeys(table),
    ...belongsTo(hive, table.ownerId, table.hiveId),
    ...belongsTo(apiary, table.ownerId, table.apiaryId),
  ],
)

export const chatMessage = pgTable(
  'chat_messages',
  {
    ...recordColumns,
    role: text('role').notNull(),
    text: text('text').notNull(),
    citations: jsonb('citations').notNull(),
    at: instant('at').notNull(),
    basis: text('basis'),
  },
  (table) => [...recordKeys(table), belongsToAccount(table)],
)
