import type { Reading, Weighing } from '@broodbook/domain/devices'
import type { EventKind } from '@broodbook/domain/records'
import { and, eq, getTableColumns, gte, inArray, isNotNull, sql } from 'drizzle-orm'
import { assignments, devices, events, inspections, readings, type Db } from '@/core/journal'
import { readDevices, type StoredDevice } from './deviceList'
import { duringAssignment } from './latest'

/** A device that is or was on the hive, with what it read there, oldest first. */
export interface Source {
  device: StoredDevice
  readings: Reading[]
}

export interface Monitoring {
  since: string
  sources: Source[]
  weighings: Weighing[]
  /** Feeds and harvests. */
  events: { at: string; kind: EventKind }[]
}

export async function readMonitoring(db: Db, hiveId: string, since: string): Promise<Monitoring> {
  return {
    since,
    sources: await readSources(db, hiveId, since),
    weighings: await db
      .select({ at: inspections.at, weightKg: sql<number>`${inspections.weightKg}` })
      .from(inspections)
      .where(
        and(
          eq(inspections.hiveId, hiveId),
          gte(inspections.at, since),
          isNotNull(inspections.weightKg),
        ),
      )
      .orderBy(inspections.at),
    events: await db
      .select({ at: events.at, kind: events.kind })
      .from(events)
      .where(
        and(
          eq(events.hiveId, hiveId),
          gte(events.at, since),
          inArray(events.kind, ['feeding', 'harvest']),
        ),
      ),
  }
}

async function readSources(db: Db, hiveId: string, since: string): Promise<Source[]> {
  const onHive = eq(assignments.hiveId, hiveId)
  const ids = db.select({ id: assignments.deviceId }).from(assignments).where(onHive)
  const found = await readDevices(db, inArray(devices.id, ids))
  const rows = await db
    .select(getTableColumns(readings))
    .from(assignments)
    .innerJoin(readings, and(gte(readings.at, since), duringAssignment))
    .where(onHive)
    .orderBy(readings.at)
  return found
    .map((device) => ({
      device,
      readings: rows.filter(({ deviceId }) => deviceId === device.id),
    }))
    .filter((source) => source.device.hiveId === hiveId || source.readings.length > 0)
}
