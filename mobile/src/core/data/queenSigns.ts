import { latestOf } from '@broodbook/domain/dates'
import { areCellsPlannedFor, goneBy, sightingIn, type Sighting } from '@broodbook/domain/raising'
import { and, inArray, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/sqlite-core'
import { events, hives, inspections, queenPlans, queens, type Db } from '@/core/journal'
import { restockedAt } from './lives'
import { newestInspection } from './newestInspection'

const seen = alias(inspections, 'seen')

const ownPlanAt = sql<string | null>`(select max(at) from ${queenPlans}
  where hive_id = hives.id and at >= ${restockedAt(sql`hives.id`)})`

const itsSplits = sql`${events} as split
  where split.hive_id = hives.id and split.kind = 'colonyChange' and split.change = 'split'`

const plannedSplitAt = sql<string | null>`(select max(at) from ${itsSplits}
  and exists (select 1 from ${queenPlans} where queen_plans.act_id = split.act_id))`

/** Of these hives, those whose last charged cells `areCellsPlannedFor` holds for. */
export async function readCellsPlannedFor(db: Db, hiveIds: string[]): Promise<Set<string>> {
  if (hiveIds.length === 0) return new Set()
  const isLastWithCells = sql`seen.rowid = ${newestInspection(sql`swarm_signs = 'chargedCells'`)}`
  const rows = await db
    .select({ hiveId: hives.id, at: seen.at, eggsSeen: seen.eggsSeen, ownPlanAt, plannedSplitAt })
    .from(hives)
    .crossJoin(seen)
    .where(and(inArray(hives.id, hiveIds), isLastWithCells))
  return new Set(rows.filter((row) => areCellsPlannedFor(row, row)).map(({ hiveId }) => hiveId))
}

/** By hive id, for these queenless hives. */
export async function readSightings(
  db: Db,
  hiveIds: string[],
): Promise<Map<string, Sighting | null>> {
  if (hiveIds.length === 0) return new Map()
  const isCheck = sql`(queen_seen = 'yes' or eggs_seen is not null)`
  const isLastToEnd = sql`queens.rowid = (select rowid from ${queens}
    where hive_id = hives.id order by ended_on desc, updated_at desc limit 1)`
  const rows = await db
    .select({
      hiveId: hives.id,
      check: { id: seen.id, at: seen.at, queenSeen: seen.queenSeen, eggsSeen: seen.eggsSeen },
      endedOn: queens.endedOn,
      enteredAt: queens.updatedAt,
      splitAt: sql<string | null>`(select max(at) from ${itsSplits})`,
      ownPlanAt,
    })
    .from(hives)
    .crossJoin(seen)
    .leftJoin(queens, isLastToEnd)
    .where(and(inArray(hives.id, hiveIds), sql`seen.rowid = ${newestInspection(isCheck)}`))

  return new Map(
    rows.map(({ hiveId, check, endedOn, enteredAt, ...row }) => {
      const endedAt = endedOn && enteredAt && goneBy(endedOn, enteredAt)
      const queenLeftAt = latestOf([endedAt, row.splitAt, row.ownPlanAt])
      return [hiveId, sightingIn(check, queenLeftAt ?? null)]
    }),
  )
}
