import type { Device } from '@broodbook/domain/devices'
import {
  doublePrecision,
  foreignKey,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core'
import { accounts } from '../accounts/tables'
import { instant } from '../records/columns'

export const deviceLinks = pgTable('device_links', {
  ownerId: uuid('owner_id')
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  email: text('email').notNull(),
  sealedToken: text('sealed_token').notNull(),
})

export const devices = pgTable(
  'devices',
  {
    ownerId: uuid('owner_id')
      .notNull()
      .references(() => deviceLinks.ownerId, { onDelete: 'cascade' }),
    id: uuid('id').notNull().defaultRandom(),
    externalId: text('external_id').notNull(),
    name: text('name').notNull(),
    kind: text('kind').$type<Device['kind']>().notNull(),
    calibration: text('calibration').$type<Device['calibration']>().notNull(),
    calibratedAt: instant('calibrated_at'),
    intervalMinutes: doublePrecision('interval_minutes'),
    /** The provider's name for the thermometer that all stored temperatures come from. */
    thermometer: text('thermometer'),
    lastReadingAt: instant('last_reading_at'),
    /** These name hives with no foreign key, since a device outlives a hive that is deleted. */
    assignments: jsonb('assignments').$type<Device['assignments']>().notNull().default([]),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    // Keepers who share a hive at the provider each have its device.
    unique().on(table.ownerId, table.externalId),
  ],
)

export const readings = pgTable(
  'readings',
  {
    ownerId: uuid('owner_id').notNull(),
    deviceId: uuid('device_id').notNull(),
    at: instant('at').notNull(),
    minutes: doublePrecision('minutes').notNull(),
    weightKg: doublePrecision('weight_kg'),
    tempC: doublePrecision('temp_c'),
    humidityPct: doublePrecision('humidity_pct'),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.deviceId, table.at] }),
    foreignKey({
      columns: [table.ownerId, table.deviceId],
      foreignColumns: [devices.ownerId, devices.id],
    }).onDelete('cascade'),
  ],
)
