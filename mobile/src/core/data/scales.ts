import { mayHaveSwarmed, type WeightDrop } from '@broodbook/domain/devices'
import { hemisphereAt } from '@broodbook/domain/season'
import { and, eq, gte, sql, type SQL } from 'drizzle-orm'
import {
  apiaries,
  assignments,
  devices,
  events,
  hives,
  honeyTakes,
  inspections,
  miteWashes,
  varroaCounts,
  weightDrops,
  type Db,
  type readings,
} from '@/core/journal'
import { restockedAt } from './lives'

type OfDevice = typeof readings | typeof weightDrops

/** Joins each assignment to what its device read during it. */
export function duringAssignment({ deviceId, at }: OfDevice): SQL {
  return sql`${deviceId} = ${assignments.deviceId}
    and ${at} >= coalesce(${assignments.from}, '0') and ${at} < coalesce(${assignments.until}, '9')`
}

/** `wasCalibrated`, as a condition on a query that joins the devices. */
export function whileCalibrated({ at }: OfDevice): SQL {
  return sql`${devices.calibration} = 'calibrated' and ${at} > coalesce(${devices.calibratedAt}, '0')`
}

/** A note is no visit, since it can be written anywhere. */
const visitsAroundDrop = sql`(select json_group_array(at) from (
    select at from ${events}
      where (hive_id = ${hives.id} or other_hive_id = ${hives.id}) and kind <> 'note'
    union all select at from ${varroaCounts} where hive_id = ${hives.id}
    union all select at from ${miteWashes} where hive_id = ${hives.id}
    union all select at from ${honeyTakes} where hive_id = ${hives.id}
  ) where abs(julianday(at) - julianday(${weightDrops.at})) < 1)`

/** By hive id, for those that may have swarmed. `which` is a condition on the hives table. */
export async function readSuspectedSwarms(db: Db, which?: SQL): Promise<Map<string, WeightDrop>> {
  const rows = await db
    .select({
      drop: { at: weightDrops.at, kg: weightDrops.kg },
      hiveId: hives.id,
      establishedOn: hives.establishedOn,
      lat: apiaries.lat,
      lastInspectionAt: sql<
        string | null
      >`(select max(at) from ${inspections} where hive_id = ${hives.id})`,
      visits: visitsAroundDrop.mapWith((json): string[] => JSON.parse(json)),
    })
    .from(weightDrops)
    .innerJoin(devices, eq(devices.id, weightDrops.deviceId))
    .innerJoin(assignments, duringAssignment(weightDrops))
    .innerJoin(hives, eq(hives.id, assignments.hiveId))
    .innerJoin(apiaries, eq(apiaries.id, hives.apiaryId))
    .where(and(whileCalibrated(weightDrops), gte(weightDrops.at, restockedAt(hives.id)), which))
    .orderBy(weightDrops.at)
  if (rows.length === 0) return new Map()

  const everyApiary = await db.select({ lat: apiaries.lat }).from(apiaries)
  const suspected = rows.filter((row) => {
    const hemisphere = hemisphereAt(row, everyApiary)
    return mayHaveSwarmed(row.drop, { ...row, hemisphere })
  })
  return new Map(suspected.map(({ hiveId, drop }) => [hiveId, drop]))
}
