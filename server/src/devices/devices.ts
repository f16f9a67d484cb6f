import { reassign, type Device } from '@broodbook/domain/devices'
import type { Sql } from '../database/database'
import { notFound } from '../http/ApiError'
import { lockLink } from './links'
import type { FoundDevice } from './provider'

type Row = Omit<Device, 'lastReadingAt'> & { lastReadingAt: Date | null }

export async function listDevices(sql: Sql, ownerId: string, onlyId?: string): Promise<Device[]> {
  const rows = await sql.query<Row>(
    `select d.id, external_id as "externalId", d.name, kind, calibration, assignments,
       last_reading_at as "lastReadingAt", hives.id as "hiveId"
     from devices d left join hives on hives.owner_id = d.owner_id
       and hives.id = (assignments -> -1 ->> 'hiveId')::uuid and assignments -> -1 ->> 'until' is null
     where d.owner_id = $1 and ($2::uuid is null or d.id = $2) order by d.name, external_id`,
    [ownerId, onlyId],
  )
  return rows.map((row) => ({ ...row, lastReadingAt: row.lastReadingAt?.toISOString() ?? null }))
}

export async function findDevice(sql: Sql, ownerId: string, id: string): Promise<Device> {
  const [device] = await listDevices(sql, ownerId, id)
  if (!device) throw notFound()
  return device
}

/** A device that the provider no longer lists stays if it was ever on a hive, for its readings. */
export async function saveDevices(sql: Sql, ownerId: string, found: FoundDevice[]): Promise<void> {
  await sql.query(
    `delete from devices where owner_id = $1 and assignments = '[]' and external_id <> all($2)`,
    [ownerId, found.map(({ externalId }) => externalId)],
  )
  await sql.query(
    `insert into devices (owner_id, external_id, name, kind, calibration, last_reading_at)
     select distinct on ("externalId") $1::uuid, * from json_to_recordset($2)
       as ("externalId" text, name text, kind text, calibration text, "lastReadingAt" timestamptz)
     on conflict (owner_id, external_id) do update set
       name = excluded.name,
       kind = case devices.kind when 'scale' then 'scale' else excluded.kind end,
       calibration = excluded.calibration,
       last_reading_at = greatest(devices.last_reading_at, excluded.last_reading_at)`,
    [ownerId, JSON.stringify(found)],
  )
}

export async function assignDevice(
  sql: Sql,
  ownerId: string,
  id: string,
  hiveId: string | null,
): Promise<Device> {
  await lockLink(sql, ownerId)
  const device = await findDevice(sql, ownerId, id)
  const hives = await sql.query('select from hives where owner_id = $1 and id = $2', [
    ownerId,
    hiveId,
  ])
  if (hiveId !== null && hives.length === 0) throw notFound()

  const assignments = reassign(device.assignments, hiveId, new Date().toISOString())
  await sql.query('update devices set assignments = $3 where owner_id = $1 and id = $2', [
    ownerId,
    id,
    JSON.stringify(assignments),
  ])
  return { ...device, hiveId, assignments }
}
