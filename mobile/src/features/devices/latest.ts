import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm'
import { duringAssignment, whileCalibrated } from '@/core/data'
import { assignments, devices, readings, type Db } from '@/core/journal'
import { readDevices, readsEmpty } from './deviceList'
import type { Measure } from './points'

type ByHive = Map<string, { at: string; value: number }>

async function readNewest(db: Db, measure: Measure, which: SQL): Promise<ByHive> {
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

interface Latest {
  weights: ByHive
  temperatures: ByHive
  /** The hives whose scale has nothing on it. */
  emptyScales: Set<string | null>
}

/** A hive keeps its last weight when its scale moves on, but not its temperature. */
export async function readLatest(db: Db): Promise<Latest> {
  return {
    weights: await readNewest(db, 'weightKg', whileCalibrated(readings)),
    temperatures: await readNewest(db, 'tempC', isNull(assignments.until)),
    emptyScales: new Set((await readDevices(db)).filter(readsEmpty).map(({ hiveId }) => hiveId)),
  }
}
