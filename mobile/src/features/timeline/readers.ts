import { dayOf, startOf } from '@broodbook/domain/dates'
import type { Portion } from '@broodbook/domain/honey'
import { levelOf } from '@broodbook/domain/mites'
import { currentQueen, pastQueens } from '@broodbook/domain/queens'
import type { RecordType } from '@broodbook/domain/records'
import { restrictsHarvestOn } from '@broodbook/domain/treatments'
import { and, desc, eq, getTableColumns, gte, isNull, or } from 'drizzle-orm'
import { compact } from 'es-toolkit/array/compact'
import { omit } from 'es-toolkit/object/omit'
import { readBoxSteps } from '@/core/data'
import {
  boxChanges,
  events,
  honeyTakes,
  inspections,
  miteWashes,
  queenObservations,
  queenPlans,
  queens,
  varroaCounts,
  weighings,
  type Db,
} from '@/core/journal'
import { onPage, shows, type Count, type Entry, type Page } from './page'

/** Null for a type that a hive's timeline does not show. */
export const READERS: Record<RecordType, ((db: Db, page: Page) => Promise<Entry[]>) | null> = {
  queenPlan: readPlans,
  inspection: readInspections,
  weighing: readWeighings,
  event: readEvents,
  honeyTake: readTakes,
  boxChange: readBoxChanges,
  varroaCount: readCounts,
  miteWash: readWashes,
  queenObservation: readObservations,
  queen: readReigns,
  apiary: null,
  hive: null,
  task: null,
  chatMessage: null,
  honeyLot: null,
  apiaryNote: null,
}

async function readInspections(db: Db, page: Page): Promise<Entry[]> {
  const rows = await db.select().from(inspections).where(onPage(page, 'inspection'))
  const stepOf = await readBoxSteps(db, page.hiveId, rows)
  return rows.map((row) => ({
    type: 'inspection',
    id: row.id,
    at: row.at,
    inspection: row,
    boxes: stepOf(row),
    ofEarlierColony: row.at < page.restockedAt,
  }))
}

async function readBoxChanges(db: Db, page: Page): Promise<Entry[]> {
  const rows = await db.select().from(boxChanges).where(onPage(page, 'boxChange'))
  const stepOf = await readBoxSteps(db, page.hiveId, rows)
  return rows.map((change) => ({
    type: 'boxChange',
    id: change.id,
    at: change.at,
    change,
    boxes: stepOf(change),
  }))
}

async function readEvents(db: Db, page: Page): Promise<Entry[]> {
  const rows = await db.select().from(events).where(onPage(page, events.kind))
  return rows.map((event) => ({
    type: 'event',
    id: event.id,
    at: event.at,
    event,
    ...honeyOf(event.id, page),
  }))
}

async function readTakes(db: Db, page: Page): Promise<Entry[]> {
  const rows = await db.select().from(honeyTakes).where(onPage(page, 'harvest'))
  return rows.map((take) => ({ ...take, type: 'take', take, ...honeyOf(take.id, page) }))
}

function honeyOf(id: string, page: Page): { underTreatment: boolean; portion?: Portion } {
  const portion = page.portions.find((one) => one.id === id)
  const underTreatment = page.courses.some((one) => portion && restrictsHarvestOn(one, portion.day))
  return { portion, underTreatment }
}

async function readWeighings(db: Db, page: Page): Promise<Entry[]> {
  const rows = await db.select().from(weighings).where(onPage(page, 'weighing'))
  return rows.map((weighing) => ({ type: 'weighing', id: weighing.id, at: weighing.at, weighing }))
}

async function readPlans(db: Db, page: Page): Promise<Entry[]> {
  const rows = await db.select().from(queenPlans).where(onPage(page, 'queen'))
  return rows.map((plan) => ({ type: 'queenPlan', id: plan.id, at: plan.at, plan }))
}

async function readCounts(db: Db, page: Page): Promise<Entry[]> {
  const rows = await db
    .select(omit(getTableColumns(varroaCounts), ['points']))
    .from(varroaCounts)
    .where(onPage(page, 'varroaCount'))
  return rows.map((count) => countEntry(count, page))
}

async function readWashes(db: Db, page: Page): Promise<Entry[]> {
  const rows = await db.select().from(miteWashes).where(onPage(page, 'varroaCount'))
  return rows.map((wash) => countEntry(wash, page))
}

function countEntry(count: Count, page: Page): Entry {
  const { id, at } = count
  const ofEarlierColony = at < page.restockedAt
  return { type: 'count', id, at, count, level: levelOf(count, page), ofEarlierColony }
}

async function readObservations(db: Db, { hiveId, filter, limit }: Page): Promise<Entry[]> {
  const rows = await db
    .select(getTableColumns(queenObservations))
    .from(queenObservations)
    .innerJoin(queens, eq(queens.id, queenObservations.queenId))
    .where(and(eq(queens.hiveId, hiveId), shows(filter, 'queen')))
    .orderBy(desc(queenObservations.date), desc(queenObservations.id))
    .limit(limit)
  return rows.map((row) => ({
    type: 'observation',
    id: row.id,
    at: dawnOf(row.date),
    observation: row,
  }))
}

/** Newest queen first, which is the order that arrivals and ends of one day keep. */
async function readReigns(db: Db, { hiveId, filter, since }: Page): Promise<Entry[]> {
  const reachesPage = or(isNull(queens.endedOn), gte(queens.endedOn, dayOf(since)))
  const all = await db
    .select()
    .from(queens)
    .where(and(eq(queens.hiveId, hiveId), reachesPage, shows(filter, 'queen')))
  const changes = await db
    .select({ at: events.at })
    .from(events)
    .where(
      and(
        eq(events.hiveId, hiveId),
        eq(events.kind, 'colonyChange'),
        gte(events.at, dawnOf(dayOf(since))),
      ),
    )
    .orderBy(events.at)
  // A queen has only days. On the day of a split or a death, she stands beside its entry.
  const timeOf = (day: string): string =>
    changes.find(({ at }) => dayOf(at) === day)?.at ?? dawnOf(day)

  return compact([currentQueen(all), ...pastQueens(all)]).flatMap((queen): Entry[] => {
    const { id, startedOn, endedOn } = queen
    const arrival = { type: 'arrival', id, at: timeOf(startedOn), queen } as const
    return endedOn ? [{ type: 'end', id, at: timeOf(endedOn), queen }, arrival] : [arrival]
  })
}

function dawnOf(day: string): string {
  return startOf(day).toISOString()
}
