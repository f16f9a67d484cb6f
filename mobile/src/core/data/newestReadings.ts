import type { Figure } from '@broodbook/domain/figures'
import { and, desc, eq, sql, type SQL } from 'drizzle-orm'
import { assignments, devices, readings, type Db } from '@/core/journal'
import { duringAssignment } from './scales'

/** By hive id. `which` is a condition on a reading, its device and its assignment. */
export async function readNewestReadings(
  db: Db,
  measure: 'weightKg' | 'tempC' | 'humidityPct',
  which: SQL,
): Promise<Map<string, Figure>> {
  const newest = sql`(select ${readings.at} from ${readings}
    where ${duringAssignment(readings)} and ${readings[measure]} is not null order by ${readings.at} desc limit 1)`
  const rows = await db
    .select({
      hiveId: assignments.hiveId,
      at: readings.at,
      value: sql<number>`${readings[measure]}`,
    })
    .from(assignments)
    .innerJoin(devices, eq(devices.id, assignments.deviceId))
    // A cross join keeps SQLite from starting at the readings, of which there are many.
    .crossJoin(readings)
    .where(and(which, eq(readings.deviceId, devices.id), eq(readings.at, newest)))
    // The last row of a hive wins: its newest, and on a tie a climate sensor's.
    .orderBy(readings.at, desc(devices.kind))
  return new Map(rows.map(({ hiveId, ...reading }) => [hiveId, reading]))
}
