import { dayOf } from '@broodbook/domain/dates'
import { LIVING_STATUSES } from '@broodbook/domain/hives'
import type { Hive } from '@broodbook/domain/records'
import type { Colony } from '@broodbook/domain/season'
import { and, eq, inArray, notInArray, sql } from 'drizzle-orm'
import { groupBy } from 'es-toolkit/array/groupBy'
import { mapValues } from 'es-toolkit/object/mapValues'
import { events, hives, inspections, type Db } from '@/core/journal'

interface Dated {
  hiveId: string
  at: string
}

export const isDeath = and(eq(events.kind, 'colonyChange'), eq(events.change, 'died'))

/** The last record in a table of each hive that is dead, sold or merged. */
function lastRecords(db: Db, table: typeof events | typeof inspections): Promise<Dated[]> {
  const gone = db
    .select({ id: hives.id })
    .from(hives)
    .where(notInArray(hives.status, LIVING_STATUSES))
  return db
    .select({ hiveId: table.hiveId, at: sql<string>`max(${table.at})` })
    .from(table)
    .where(inArray(table.hiveId, gone))
    .groupBy(table.hiveId)
}

function daysByHive(records: Dated[]): Record<string, string[]> {
  return mapValues(
    groupBy(records, ({ hiveId }) => hiveId),
    (own) => own.map(({ at }) => dayOf(at)).sort(),
  )
}

export async function readColonies(db: Db, all: Hive[]): Promise<Colony[]> {
  const deaths = daysByHive(
    await db.select({ hiveId: events.hiveId, at: events.at }).from(events).where(isDeath),
  )
  const last = daysByHive([
    ...(await lastRecords(db, events)),
    ...(await lastRecords(db, inspections)),
  ])
  return all.map((hive) => ({
    ...hive,
    diedOn: deaths[hive.id] ?? [],
    lastRecordOn: last[hive.id]?.at(-1) ?? hive.establishedOn,
  }))
}
