import { CALIBRATIONS, DEVICE_KINDS } from '@broodbook/domain/devices'
import { sql } from 'drizzle-orm'
import { index, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'

// These are copies of what the server has, and never pass through the outbox.

export const devices = sqliteTable('devices', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  kind: text('kind', { enum: DEVICE_KINDS }).notNull(),
  hiveId: text('hive_id'),
  calibration: text('calibration', { enum: CALIBRATIONS }).notNull(),
  calibratedAt: text('calibrated_at'),
  intervalMinutes: real('interval_minutes'),
  lastReadingAt: text('last_reading_at'),
})

export const assignments = sqliteTable(
  'device_assignments',
  {
    deviceId: text('device_id').notNull(),
    hiveId: text('hive_id').notNull(),
    from: text('from_at'),
    until: text('until_at'),
  },
  (table) => [index('assignments_of_hive').on(table.hiveId)],
)

export const readings = sqliteTable(
  'readings',
  {
    deviceId: text('device_id').notNull(),
    at: text('at').notNull(),
    minutes: real('minutes').notNull(),
    weightKg: real('weight_kg'),
    tempC: real('temp_c'),
    humidityPct: real('humidity_pct'),
  },
  (table) => [
    primaryKey({ columns: [table.deviceId, table.at] }),
    index('temperatures_of_device')
      .on(table.deviceId, table.at)
      .where(sql`temp_c is not null`),
  ],
)

export const polls = sqliteTable('device_polls', {
  deviceId: text('device_id').primaryKey(),
  polledAt: text('polled_at').notNull(),
  /** When a poll last asked for the whole history. */
  historyAt: text('history_at').notNull(),
})

/** Worked out from the readings as they arrive, so that a list of hives need not search them. */
export const weightDrops = sqliteTable(
  'weight_drops',
  {
    deviceId: text('device_id').notNull(),
    at: text('at').notNull(),
    kg: real('kg').notNull(),
  },
  (table) => [primaryKey({ columns: [table.deviceId, table.at] })],
)
