import type { HiveFacts } from '@broodbook/domain/hives'
import type { Plan, Sighting } from '@broodbook/domain/raising'
import type { SQL } from 'drizzle-orm'
import type { Db } from '@/core/journal'
import { readLowStores, readNoEggs, readSuspicions } from './findings'
import { readCellsPlannedFor, readSightings } from './queenSigns'
import { readRunningPlans } from './runningPlans'

export interface Needs extends Pick<HiveFacts, 'foulbrood' | 'lowStores' | 'noEggs'> {
  /** Its plan for a new queen, while that runs. */
  plan: Plan | null
  /** Only of a queenless hive. */
  sighting: Sighting | null
}

type Listed = Pick<HiveFacts, 'status' | 'chargedCellsAt'> & { id: string }

/** Adds what their findings call for to the hives that the condition `which` has selected. */
export async function withNeeds<H extends Listed>(
  db: Db,
  all: H[],
  which?: SQL,
): Promise<(H & Needs)[]> {
  const idsWhere = (applies: (hive: H) => boolean): string[] =>
    all.filter(applies).map(({ id }) => id)
  const suspicions = await readSuspicions(db, which)
  const lowStores = await readLowStores(db, which)
  const noEggs = await readNoEggs(db, which)
  const plans = await readRunningPlans(db, which)
  const sightings = await readSightings(
    db,
    idsWhere(({ status }) => status === 'queenless'),
  )
  const plannedFor = await readCellsPlannedFor(
    db,
    idsWhere(({ chargedCellsAt }) => chargedCellsAt !== null),
  )

  return all.map((hive) => ({
    ...hive,
    chargedCellsAt: plannedFor.has(hive.id) ? null : hive.chargedCellsAt,
    foulbrood: suspicions.get(hive.id) ?? null,
    lowStores: lowStores.get(hive.id) ?? null,
    noEggs: noEggs.get(hive.id) ?? null,
    plan: plans.get(hive.id) ?? null,
    sighting: sightings.get(hive.id) ?? null,
  }))
}
