import { hiveStatus } from '@broodbook/domain/hives'
import type { Hive, Queen } from '@broodbook/domain/records'
import { and, sql, type SQL } from 'drizzle-orm'
import { groupBy } from 'es-toolkit/array/groupBy'
import { hives, queens, readRows, type Db } from '@/core/journal'
import { hasItsParent } from './acts'
import { allAsJson } from './asJson'

export type QueenGlance = Pick<
  Queen,
  'id' | 'hiveId' | 'year' | 'markColor' | 'startedOn' | 'endedOn'
>

/** Null sorts first, so this is null for a hive with an open queen. */
const firstEnd = sql`(select ended_on from ${queens} as own
  where own.hive_id = hives.id and (ended_on is null or restock_act_id is null)
  order by ended_on limit 1)`

/**
 * Enough of each hive's queens to tell its status by, however many it has had: the open ones, or
 * else one that has ended. By hive id. `which` is a condition on the hives table.
 */
export async function readDecidingQueens(
  db: Db,
  which?: SQL,
): Promise<Record<string, QueenGlance[]>> {
  const { id, hiveId, year, markColor, startedOn, endedOn } = queens
  const [found] = await db
    .select(allAsJson({ id, hiveId, year, markColor, startedOn, endedOn }))
    .from(hives)
    .crossJoin(queens)
    .where(and(sql`${hiveId} = ${hives.id} and ${endedOn} is ${firstEnd}`, which))
  return groupBy(found?.rows ?? [], (queen) => queen.hiveId)
}

/** Every hive's record, with the status that is shown in place of the one that is stored. */
export async function readHivesAsShown(db: Db): Promise<Hive[]> {
  const queensOf = await readDecidingQueens(db)
  const all = await readRows(db, hives, and(...hasItsParent('hive')))
  return all.map((hive) => ({ ...hive, status: hiveStatus(hive.status, queensOf[hive.id] ?? []) }))
}
