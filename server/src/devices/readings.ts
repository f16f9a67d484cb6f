import type { Period, Reading } from '@broodbook/domain/devices'
import type { Sql } from '../database/database'
import type { Measured } from './provider'

const FETCHED = `with fetched as (
  select distinct on (at) * from json_to_recordset($3)
    as (at timestamptz, minutes float8, "weightKg" float8, "tempC" float8, "humidityPct" float8))`

const REMOVE_COARSER = `${FETCHED}
  delete from readings using fetched
  where owner_id = $1 and device_id = $2 and readings.minutes > fetched.minutes
    and readings.at between fetched.at - interval '24 hours' and fetched.at
    and fetched.at < readings.at + readings.minutes * interval '1 minute'`

const ADD_UNLESS_FINER_IS_STORED = `${FETCHED}
  insert into readings (owner_id, device_id, at, minutes, weight_kg, temp_c, humidity_pct)
  select $1::uuid, $2::uuid, * from fetched where not exists (
    select from readings where owner_id = $1 and device_id = $2 and minutes < fetched.minutes
      and at >= fetched.at and at < fetched.at + fetched.minutes * interval '1 minute')
  on conflict (owner_id, device_id, at) do update set
    weight_kg = excluded.weight_kg, temp_c = excluded.temp_c, humidity_pct = excluded.humidity_pct`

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

export async function listReadings(
  sql: Sql,
  ownerId: string,
  deviceId: string,
  { from, to }: Period,
): Promise<Reading[]> {
  const rows = await sql.query<Omit<Reading, 'at'> & { at: Date }>(
    `select device_id as "deviceId", at, minutes,
       weight_kg as "weightKg", temp_c as "tempC", humidity_pct as "humidityPct"
     from readings where owner_id = $1 and device_id = $2 and at between $3 and $4 order by at`,
    [ownerId, deviceId, from, to],
  )
  return rows.map((row) => ({ ...row, at: row.at.toISOString() }))
}
