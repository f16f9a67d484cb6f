import { superChanges, UNKNOWN_BOXES, type BoxRecord } from '@broodbook/domain/boxes'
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
import { and, eq, gte, inArray, type Column, type SQL } from 'drizzle-orm'
import { groupBy } from 'es-toolkit/array/groupBy'
import { readApiaries, readBoxes, readFigures } from '@/core/data'
import { boxChanges, events, hives, honeyTakes, inspections, type Db } from '@/core/journal'

export type Site = Apiary & { hemisphere: Hemisphere }

export interface WinterStores {
  hive: Hive
  stores: Stores | Lack
  targetKg: number
  /** Also 0 when its stores are not known. */
  shortKg: number
  /** Supers may yet come off, so a weight that includes them gives no comfort. */
  countsSupers: boolean
}

export function isAtTarget({ stores, shortKg, countsSupers }: WinterStores): boolean {
  return isEstimate(stores) && shortKg === 0 && !countsSupers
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

function byHive<T extends { hiveId: string }>(rows: T[]): Record<string, T[]> {
  return groupBy(rows, ({ hiveId }) => hiveId)
}

export async function readStores(
  db: Db,
  site: Site,
  wanted: Hive[],
  today: string,
): Promise<WinterStores[]> {
  const hiveIds = wanted.map(({ id }) => id)
  const since = startOf(shiftDay(today, -FRESH_FOR_DAYS)).toISOString()
  const isRecent = (table: Record<'hiveId' | 'at', Column>): SQL | undefined =>
    and(inArray(table.hiveId, hiveIds), gte(table.at, since))
  const { id, hiveId, at, supers } = inspections
  const eventsOf = byHive(await db.select().from(events).where(isRecent(events)))
  const takesOf = byHive(await db.select().from(honeyTakes).where(isRecent(honeyTakes)))
  const boxRecordsOf = byHive<BoxRecord & { hiveId: string }>([
    ...(await db.select({ id, hiveId, at, supers }).from(inspections).where(isRecent(inspections))),
    ...(await db.select().from(boxChanges).where(isRecent(boxChanges))),
  ])
  const boxesThen = await readBoxes(db, inArray(hives.id, hiveIds), since)
  const figuresOf = await readFigures(db, inArray(hives.id, hiveIds))

  return withFigures(wanted, figuresOf).map(({ figures, ...hive }) => {
    const records = {
      events: eventsOf[hive.id] ?? [],
      takes: takesOf[hive.id] ?? [],
      superChanges: superChanges(
        boxesThen.get(hive.id) ?? UNKNOWN_BOXES,
        boxRecordsOf[hive.id] ?? [],
      ),
    }
    const stores = storesOf({ ...hive, ...figures, ...records }, today)
    const targetKg = winterTargetKg(hive, site)
    const shortKg = isEstimate(stores) ? shortfallKg(stores.kg, targetKg) : 0
    const isWeighed = isEstimate(stores) && stores.basis === 'weightKg'
    const countsSupers = isWeighed && (figures.supers?.value ?? 0) > 0
    return { hive, stores, targetKg, shortKg, countsSupers }
  })
}
