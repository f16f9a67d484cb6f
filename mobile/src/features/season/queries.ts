import { isWithin } from '@broodbook/domain/dates'
import { placeRecords, type Placed } from '@broodbook/domain/hives'
import { hasDeletedHives, type Portion } from '@broodbook/domain/honey'
import { winterLosses, type Both, type Season, type WinterLosses } from '@broodbook/domain/season'
import { and, between, eq, gt, sql } from 'drizzle-orm'
import { eventsDuring, readLivesFrom, readPortions, readYards } from '@/core/data'
import { events, hives, honeyLots, honeyTakes, type Db } from '@/core/journal'

export interface SeasonRecords {
  season: Season
  harvests: Placed<Portion>[]
  /** How many of its lots weigh more than their hives are credited with. */
  uncountedLots: number
  feeds: { feedType: string | null; kg: number }[]
  losses: WinterLosses
}

async function countUncountedLots(db: Db, { from, to }: Season): Promise<number> {
  const hasHoney = sql`exists (select 1 from ${honeyTakes} where lot_id = ${honeyLots}.id)
    or exists (select 1 from ${events} where lot_id = ${honeyLots}.id)`.mapWith(Boolean)
  const weighed = await db
    .select({ lot: honeyLots, hasHoney })
    .from(honeyLots)
    .where(and(between(honeyLots.extractedOn, from, to), gt(honeyLots.lotKg, 0)))
  const namesHives = weighed.some(({ lot }) => lot.deletedHives.length > 0)
  const held = namesHives ? await db.select({ hiveId: hives.id }).from(hives) : []
  return weighed.filter((one) => !one.hasHoney || hasDeletedHives(one.lot, held)).length
}

export async function readSeasonRecords(
  db: Db,
  seasons: Both<Season>,
): Promise<Both<SeasonRecords>> {
  const days = { from: seasons.before.from, to: seasons.now.to }
  const yards = await readYards(db, { fromDay: days.from })
  const harvests = placeRecords(await readPortions(db, { days }), yards)
  const lives = [...(await readLivesFrom(db, seasons.before.winter.from)).values()]

  async function recordsOf(season: Season): Promise<SeasonRecords> {
    const feeds = await db
      .select({ feedType: events.feedType, kg: sql<number>`total(${events.amountKg})` })
      .from(events)
      .innerJoin(hives, eq(hives.id, events.hiveId))
      .where(eventsDuring('feeding', season))
      .groupBy(events.feedType)
    return {
      season,
      harvests: harvests.filter(({ day }) => isWithin(day, season)),
      uncountedLots: await countUncountedLots(db, season),
      feeds,
      losses: winterLosses(lives, season.winter),
    }
  }
  return { now: await recordsOf(seasons.now), before: await recordsOf(seasons.before) }
}
