import {
  COLONY_CHANGES,
  DEATH_CAUSES,
  EVENT_KINDS,
  HIVE_ORIGINS,
  HIVE_STATUSES,
} from '@broodbook/domain/records'
import { VOLUME_UNITS } from '@broodbook/domain/units'
import { sql } from 'drizzle-orm'
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { indexOfFilled, indexOfPhotos, madeBy, photos, version } from './columns'

// A query has to spell these expressions exactly so, or SQLite does not use their indexes.
// They have no commas, at which drizzle-kit would split them.

const lastDay = sql`case when last_day_on is null then at else last_day_on end`
const wait = sql`case when withdrawal_days is null then 0 else withdrawal_days end`
const endByDays = sql`julianday(${lastDay}) + ${wait} + 1`
const endByDate = sql`julianday(withdrawal_ends_on)`

/** As a Julian day. It errs by a day, for time zones. */
export const latestEndOfWithdrawal = sql`case when ${endByDate} > ${endByDays} then ${endByDate} else ${endByDays} end`

export const productOrFeed = sql`lower(case kind when 'treatment' then product else feed_type end)`

export const events = sqliteTable(
  'events',
  {
    ...version,
    ...madeBy,
    hiveId: text('hive_id').notNull(),
    at: text('at').notNull(),
    kind: text('kind', { enum: EVENT_KINDS }).notNull(),
    note: text('note').notNull(),
    ...photos,
    product: text('product'),
    dose: text('dose'),
    method: text('method'),
    lastDayOn: text('last_day_on'),
    keepsLength: integer('keeps_length', { mode: 'boolean' }),
    takeOutTaskId: text('take_out_task_id'),
    withdrawalDays: integer('withdrawal_days'),
    withdrawalEndsOn: text('withdrawal_ends_on'),
    quantity: text('quantity'),
    supplierName: text('supplier_name'),
    supplierAddress: text('supplier_address'),
    vet: text('vet'),
    batchNumber: text('batch_number'),
    purchasedOn: text('purchased_on'),
    courseId: text('course_id'),
    pass: integer('pass'),
    passes: integer('passes'),
    passEveryDays: integer('pass_every_days'),
    feedType: text('feed_type'),
    amountKg: real('amount_kg'),
    volume: real('volume'),
    volumeUnit: text('volume_unit', { enum: VOLUME_UNITS }),
    honeyKg: real('honey_kg'),
    frames: integer('frames'),
    isEstimate: integer('is_estimate', { mode: 'boolean' }),
    lotId: text('lot_id'),
    change: text('change', { enum: COLONY_CHANGES }),
    otherHiveId: text('other_hive_id'),
    otherHiveName: text('other_hive_name'),
    direction: text('direction', { enum: ['to', 'from'] }),
    fromApiaryId: text('from_apiary_id'),
    fromApiaryName: text('from_apiary_name'),
    toApiaryId: text('to_apiary_id'),
    toApiaryName: text('to_apiary_name'),
    formerName: text('former_name'),
    formerStatus: text('former_status', { enum: HIVE_STATUSES }),
    deathCause: text('death_cause', { enum: DEATH_CAUSES }),
    origin: text('origin', { enum: HIVE_ORIGINS }),
  },
  (table) => [
    indexOfFilled('events_of_act', table.actId),
    indexOfFilled('events_of_import', table.importId),
    indexOfFilled('treatments_of_task', table.takeOutTaskId),
    indexOfFilled('treatments_of_course', table.courseId),
    index('harvests_of_lot')
      .on(table.lotId, table.kind)
      .where(sql`lot_id is not null`),
    index('events_of_hive').on(table.hiveId, table.at, table.id),
    index('events_of_hive_by_kind').on(table.hiveId, table.kind, table.at, table.id),
    indexOfPhotos('events_with_photos', table),
    index('restocks_of_hive')
      .on(table.hiveId, table.kind, table.change, table.at)
      .where(sql`change = 'restocked'`),
    index('treatments_by_end')
      .on(table.kind, latestEndOfWithdrawal, table.hiveId, table.courseId)
      .where(sql`kind = 'treatment'`),
    index('uses_of_product')
      .on(productOrFeed, table.kind, table.at)
      .where(sql`${productOrFeed} is not null`),
    index('events_of_kind').on(table.kind, table.at),
  ],
)
