import type { Figure } from '@broodbook/domain/figures'
import { isNull } from 'drizzle-orm'
import { readNewestReadings, readWeights } from '@/core/data'
import { assignments, type Db } from '@/core/journal'
import { readDevices, readsEmpty } from './deviceList'

interface Latest {
  weights: Map<string, Figure>
  temperatures: Map<string, Figure>
  /** The hives whose scale has nothing on it. */
  emptyScales: Set<string | null>
}

/** A hive keeps its last weight when its scale moves on, but not its temperature. */
export async function readLatest(db: Db): Promise<Latest> {
  return {
    weights: await readWeights(db),
    temperatures: await readNewestReadings(db, 'tempC', isNull(assignments.until)),
    emptyScales: new Set((await readDevices(db)).filter(readsEmpty).map(({ hiveId }) => hiveId)),
  }
}
