import { superChanges, UNKNOWN_BOXES, type BoxRecord } from '@broodbook/domain/boxes'
import { shiftDay, startOf } from '@broodbook/domain/dates'
import { FRESH_FOR_DAYS, withFigures } from '@broodbook/domain/figures'
import { LIVING_STATUSES, sortByName } from '@broodbook/domain/hives'
import type { Apiary, Hive } from '@broodbook/domain/records'
import { hemisphereAt, type Hemisphere } from '@broodbook/domain/season'
import { assessStores, type Assessment } from '@broodbook/domain/winter'
import { and, eq, gte, inArray, type Column, type SQL } from 'drizzle-orm'
import { groupBy } from 'es-toolkit/array/groupBy'
import { readApiaries, readBoxes, readFigures } from '@/core/data'
import { boxChanges, events, hives, honeyTakes, inspections, type Db } from '@/core/journal'

export type Site = Apiary & { hemisphere: Hemisphere }

export type WinterStores = Assessment & { hive: Hive }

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
  const takes = await db.select().from(honeyTakes).where(isRecent(honeyTakes))
  const takesOf = byHive(takes)
  const boxRecordsOf = byHive<BoxRecord & { hiveId: string }>([
    ...(await db.select({ id, hiveId, at, supers }).from(inspections).where(isRecent(inspections))),
    ...(await db.select().from(boxChanges).where(isRecent(boxChanges))),
    ...takes.map((take) => ({ ...take, supersAdded: -(take.supersTaken ?? 0) })),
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
    return { hive, ...assessStores({ ...hive, ...figures, ...records }, site, today) }
  })
}
