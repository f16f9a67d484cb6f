import { shiftDay, startOf, type DayRange } from '@broodbook/domain/dates'
import type { Yards } from '@broodbook/domain/hives'
import type { EventKind } from '@broodbook/domain/records'
import { and, eq, getTableColumns, gte, inArray, lt, type Column, type SQL } from 'drizzle-orm'
import { omit } from 'es-toolkit/object/omit'
import { apiaries, events, hives, type Db } from '@/core/journal'
import { allAsJson, asJson } from './asJson'
import { readApiaries } from './hives'

interface Reach {
  /** A condition on the hives table. */
  which?: SQL
  /** Earlier moves are left out, so no earlier record can be placed. */
  fromDay?: string
}

export async function readYards(db: Db, { which, fromDay }: Reach = {}): Promise<Yards> {
  const { hiveId, at, fromApiaryId, fromApiaryName, formerName } = events
  const isMove = and(eq(events.kind, 'colonyChange'), inArray(events.change, ['moved', 'renamed']))
  const [standing] = await db
    .select(allAsJson(omit(getTableColumns(hives), ['updatedAt', 'fieldTimes'])))
    .from(hives)
    .innerJoin(apiaries, eq(apiaries.id, hives.apiaryId))
    .where(which)
  const moves = await db
    .select(asJson({ hiveId, at, fromApiaryId, fromApiaryName, formerName }))
    .from(events)
    .innerJoin(hives, eq(hives.id, hiveId))
    .where(and(isMove, which, fromDay ? gte(at, startOf(fromDay).toISOString()) : undefined))
  return {
    apiaries: await readApiaries(db),
    hives: standing?.rows ?? [],
    moves: moves.map(({ row }) => row),
  }
}

/** Whether an instant lies from one calendar day through another. */
export function during(at: Column, days: DayRange): SQL | undefined {
  return and(
    gte(at, startOf(days.from).toISOString()),
    lt(at, startOf(shiftDay(days.to, 1)).toISOString()),
  )
}

export function eventsDuring(kind: EventKind, days: DayRange): SQL | undefined {
  return and(eq(events.kind, kind), during(events.at, days))
}
