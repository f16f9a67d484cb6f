import { weightDropsIn } from '@broodbook/domain/devices'
import { subDays } from 'date-fns/subDays'
import { and, eq, gte } from 'drizzle-orm'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { putRows, readings, weightDrops, type Db } from '@/core/journal'
import { weighedSince, weighing } from './dailyWeights'

/** Looks again at a device's readings from a time on. A drop that did not last is taken back. */
export async function renewDrops(db: Db, deviceId: string, from: string): Promise<void> {
  const series = await db
    .select(weighing)
    .from(readings)
    .where(and(eq(readings.deviceId, deviceId), weighedSince(subDays(from, 1))))
    .orderBy(readings.at)
  const found = weightDropsIn(series)
    .filter(({ at }) => at >= from)
    .map((drop) => ({ deviceId, ...drop }))

  const since = and(eq(weightDrops.deviceId, deviceId), gte(weightDrops.at, from))
  // Any write here makes the lists of hives read everything again.
  if (isEqual(found, await db.select().from(weightDrops).where(since).orderBy(weightDrops.at)))
    return
  await db.delete(weightDrops).where(since)
  await putRows(db, weightDrops, found)
}
