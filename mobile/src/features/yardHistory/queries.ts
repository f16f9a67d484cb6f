import type { Apiary } from '@broodbook/domain/records'
import { historyOfApiary, type WorkDone, type YardSeason } from '@broodbook/domain/yardHistory'
import { and, eq, inArray, or, sql } from 'drizzle-orm'
import { asJson, readPortions, readYards } from '@/core/data'
import { apiaryNotes, events, findRecord, hives, recordTables, type Db } from '@/core/journal'

async function readWork(db: Db, hiveIds: string[]): Promise<WorkDone[]> {
  const { id, hiveId, at, kind, product, feedType } = events
  const found = await db
    .select(asJson({ id, hiveId, at, kind, product, feedType }))
    .from(events)
    .where(and(inArray(hiveId, hiveIds), inArray(kind, ['treatment', 'feeding', 'note'])))
  const work: WorkDone[][] = [found.map(({ row }) => ({ ...row, type: 'event' }))]

  for (const type of ['inspection', 'boxChange', 'miteWash'] as const) {
    const table = recordTables[type]
    const hasTwin = sql`exists (select id from ${table} as twin
      where twin.act_id = ${table.actId} and twin.hive_id <> ${table.hiveId})`
    const rows = await db
      .select({ id: table.id, hiveId: table.hiveId, at: table.at })
      .from(table)
      .where(and(inArray(table.hiveId, hiveIds), hasTwin))
    work.push(rows.map((row) => ({ ...row, type })))
  }
  return work.flat()
}

export interface YardHistory {
  apiary: Apiary
  seasons: YardSeason[]
}

export async function findYardHistory(db: Db, apiaryId: string): Promise<YardHistory | null> {
  const apiary = await findRecord(db, 'apiary', apiaryId)
  if (!apiary) return null
  const haveLeft = db
    .select({ id: events.hiveId })
    .from(events)
    .where(and(eq(events.kind, 'colonyChange'), eq(events.fromApiaryId, apiaryId)))
  const yards = await readYards(db, {
    which: or(eq(hives.apiaryId, apiaryId), inArray(hives.id, haveLeft)),
  })
  const hiveIds = yards.hives.map(({ id }) => id)
  const seasons = historyOfApiary(apiaryId, {
    yards,
    notes: await db.select().from(apiaryNotes).where(eq(apiaryNotes.apiaryId, apiaryId)),
    work: await readWork(db, hiveIds),
    portions: await readPortions(db, { hiveIds }),
  })
  return { apiary, seasons }
}
