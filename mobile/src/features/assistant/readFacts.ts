import type { Preferences } from '@broodbook/domain/accounts'
import {
  factsOf,
  isTally,
  measureOf,
  needsScaleDays,
  SOURCES,
  SUMMARY_DAYS,
  type DailyWeight,
  type Extract,
  type Facts,
  type OnPhone,
  type Query,
  type WordedForecast,
} from '@broodbook/domain/assistant'
import { dayOf, daysBetween, shiftDay, startOf } from '@broodbook/domain/dates'
import { LIVING_STATUSES } from '@broodbook/domain/hives'
import type { Apiary } from '@broodbook/domain/records'
import { and, eq, gte, isNull, notInArray } from 'drizzle-orm'
import type { Api } from '@/core/api'
import {
  readFigures,
  readHiveSummaries,
  readLives,
  readNewestReadings,
  readPortions,
  withAttention,
} from '@/core/data'
import { assignments, events, hives, isAmong, type Db, type Journal } from '@/core/journal'
import { readExtract } from './readExtract'

/** What other features know. The route hands them in. */
export interface Readers {
  /** Each hive's scale weight for each day, oldest first. */
  readWeights(journal: Journal, since: Date, hiveIds: Set<string>): Promise<DailyWeight[]>
  readScales(db: Db): Promise<Pick<OnPhone, 'emptyScales'>>
  readForecast(apiary: Apiary): Promise<WordedForecast>
}

export interface Means extends Readers {
  journal: Journal
  api: Api
  preferences: Preferences
  hour12?: boolean
}

type LocalMeans = Omit<Means, 'api'>

/** By the screens' own queries, so that an answer gives their figures. */
async function workOut(
  means: LocalMeans,
  query: Query,
  { records, leftOut }: Extract,
  { now, since }: { now: Date; since: string },
): Promise<OnPhone> {
  const measure = measureOf(query.measure)
  const { journal, preferences, readScales, readForecast } = means
  if (measure.source === 'forecast') {
    const each = records.apiary.map(async (one) => [one.id, await readForecast(one)] as const)
    return { forecasts: new Map(await Promise.all(each)) }
  }
  const hiveIds = records.hive.map(({ id }) => id)
  const which = isAmong(hives.id, hiveIds)
  // The last harvest may lie before the time that a sum covers.
  const from = isTally(measure, query) ? startOf(since).toISOString() : ''
  return journal.read(async (db) => {
    switch (measure.source) {
      case 'hives':
        return { lives: await readLives(db, which) }
      case 'overview': {
        const summaries = leftOut ? await readHiveSummaries(db, which) : []
        return {
          needs: new Map(withAttention(summaries, preferences, now).map((one) => [one.id, one])),
          lives: await readLives(db, and(which, notInArray(hives.status, LIVING_STATUSES))),
        }
      }
      case 'harvests':
      case 'everything':
        return { portions: await readPortions(db, { hiveIds, where: ({ at }) => gte(at, from) }) }
      case 'sensors':
        return {
          tempC: await readNewestReadings(db, 'tempC', isNull(assignments.until)),
          humidityPct: await readNewestReadings(db, 'humidityPct', isNull(assignments.until)),
        }
      case 'boxes':
      case 'stores':
      case 'weights':
        return {
          figures: await readFigures(db, which, preferences.miteLimits),
          emptyScales: (await readScales(db)).emptyScales,
        }
      default:
        return {}
    }
  })
}

/** An apiary's tally also needs the hives that have left it. */
async function hiveIdsFor(db: Db, query: Query): Promise<string[]> {
  const { hiveIds = [], apiaryIds = [] } = query
  if (apiaryIds.length === 0 || !isTally(measureOf(query.measure), query)) return hiveIds
  const moves = await db
    .selectDistinct({ hiveId: events.hiveId })
    .from(events)
    .where(and(eq(events.kind, 'colonyChange'), isAmong(events.fromApiaryId, apiaryIds)))
  return [...hiveIds, ...moves.map(({ hiveId }) => hiveId)]
}

/** Reads only what a query needs: a year of it, or as far back as the query asks. */
export async function readFacts(means: LocalMeans, query: Query, now: Date): Promise<Facts> {
  const { journal, preferences, hour12, readWeights } = means
  const { source } = measureOf(query.measure)
  const today = dayOf(now)
  const days = Math.max(SUMMARY_DAYS, daysBetween(query.from ?? today, today))
  const since = shiftDay(today, -days)

  const extract = await journal.read(async (db) => {
    const scope = { ...query, hiveIds: await hiveIdsFor(db, query) }
    return readExtract(db, () => scope, now, { series: SOURCES[source], days })
  })
  const hiveIds = new Set(extract.records.hive.map(({ id }) => id))
  const weights = needsScaleDays(query) ? await readWeights(journal, startOf(since), hiveIds) : []
  const onPhone = { ...(await workOut(means, query, extract, { now, since })), since }
  return factsOf({ ...extract, weights, onPhone }, query, { ...preferences, hour12, now })
}
