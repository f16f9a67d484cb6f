import type { Period, Reading } from '@broodbook/domain/devices'
import { and, between, eq, getTableColumns } from 'drizzle-orm'
import { omit } from 'es-toolkit'
import type { Sql } from '../database/database'
import type { Measured, Source } from './provider'
import { devices, readings } from './tables'

const FETCHED = `with fetched as (
  select distinct on (at) * from json_to_recordset($3)
    as (at timestamptz, minutes float8, "weightKg" float8, "tempC" float8, "humidityPct" float8))`

const SPAN = `tstzrange(at, at + minutes * interval '1 minute')`

/** No mean is longer than a day. */
const NEAR_FETCHED = `owner_id = $1 and device_id = $2
  and at > (select min(at) from fetched) - interval '24 hours'`

const REMOVE_COARSER = `${FETCHED},
  covered as materialized (select minutes as length, range_agg(${SPAN}) as spans from fetched group by 1)
  delete from readings where ${NEAR_FETCHED}
    and exists (select from covered where length < minutes and spans && ${SPAN})`

const ADD_UNLESS_FINER_IS_STORED = `${FETCHED},
  covered as materialized (
    select minutes as length, range_agg(${SPAN}) as spans from readings where ${NEAR_FETCHED} group by 1)
  insert into readings (owner_id, device_id, at, minutes, weight_kg, temp_c, humidity_pct)
  select $1, $2, * from fetched
  where not exists (select from covered where length < minutes and spans && ${SPAN})
  on conflict (owner_id, device_id, at) do update set
    weight_kg = coalesce(excluded.weight_kg, readings.weight_kg),
    temp_c = excluded.temp_c, humidity_pct = excluded.humidity_pct`

const UPDATE_DEVICE = `${FETCHED}
  update devices set
    last_reading_at = greatest(last_reading_at, (select max(at) from fetched)),
    kind = case when (select count("weightKg") from fetched) > 0 then 'scale' else kind end
  where owner_id = $1 and id = $2`

/** A provider gives one time in means of different lengths. Only the finest is kept. */
export async function saveReadings(
  sql: Sql,
  ownerId: string,
  deviceId: string,
  fetched: Measured[],
): Promise<void> {
  const values = [ownerId, deviceId, JSON.stringify(fetched)]
  await sql.query(REMOVE_COARSER, values)
  await sql.query(ADD_UNLESS_FINER_IS_STORED, values)
  await sql.query(UPDATE_DEVICE, values)
}

/** What the earlier thermometer read goes, since the provider no longer takes it for the hive's. */
export async function saveThermometer(
  { orm }: Sql,
  ownerId: string,
  device: Source & { id: string },
  thermometer: string | null,
): Promise<void> {
  if (thermometer === device.thermometer) return
  await orm
    .update(devices)
    .set({ thermometer })
    .where(and(eq(devices.ownerId, ownerId), eq(devices.id, device.id)))
  if (device.thermometer === null) return
  await orm
    .update(readings)
    .set({ tempC: null })
    .where(and(eq(readings.ownerId, ownerId), eq(readings.deviceId, device.id)))
}

export async function listReadings(
  { orm }: Sql,
  ownerId: string,
  deviceId: string,
  { from, to }: Period,
): Promise<Reading[]> {
  const rows = await orm
    .select(omit(getTableColumns(readings), ['ownerId']))
    .from(readings)
    .where(
      and(
        eq(readings.ownerId, ownerId),
        eq(readings.deviceId, deviceId),
        between(readings.at, new Date(from), new Date(to)),
      ),
    )
    .orderBy(readings.at)
  return rows.map((row) => ({ ...row, at: row.at.toISOString() }))
}
