import { shiftDay, startOf } from '@broodbook/domain/dates'
import { FRESH_FOR_DAYS, withFigures } from '@broodbook/domain/figures'
import { LIVING_STATUSES, sortByName } from '@broodbook/domain/hives'
import type { Apiary, Hive } from '@broodbook/domain/records'
import { hemisphereAt, type Hemisphere } from '@broodbook/domain/season'
import {
  isEstimate,
  shortfallKg,
  storesOf,
  winterTargetKg,
  type Lack,
  type Stores,
} from '@broodbook/domain/winter'
import { and, eq, gte, inArray } from 'drizzle-orm'
import { groupBy } from 'es-toolkit/array/groupBy'
import { readApiaries, readFigures } from '@/core/data'
import { events, hives, honeyTakes, type Db } from '@/core/journal'

export type Site = Apiary & { hemisphere: Hemisphere }

export interface WinterStores {
  hive: Hive
  stores: Stores | Lack
  targetKg: number
  /** Also 0 when its stores are not known. */
  shortKg: number
  hasSupers: boolean
}

export async function findSite(db: Db, apiaryId: string): Promise<Site | null> {
  const all = await readApiaries(db)
  const apiary = all.find(({ id }) => id === apiaryId)
  return apiary ? { ...apiary, hemisphere: hemisphereAt(apiary, all) } : null
}

/** Its living hives, by name. */
export async function readHivesAt(db: Db, { id }: Apiary): Promise<Hive[]> {
  const living = and(eq(hives.apiaryId, id), inArray(hives.status, LIVING_STATUSES))
  return sortByName(await db.select().from(hives).where(living))
}

export async function readStores(
  db: Db,
  site: Site,
  wanted: Hive[],
  today: string,
): Promise<WinterStores[]> {
  const hiveIds = wanted.map(({ id }) => id)
  const since = startOf(shiftDay(today, -FRESH_FOR_DAYS)).toISOString()
  const recent = await db
    .select()
    .from(events)
    .where(and(inArray(events.hiveId, hiveIds), gte(events.at, since)))
  const eventsOf = groupBy(recent, ({ hiveId }) => hiveId)
  const takes = await db
    .select()
    .from(honeyTakes)
    .where(and(inArray(honeyTakes.hiveId, hiveIds), gte(honeyTakes.at, since)))
  const takesOf = groupBy(takes, ({ hiveId }) => hiveId)
  const figuresOf = await readFigures(db, inArray(hives.id, hiveIds))

  return withFigures(wanted, figuresOf).map(({ figures, ...hive }) => {
    const records = { events: eventsOf[hive.id] ?? [], takes: takesOf[hive.id] ?? [] }
    const stores = storesOf({ ...hive, ...figures, ...records }, today)
    const targetKg = winterTargetKg(hive, site)
    const shortKg = isEstimate(stores) ? shortfallKg(stores.kg, targetKg) : 0
    return { hive, stores, targetKg, shortKg, hasSupers: (figures.supers?.value ?? 0) > 0 }
  })
}
