import { dayOf, startOf } from '@broodbook/domain/dates'
import { currentQueen, pastQueens } from '@broodbook/domain/queens'
import {
  EVENT_KINDS,
  type HiveEvent,
  type Inspection,
  type Queen,
  type QueenObservation,
  type VarroaCount,
} from '@broodbook/domain/records'
import { overlapsCount, restrictsHarvestOn } from '@broodbook/domain/treatments'
import { and, desc, eq, getTableColumns } from 'drizzle-orm'
import { compact } from 'es-toolkit/array/compact'
import { orderBy } from 'es-toolkit/array/orderBy'
import { omit } from 'es-toolkit/object/omit'
import { readQueens } from '@/core/events/queenChanges'
import { readTreatments } from '@/core/events/queries'
import {
  events,
  inspections,
  queenObservations,
  queens,
  varroaCounts,
  type Db,
} from '@/core/journal'

export const FILTERS = ['all', 'inspection', ...EVENT_KINDS, 'varroaCount', 'queen'] as const

export type Filter = (typeof FILTERS)[number]

export type Entry = { id: string; at: string } & (
  | { type: 'inspection'; inspection: Inspection }
  | { type: 'event'; event: HiveEvent; underTreatment: boolean }
  | { type: 'count'; count: Omit<VarroaCount, 'points'>; underTreatment: boolean }
  | { type: 'arrival' | 'end'; queen: Queen }
  | { type: 'observation'; observation: QueenObservation }
)

interface Wanted {
  hiveId: string
  filter: Filter
  limit: number
}

/** A hive's newest records, of every type or of one. */
export async function readEntries(db: Db, wanted: Wanted): Promise<Entry[]> {
  const found = await Promise.all(readersFor(wanted.filter).map((read) => read(db, wanted)))
  return orderBy(found.flat(), ['at'], ['desc']).slice(0, wanted.limit)
}

function readersFor(filter: Filter): (typeof readEntries)[] {
  if (filter === 'inspection') return [readInspections]
  if (filter === 'varroaCount') return [readCounts]
  if (filter === 'queen') return [readObservations, readReigns]
  if (filter !== 'all') return [readEvents]
  return [readInspections, readEvents, readCounts, readObservations, readReigns]
}

async function readInspections(db: Db, { hiveId, limit }: Wanted): Promise<Entry[]> {
  const rows = await db
    .select()
    .from(inspections)
    .where(eq(inspections.hiveId, hiveId))
    .orderBy(desc(inspections.at), desc(inspections.id))
    .limit(limit)
  return rows.map((row) => ({ type: 'inspection', id: row.id, at: row.at, inspection: row }))
}

async function readEvents(db: Db, { hiveId, filter, limit }: Wanted): Promise<Entry[]> {
  const kind = EVENT_KINDS.find((one) => one === filter)
  const treatments = await readTreatments(db, [hiveId])
  const rows = await db
    .select()
    .from(events)
    .where(and(eq(events.hiveId, hiveId), kind && eq(events.kind, kind)))
    .orderBy(desc(events.at), desc(events.id))
    .limit(limit)
  return rows.map((event) => ({
    type: 'event',
    id: event.id,
    at: event.at,
    event,
    underTreatment:
      event.kind === 'harvest' &&
      treatments.some((one) => restrictsHarvestOn(one, dayOf(event.at))),
  }))
}

async function readCounts(db: Db, { hiveId, limit }: Wanted): Promise<Entry[]> {
  const treatments = await readTreatments(db, [hiveId])
  const rows = await db
    .select(omit(getTableColumns(varroaCounts), ['points']))
    .from(varroaCounts)
    .where(eq(varroaCounts.hiveId, hiveId))
    .orderBy(desc(varroaCounts.at), desc(varroaCounts.id))
    .limit(limit)
  return rows.map((count) => ({
    type: 'count',
    id: count.id,
    at: count.at,
    count,
    underTreatment: treatments.some((one) => overlapsCount(one, count)),
  }))
}

async function readObservations(db: Db, { hiveId, limit }: Wanted): Promise<Entry[]> {
  const rows = await db
    .select(getTableColumns(queenObservations))
    .from(queenObservations)
    .innerJoin(queens, eq(queens.id, queenObservations.queenId))
    .where(eq(queens.hiveId, hiveId))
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
async function readReigns(db: Db, { hiveId }: Wanted): Promise<Entry[]> {
  const all = await readQueens(db, hiveId)
  return compact([currentQueen(all), ...pastQueens(all)]).flatMap((queen): Entry[] => {
    const { id, startedOn, endedOn } = queen
    const arrival = { type: 'arrival', id, at: dawnOf(startedOn), queen } as const
    return endedOn ? [{ type: 'end', id, at: dawnOf(endedOn), queen }, arrival] : [arrival]
  })
}

function dawnOf(day: string): string {
  return startOf(day).toISOString()
}
