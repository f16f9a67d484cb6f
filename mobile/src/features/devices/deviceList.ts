import { sortByName } from '@broodbook/domain/hives'
import { eq, getTableColumns, type SQL } from 'drizzle-orm'
import { apiaries, devices, hives, type Db } from '@/core/journal'

export type StoredDevice = typeof devices.$inferSelect

export interface PlacedDevice extends StoredDevice {
  /** Null also when its hive has been deleted. */
  hive: { id: string; name: string } | null
  apiary: { id: string; name: string } | null
}

export async function readDevices(db: Db, which?: SQL): Promise<PlacedDevice[]> {
  const found = await db
    .select({
      ...getTableColumns(devices),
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
