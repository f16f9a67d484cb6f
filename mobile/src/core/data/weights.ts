import { isEmptyScale } from '@broodbook/domain/devices'
import { ofColonySince, type Figure } from '@broodbook/domain/figures'
import { sql, type SQL } from 'drizzle-orm'
import { hives, inspections, readings, weighings, type Db } from '@/core/journal'
import { allAsJson } from './asJson'
import { restockedAt } from './lives'
import { readNewestReadings } from './newestReadings'
import { whileCalibrated } from './scales'

const lastByHand = sql<Figure | null>`json((select json_object('value', weight_kg, 'at', at) from (
  select weight_kg, at, id from ${inspections} where hive_id = hives.id and weight_kg is not null
  union all select weight_kg, at, id from ${weighings} where hive_id = hives.id
  order by at desc, id desc limit 1)))`

/**
 * Each present colony's latest weight, by hive id: the newer of its last by hand and its calibrated
 * scale's last reading. `which` is a condition on the hives table.
 */
export async function readWeights(db: Db, which?: SQL): Promise<Map<string, Figure>> {
  const [found] = await db
    .select(allAsJson({ id: hives.id, since: restockedAt(sql`hives.id`), byHand: lastByHand }))
    .from(hives)
    .where(which)
  const scales = await readNewestReadings(db, 'weightKg', whileCalibrated(readings))

  const weights = new Map<string, Figure>()
  for (const { id, since, byHand } of found?.rows ?? []) {
    const onScale = scales.get(id)
    const isNewer = onScale && !isEmptyScale(onScale.value) && onScale.at > (byHand?.at ?? '')
    const weight = ofColonySince(since, isNewer ? onScale : byHand)
    if (weight) weights.set(id, weight)
  }
  return weights
}
