import { dayOf, startOf } from '@broodbook/domain/dates'
import { fromVisitToVisit, VISITS_ON_CARD, type SeasonCard } from '@broodbook/domain/hiveCard'
import type { Visit } from '@broodbook/domain/inspections'
import { levelsOf, type MiteLevel } from '@broodbook/domain/mites'
import type { Inspection } from '@broodbook/domain/records'
import { hemisphereAt, hemisphereOf, seasonOn, type Season } from '@broodbook/domain/season'
import { and, eq, isNotNull, lt, max, or, type SQL } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'
import {
  asVisits,
  during,
  findPlacedHive,
  readApiaries,
  readLastVisits,
  readMiteSettings,
  readPortions,
  reignedDuring,
} from '@/core/data'
import {
  boxChanges,
  events,
  findRecord,
  hives,
  honeyTakes,
  inspections,
  miteWashes,
  queenPlans,
  queens,
  RecordGone,
  varroaCounts,
  weighings,
  type Db,
} from '@/core/journal'

export async function readCardVisits(db: Db, hiveId: string): Promise<Visit[]> {
  // The oldest on the card is compared with the one before it.
  const visits = await readLastVisits(db, hiveId, VISITS_ON_CARD + 1)
  return fromVisitToVisit(visits).slice(0, VISITS_ON_CARD)
}

/** The seasons in which a hive was inspected, newest first. */
export async function readSeasonsOfHive(db: Db, hiveId: string): Promise<Season[]> {
  const hive = await findRecord(db, 'hive', hiveId)
  const apiaries = await readApiaries(db)
  const own = apiaries.find(({ id }) => id === hive?.apiaryId)
  const hemisphere = own ? hemisphereAt(own, apiaries) : hemisphereOf(apiaries)

  async function seasonsBefore(later?: Season): Promise<Season[]> {
    const [last] = await db
      .select({ at: max(inspections.at) })
      .from(inspections)
      .where(
        and(
          eq(inspections.hiveId, hiveId),
          later && lt(inspections.at, startOf(later.from).toISOString()),
        ),
      )
    if (!last?.at) return []
    const season = seasonOn(dayOf(last.at), hemisphere)
    return [season, ...(await seasonsBefore(season))]
  }
  return seasonsBefore()
}

function inSeason(
  table: Record<'hiveId' | 'at', SQLiteColumn>,
  hiveId: string,
  season: Season,
): SQL | undefined {
  return and(eq(table.hiveId, hiveId), during(table.at, season))
}

async function readLevels(
  db: Db,
  hiveId: string,
  season: Season,
  miteLimits: boolean,
): Promise<MiteLevel[]> {
  const counts = [
    ...(await db
      .select()
      .from(varroaCounts)
      .where(inSeason(varroaCounts, hiveId, season))),
    ...(await db
      .select()
      .from(miteWashes)
      .where(inSeason(miteWashes, hiveId, season))),
  ]
  const query = {
    which: eq(hives.id, hiveId),
    since: startOf(season.from).toISOString(),
    miteLimits,
  }
  const setting = (await readMiteSettings(db, query)).get(hiveId)
  return setting ? levelsOf(counts, setting) : []
}

export async function readSeasonCard(
  db: Db,
  hiveId: string,
  season: Season,
  miteLimits: boolean,
): Promise<SeasonCard> {
  const hive = await findPlacedHive(db, hiveId)
  if (!hive) throw new RecordGone()
  const reigned = and(eq(queens.hiveId, hiveId), reignedDuring(season))
  const inspected = await db
    .select()
    .from(inspections)
    .where(inSeason(inspections, hiveId, season))
    .orderBy(inspections.at, inspections.id)
  return {
    hive,
    season,
    queens: await db.select().from(queens).where(reigned).orderBy(queens.startedOn),
    visits: await asVisits(db, hiveId, inspected),
    events: await db
      .select()
      .from(events)
      .where(inSeason(events, hiveId, season)),
    boxChanges: await db
      .select()
      .from(boxChanges)
      .where(inSeason(boxChanges, hiveId, season)),
    takes: await db
      .select()
      .from(honeyTakes)
      .where(inSeason(honeyTakes, hiveId, season)),
    portions: await readPortions(db, { hiveIds: [hiveId], days: season }),
    counts: await readLevels(db, hiveId, season, miteLimits),
    weighings: await db
      .select()
      .from(weighings)
      .where(inSeason(weighings, hiveId, season)),
    plans: await db
      .select()
      .from(queenPlans)
      .where(inSeason(queenPlans, hiveId, season)),
  }
}

export interface Strength {
  /** Oldest first. */
  counted: Pick<Inspection, 'at' | 'framesOfBees' | 'framesOfBrood' | 'framesOfStores'>[]
  /** When the hive got new bees. */
  restocks: string[]
}

export async function readStrength(db: Db, hiveId: string, season: Season): Promise<Strength> {
  const { at, framesOfBees, framesOfBrood, framesOfStores } = inspections
  const hasCount = or(isNotNull(framesOfBees), isNotNull(framesOfBrood), isNotNull(framesOfStores))
  const counted = await db
    .select({ at, framesOfBees, framesOfBrood, framesOfStores })
    .from(inspections)
    .where(and(inSeason(inspections, hiveId, season), hasCount))
    .orderBy(at)
  const restocks = await db
    .select({ at: events.at })
    .from(events)
    .where(and(inSeason(events, hiveId, season), eq(events.change, 'restocked')))
  return { counted, restocks: restocks.map((restock) => restock.at) }
}
