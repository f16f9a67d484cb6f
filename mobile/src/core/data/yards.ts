import { shiftDay, startOf } from '@broodbook/domain/dates'
import type { Yards } from '@broodbook/domain/hives'
import type { EventKind } from '@broodbook/domain/records'
import { and, eq, getTableColumns, gte, inArray, lt, type SQL } from 'drizzle-orm'
import { apiaries, events, hives, type Db } from '@/core/journal'
import { readApiaries } from './hives'

export async function readYards(db: Db): Promise<Yards> {
  const { hiveId, at, fromApiaryId, fromApiaryName, formerName } = events
  return {
    apiaries: await readApiaries(db),
    hives: await db
      .select(getTableColumns(hives))
      .from(hives)
      .innerJoin(apiaries, eq(apiaries.id, hives.apiaryId)),
    moves: await db
      .select({ hiveId, at, fromApiaryId, fromApiaryName, formerName })
      .from(events)
      .where(and(eq(events.kind, 'colonyChange'), inArray(events.change, ['moved', 'renamed']))),
  }
}

/** Events of one kind from one calendar day through another. */
export function eventsDuring(kind: EventKind, days: { from: string; to: string }): SQL | undefined {
  return and(
    eq(events.kind, kind),
    gte(events.at, startOf(days.from).toISOString()),
    lt(events.at, startOf(shiftDay(days.to, 1)).toISOString()),
  )
}
