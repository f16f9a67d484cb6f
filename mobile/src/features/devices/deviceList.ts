import { isEmptyScale, type Assignment } from '@broodbook/domain/devices'
import { sortByName } from '@broodbook/domain/hives'
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm'
import { duringAssignment } from '@/core/data'
import { apiaries, assignments, devices, hives, readings, type Db } from '@/core/journal'

export type StoredDevice = typeof devices.$inferSelect & {
  /** What it last read under the hive that it is on now. */
  lastWeightKg: number | null
}

export interface PlacedDevice extends StoredDevice {
  /** Null also when its hive has been deleted. */
  hive: { id: string; name: string } | null
  apiary: { id: string; name: string } | null
}

const lastWeightKg = sql<number | null>`(select (select ${readings.weightKg} from ${readings}
    where ${duringAssignment(readings)} and ${readings.weightKg} is not null order by ${readings.at} desc limit 1)
  from ${assignments}
  where ${devices.kind} = 'scale' and ${assignments.deviceId} = ${devices.id}
    and ${assignments.hiveId} = ${hives.id} and ${assignments.until} is null)`

export function readsEmpty(device: StoredDevice): boolean {
  return isEmptyScale(device.lastWeightKg)
}

export async function readDevices(db: Db, which?: SQL): Promise<PlacedDevice[]> {
  const found = await db
    .select({
      ...getTableColumns(devices),
      lastWeightKg,
      hive: { id: hives.id, name: hives.name },
      apiary: { id: apiaries.id, name: apiaries.name },
    })
    .from(devices)
    .leftJoin(hives, eq(hives.id, devices.hiveId))
    .leftJoin(apiaries, eq(apiaries.id, hives.apiaryId))
    .where(which)
  return sortByName(found)
}

export async function findDevice(db: Db, id: string): Promise<PlacedDevice | null> {
  return (await readDevices(db, eq(devices.id, id)))[0] ?? null
}

export function readDevicesOn(db: Db, hiveId: string): Promise<PlacedDevice[]> {
  return readDevices(db, eq(devices.hiveId, hiveId))
}

export interface Stay extends Assignment {
  /** Null when the hive has been deleted. */
  hiveName: string | null
}

/** The hives that a device has been on, oldest first. */
export function readStays(db: Db, deviceId: string): Promise<Stay[]> {
  return db
    .select({ ...getTableColumns(assignments), hiveName: hives.name })
    .from(assignments)
    .leftJoin(hives, eq(hives.id, assignments.hiveId))
    .where(eq(assignments.deviceId, deviceId))
    .orderBy(assignments.from)
}
