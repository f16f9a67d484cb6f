import type { HiveFacts } from '@broodbook/domain/hives'
import { ENOUGH_FRAMES_OF_STORES } from '@broodbook/domain/needs'
import type { Plan, Sighting } from '@broodbook/domain/raising'
import { inArray, type SQL } from 'drizzle-orm'
import { hives, type Db } from '@/core/journal'
import { readLowStores, readNoEggs, readSuspicions } from './findings'
import { readCellsPlannedFor, readSightings } from './queenSigns'
import { readRunningPlans } from './runningPlans'

export interface Needs extends Pick<
  HiveFacts,
  'foulbrood' | 'lowStores' | 'noEggs' | 'chargedCellsAt'
> {
  /** Its plan for a new queen, while that runs. */
  plan: Plan | null
  /** Only of a queenless hive. */
  sighting: Sighting | null
}

type Listed = Pick<HiveFacts, 'status' | 'chargedCellsAt'> & { id: string }

/** A hive, with two findings of its last inspection that spare most hives a closer look. */
interface Glanced {
  hive: Listed
  last: { sawEggs: number | null; framesOfStores: number | null }
}

/** What their findings call for, of the hives that the condition `which` has selected. */
export async function readNeeds(
  db: Db,
  all: Glanced[],
  which?: SQL,
): Promise<(hive: Listed) => Needs> {
  const idsWhere = (applies: (one: Glanced) => boolean): string[] =>
    all.filter(applies).map(({ hive }) => hive.id)
  const mayBeLow = idsWhere(({ last }) => (last.framesOfStores ?? 0) < ENOUGH_FRAMES_OF_STORES)
  const mayLackEggs = idsWhere(({ last }) => !last.sawEggs)
  const queenless = idsWhere(({ hive }) => hive.status === 'queenless')
  const withCells = idsWhere(({ hive }) => hive.chargedCellsAt !== null)

  const suspicions = await readSuspicions(db, which)
  const plans = await readRunningPlans(db, which)
  const lowStores = await readLowStores(db, inArray(hives.id, mayBeLow))
  const noEggs = await readNoEggs(db, inArray(hives.id, mayLackEggs))
  const sightings = await readSightings(db, queenless)
  const plannedFor = await readCellsPlannedFor(db, withCells)

  return ({ id, chargedCellsAt }) => ({
    chargedCellsAt: plannedFor.has(id) ? null : chargedCellsAt,
    foulbrood: suspicions.get(id) ?? null,
    lowStores: lowStores.get(id) ?? null,
    noEggs: noEggs.get(id) ?? null,
    plan: plans.get(id) ?? null,
    sighting: sightings.get(id) ?? null,
  })
}
