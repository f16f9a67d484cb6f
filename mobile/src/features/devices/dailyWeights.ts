import { scaleDays, type ScaleDay } from '@broodbook/domain/devices'
import { and, eq, gte, isNotNull, sql, type SQL } from 'drizzle-orm'
import { sortBy } from 'es-toolkit/array/sortBy'
import { duringAssignment, whileCalibrated } from '@/core/data'
import { assignments, devices, readings, type Db, type Journal } from '@/core/journal'

export const weighing = { at: readings.at, weightKg: sql<number>`${readings.weightKg}` }

export function weighedSince(since: Date): SQL | undefined {
  return and(isNotNull(readings.weightKg), gte(readings.at, since.toISOString()))
}

/** From the calibrated scale that read last on the hive, since two scales never quite agree. */
export async function readScaleDays(db: Db, hiveId: string, since: Date): Promise<ScaleDay[]> {
  const query = db
    .select({ ...weighing, deviceId: readings.deviceId })
    .from(assignments)
    .innerJoin(devices, eq(devices.id, assignments.deviceId))
    .innerJoin(readings, and(weighedSince(since), duringAssignment(readings)))
    .where(and(eq(assignments.hiveId, hiveId), whileCalibrated(readings)))
    .orderBy(readings.at, readings.deviceId)
  // A year can hold 17,000 readings, which Drizzle would be slow to make rows of.
  const rows = await db.values<[string, number, string]>(query)
  const all = rows.map(([at, weightKg, deviceId]) => ({ at, weightKg, deviceId }))
  const scaleId = all.at(-1)?.deviceId
  return scaleDays(all.filter(({ deviceId }) => deviceId === scaleId))
}

/** Each hive is a read of its own, so that a long history never holds up the rest of the app. */
export async function readDailyWeights(
  journal: Journal,
  since: Date,
  hiveIds: Set<string>,
): Promise<(ScaleDay & { hiveId: string })[]> {
  const monitored = await journal.read((db) =>
    db.selectDistinct({ hiveId: assignments.hiveId }).from(assignments),
  )
  const all = []
  for (const { hiveId } of monitored.filter((one) => hiveIds.has(one.hiveId))) {
    const days = await journal.read((db) => readScaleDays(db, hiveId, since))
    all.push(...days.map((day) => ({ ...day, hiveId })))
  }
  return sortBy(all, ['at'])
}
