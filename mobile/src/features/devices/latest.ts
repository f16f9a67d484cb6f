import type { Weighing } from '@broodbook/domain/devices'
import { and, desc, eq, gte, isNotNull, isNull, sql, type SQL } from 'drizzle-orm'
import { assignments, devices, readings, type Db, type Journal } from '@/core/journal'
import type { Measure } from './points'

/** Joins each assignment to the readings that were taken during it. */
export const duringAssignment = sql`${readings.deviceId} = ${assignments.deviceId}
  and ${readings.at} >= coalesce(${assignments.from}, '0') and ${readings.at} < coalesce(${assignments.until}, '9')`

const isCalibrated = eq(devices.calibration, 'calibrated')

type ByHive = Map<string, { at: string; value: number }>

async function readNewest(db: Db, measure: Measure, which: SQL): Promise<ByHive> {
  const newest = sql`(select ${readings.at} from ${readings}
    where ${duringAssignment} and ${readings[measure]} is not null order by ${readings.at} desc limit 1)`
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

/** A hive keeps its last weight when its scale moves on, but not its temperature. */
export async function readLatest(db: Db): Promise<{ weights: ByHive; temperatures: ByHive }> {
  return {
    weights: await readNewest(db, 'weightKg', isCalibrated),
    temperatures: await readNewest(db, 'tempC', isNull(assignments.until)),
  }
}

/** Each hive's last weight of each day on a calibrated scale, oldest first. */
export function readDailyWeights(
  journal: Journal,
  since: Date,
): Promise<(Weighing & { hiveId: string })[]> {
  return journal.read((db) =>
    db
      .select({
        hiveId: assignments.hiveId,
        // SQLite takes a group's other columns from the row that has the maximum.
        at: sql<string>`max(${readings.at})`,
        weightKg: sql<number>`${readings.weightKg}`,
      })
      .from(assignments)
      .innerJoin(devices, eq(devices.id, assignments.deviceId))
      .innerJoin(readings, duringAssignment)
      .where(and(isCalibrated, isNotNull(readings.weightKg), gte(readings.at, since.toISOString())))
      .groupBy(assignments.hiveId, sql`date(${readings.at}, 'localtime')`)
      .orderBy(readings.at),
  )
}
