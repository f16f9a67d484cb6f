import { dayOf } from '@broodbook/domain/dates'
import {
  creditHarvests,
  hemisphereOf,
  seasonOf,
  seasonOn,
  winterLosses,
  type Both,
  type CreditedHarvest,
  type Season,
  type WinterLosses,
} from '@broodbook/domain/season'
import { and, eq, inArray, min, or, sql } from 'drizzle-orm'
import { range } from 'es-toolkit/math/range'
import { eventsDuring, readLives, readYards } from '@/core/data'
import { apiaries, events, hives, queens, type Db } from '@/core/journal'

const isDeath = and(eq(events.kind, 'colonyChange'), eq(events.change, 'died'))

export interface SeasonRecords {
  season: Season
  harvests: CreditedHarvest[]
  feeds: { feedType: string | null; kg: number }[]
  losses: WinterLosses
}

/** Each season back to the first with a harvest, a feeding or a loss, and the one before it. */
export async function readSeasons(db: Db, today: string): Promise<Both<Season>[]> {
  const hemisphere = hemisphereOf(await db.select({ lat: apiaries.lat }).from(apiaries))
  const [first] = await db
    .select({ at: min(events.at) })
    .from(events)
    .innerJoin(hives, eq(hives.id, events.hiveId))
    .where(or(inArray(events.kind, ['harvest', 'feeding']), isDeath))
  if (!first?.at) return []

  const newest = seasonOn(today, hemisphere).year
  const oldest = Math.min(newest, seasonOn(dayOf(first.at), hemisphere).year)
  return range(newest, oldest - 1, -1).map((year) => ({
    now: seasonOf(year, hemisphere),
    before: seasonOf(year - 1, hemisphere),
  }))
}

export async function readSeasonRecords(
  db: Db,
  seasons: Both<Season>,
): Promise<Both<SeasonRecords>> {
  const yards = await readYards(db)
  const allQueens = await db.select().from(queens)
  const lives = [...(await readLives(db)).values()]

  async function recordsOf(season: Season): Promise<SeasonRecords> {
    const harvests = await db
      .select({ hiveId: events.hiveId, at: events.at, kg: sql<number>`${events.honeyKg}` })
      .from(events)
      .where(eventsDuring('harvest', season))
    const feeds = await db
      .select({ feedType: events.feedType, kg: sql<number>`total(${events.amountKg})` })
      .from(events)
      .innerJoin(hives, eq(hives.id, events.hiveId))
      .where(eventsDuring('feeding', season))
      .groupBy(events.feedType)
    return {
      season,
      harvests: creditHarvests(harvests, yards, allQueens),
      feeds,
      losses: winterLosses(lives, season.winter),
    }
  }
  return { now: await recordsOf(seasons.now), before: await recordsOf(seasons.before) }
}
