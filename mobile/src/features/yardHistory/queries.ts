import { startOf } from '@broodbook/domain/dates'
import type { Apiary } from '@broodbook/domain/records'
import { hemisphereOf, seasonOf, seasonOn } from '@broodbook/domain/season'
import { historyOfApiary, type WorkDone, type YardSeason } from '@broodbook/domain/yardHistory'
import { and, eq, gte, inArray, or, sql } from 'drizzle-orm'
import { asJson, readApiaries, readPortions, readYards } from '@/core/data'
import { apiaryNotes, events, hives, recordTables, type Db } from '@/core/journal'

async function readWork(db: Db, hiveIds: string[], since: string): Promise<WorkDone[]> {
  const { id, hiveId, at, kind, product, feedType } = events
  const found = await db
    .select(asJson({ id, hiveId, at, kind, product, feedType }))
    .from(events)
    .where(
      and(
        inArray(hiveId, hiveIds),
        inArray(kind, ['treatment', 'feeding', 'note']),
        gte(at, since),
      ),
    )
  const work: WorkDone[][] = [found.map(({ row }) => ({ ...row, type: 'event' }))]

  for (const type of ['inspection', 'boxChange', 'miteWash'] as const) {
    const table = recordTables[type]
    const hasTwin = sql`exists (select id from ${table} as twin
      where twin.act_id = ${table.actId} and twin.hive_id <> ${table.hiveId})`
    const rows = await db
      .select({ id: table.id, hiveId: table.hiveId, at: table.at })
      .from(table)
      .where(and(inArray(table.hiveId, hiveIds), gte(table.at, since), hasTwin))
    work.push(rows.map((row) => ({ ...row, type })))
  }
  return work.flat()
}

async function readSeasonsFrom(db: Db, apiaryId: string, fromDay?: string): Promise<YardSeason[]> {
  const since = fromDay ? startOf(fromDay).toISOString() : ''
  const haveLeft = db
    .select({ id: events.hiveId })
    .from(events)
    .where(
      and(
        eq(events.kind, 'colonyChange'),
        eq(events.fromApiaryId, apiaryId),
        gte(events.at, since),
      ),
    )
  const which = or(eq(hives.apiaryId, apiaryId), inArray(hives.id, haveLeft))
  const yards = await readYards(db, { which, fromDay })
  const hiveIds = yards.hives.map(({ id }) => id)
  return historyOfApiary(apiaryId, {
    yards,
    notes: await db
      .select()
      .from(apiaryNotes)
      .where(and(eq(apiaryNotes.apiaryId, apiaryId), gte(apiaryNotes.at, since))),
    work: await readWork(db, hiveIds, since),
    portions: await readPortions(db, { hiveIds, where: ({ at }) => gte(at, since) }),
  })
}

export interface YardHistory {
  apiary: Apiary
  seasons: YardSeason[]
}

/** Given `today`, it goes back only through last season, unless nothing has happened since. */
export async function findYardHistory(
  db: Db,
  apiaryId: string,
  today?: string,
): Promise<YardHistory | null> {
  const apiaries = await readApiaries(db)
  const apiary = apiaries.find(({ id }) => id === apiaryId)
  if (!apiary) return null
  const hemisphere = hemisphereOf(apiaries)
  const lastSeason = today && seasonOf(seasonOn(today, hemisphere).year - 1, hemisphere)
  const recent = lastSeason ? await readSeasonsFrom(db, apiaryId, lastSeason.from) : []
  return { apiary, seasons: recent.length > 0 ? recent : await readSeasonsFrom(db, apiaryId) }
}
