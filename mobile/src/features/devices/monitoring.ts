import { dayOf } from '@broodbook/domain/dates'
import {
  weightChange,
  type Reading,
  type Weighing,
  type WeightChange,
} from '@broodbook/domain/devices'
import type { Figure } from '@broodbook/domain/figures'
import type { EventKind } from '@broodbook/domain/records'
import { subDays } from 'date-fns/subDays'
import { and, eq, getTableColumns, gte, inArray, isNotNull, sql } from 'drizzle-orm'
import { sortBy } from 'es-toolkit/array/sortBy'
import { duringAssignment, readWeights } from '@/core/data'
import {
  assignments,
  devices,
  events,
  hives,
  honeyTakes,
  inspections,
  readings,
  toRows,
  weighings,
  type Db,
} from '@/core/journal'
import { readScaleDays } from './dailyWeights'
import { readDevices, type StoredDevice } from './deviceList'

/** A device that is or was on the hive, with what it read there, oldest first. */
export interface Source {
  device: StoredDevice
  readings: Reading[]
}

export interface Monitoring {
  since: string
  sources: Source[]
  /** The hive's weight as every screen gives it, also if that is older than `since`. */
  latest: Figure | null
  /** Oldest first. */
  byHand: Weighing[]
  change: WeightChange | null
  /** Feeds and harvests. */
  events: { at: string; kind: EventKind }[]
}

export async function readMonitoring(db: Db, hiveId: string, since: string): Promise<Monitoring> {
  return {
    since,
    sources: await readSources(db, hiveId, since),
    change: await readChange(db, hiveId, since),
    latest: (await readWeights(db, eq(hives.id, hiveId))).get(hiveId) ?? null,
    byHand: await readByHand(db, hiveId, since),
    events: await db
      .select({ at: events.at, kind: events.kind })
      .from(events)
      .where(
        and(
          eq(events.hiveId, hiveId),
          gte(events.at, since),
          inArray(events.kind, ['feeding', 'harvest']),
        ),
      )
      .unionAll(
        db
          .select({ at: honeyTakes.at, kind: sql<EventKind>`'harvest'` })
          .from(honeyTakes)
          .where(and(eq(honeyTakes.hiveId, hiveId), gte(honeyTakes.at, since))),
      ),
  }
}

async function readByHand(db: Db, hiveId: string, since: string): Promise<Weighing[]> {
  const weighedIn = (table: typeof inspections | typeof weighings): Promise<Weighing[]> =>
    db
      .select({ at: table.at, weightKg: sql<number>`${table.weightKg}` })
      .from(table)
      .where(and(eq(table.hiveId, hiveId), gte(table.at, since), isNotNull(table.weightKg)))
  return sortBy([...(await weighedIn(inspections)), ...(await weighedIn(weighings))], ['at'])
}

/** The week before is read too, since a step is told from a flow by the days around it. */
async function readChange(db: Db, hiveId: string, since: string): Promise<WeightChange | null> {
  const days = await readScaleDays(db, hiveId, subDays(since, 7))
  return weightChange(days.filter(({ at }) => dayOf(at) >= dayOf(since)))
}

async function readSources(db: Db, hiveId: string, since: string): Promise<Source[]> {
  const onHive = eq(assignments.hiveId, hiveId)
  const ids = db.select({ id: assignments.deviceId }).from(assignments).where(onHive)
  const found = await readDevices(db, inArray(devices.id, ids))
  const values = await db
    .select(getTableColumns(readings))
    .from(assignments)
    .innerJoin(readings, and(gte(readings.at, since), duringAssignment(readings)))
    .where(onHive)
    .orderBy(readings.at)
    .values()
  const rows = toRows(getTableColumns(readings), values)
  return found
    .map((device) => ({
      device,
      readings: rows.filter(({ deviceId }) => deviceId === device.id),
    }))
    .filter((source) => source.device.hiveId === hiveId || source.readings.length > 0)
}
