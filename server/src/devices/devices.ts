import { reassign, type Device, type Move } from '@broodbook/domain/devices'
import { and, eq, getTableColumns, notInArray, sql } from 'drizzle-orm'
import { omit, uniqBy } from 'es-toolkit'
import type { Sql } from '../database/database'
import { notFound } from '../http/ApiError'
import { hive } from '../records/tables'
import { lockLink } from './links'
import type { FoundDevice, Source } from './provider'
import { devices } from './tables'

const LAST_ASSIGNMENT = sql`${devices.assignments} -> -1`

const IS_ITS_HIVE_NOW = and(
  eq(hive.ownerId, devices.ownerId),
  eq(hive.id, sql`(${LAST_ASSIGNMENT} ->> 'hiveId')::uuid`),
  sql`${LAST_ASSIGNMENT} ->> 'until' is null`,
)

/**
 * A scale that stays calibrated keeps its date. When one becomes calibrated, what it has read until
 * then stays uncalibrated, whatever date the provider gives.
 */
const CALIBRATED_AT = sql`case
  when excluded.calibration <> 'calibrated' then null
  when ${devices.calibration} = 'calibrated' then coalesce(${devices.calibratedAt}, excluded.calibrated_at)
  else greatest(${devices.lastReadingAt}, excluded.calibrated_at) end`

export async function listDevices(
  { orm }: Sql,
  ownerId: string,
  onlyId?: string,
): Promise<(Device & Source)[]> {
  const { id, externalId, name } = devices
  const rows = await orm
    .select({ ...omit(getTableColumns(devices), ['ownerId']), hiveId: hive.id })
    .from(devices)
    .leftJoin(hive, IS_ITS_HIVE_NOW)
    .where(and(eq(devices.ownerId, ownerId), onlyId ? eq(id, onlyId) : undefined))
    .orderBy(name, externalId)
  return rows.map((row) => ({
    ...row,
    calibratedAt: row.calibratedAt?.toISOString() ?? null,
    lastReadingAt: row.lastReadingAt?.toISOString() ?? null,
  }))
}

export async function findDevice(
  database: Sql,
  ownerId: string,
  id: string,
): Promise<Device & Source> {
  const [device] = await listDevices(database, ownerId, id)
  if (!device) throw notFound()
  return device
}

/** A device that the provider no longer lists stays if it was ever on a hive, for its readings. */
export async function saveDevices(
  { orm }: Sql,
  ownerId: string,
  found: FoundDevice[],
): Promise<void> {
  const listed = found.map(({ externalId }) => externalId)
  await orm
    .delete(devices)
    .where(
      and(
        eq(devices.ownerId, ownerId),
        eq(devices.assignments, []),
        notInArray(devices.externalId, listed),
      ),
    )
  if (found.length === 0) return

  const rows = uniqBy(found, ({ externalId }) => externalId).map((device) => ({
    ...device,
    ownerId,
    calibratedAt: device.calibratedAt ? new Date(device.calibratedAt) : null,
    lastReadingAt: device.lastReadingAt ? new Date(device.lastReadingAt) : null,
  }))
  await orm
    .insert(devices)
    .values(rows)
    .onConflictDoUpdate({
      target: [devices.ownerId, devices.externalId],
      set: {
        name: sql`excluded.name`,
        kind: sql`case ${devices.kind} when 'scale' then 'scale' else excluded.kind end`,
        calibration: sql`excluded.calibration`,
        calibratedAt: CALIBRATED_AT,
        intervalMinutes: sql`excluded.interval_minutes`,
        lastReadingAt: sql`greatest(${devices.lastReadingAt}, excluded.last_reading_at)`,
      },
    })
}

export async function assignDevice(
  transaction: Sql,
  ownerId: string,
  id: string,
  move: Move,
): Promise<Device> {
  const { orm } = transaction
  const { hiveId } = move
  await lockLink(transaction, ownerId)
  const device = await findDevice(transaction, ownerId, id)
  if (hiveId !== null) {
    const hives = await orm.$count(hive, and(eq(hive.ownerId, ownerId), eq(hive.id, hiveId)))
    if (hives === 0) throw notFound()
  }

  const assignments = reassign(device.assignments, move, new Date().toISOString())
  await orm
    .update(devices)
    .set({ assignments })
    .where(and(eq(devices.ownerId, ownerId), eq(devices.id, id)))
  return { ...device, hiveId, assignments }
}
