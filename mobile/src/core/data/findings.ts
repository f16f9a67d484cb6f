import {
  ENOUGH_FRAMES_OF_STORES,
  lowStores,
  type Feed,
  type LowStores,
  type NoEggs,
  type Suspicion,
} from '@broodbook/domain/needs'
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm'
import { alias } from 'drizzle-orm/sqlite-core'
import { events, hives, inspections, queens, suspectsFoulbrood, type Db } from '@/core/journal'
import { allAsJson } from './asJson'
import { newestInspection } from './newestInspection'

// Each of these gives its findings by hive id, and takes a condition on the hives table.
// A cross join makes SQLite start at the table that is named first.

const last = alias(inspections, 'last')
const earlier = alias(inspections, 'earlier')

/** The earliest open suspicion of foulbrood, also of an earlier colony: its spores stay in the box. */
export async function readSuspicions(
  db: Db,
  which?: SQL,
): Promise<Map<string, Suspicion & { name: string }>> {
  const rows = await db
    .select({ hiveId: hives.id, name: hives.name, id: inspections.id, at: inspections.at })
    .from(inspections)
    .crossJoin(hives)
    .where(and(suspectsFoulbrood, eq(hives.id, inspections.hiveId), which))
    .orderBy(desc(inspections.at))
  return new Map(rows.map(({ hiveId, ...suspicion }) => [hiveId, suspicion]))
}

const feedsAroundAndSince = sql<Feed[]>`json((
  select json_group_array(json_object('at', fed.at, 'feedType', feed_type, 'amountKg', amount_kg))
  from ${events} as fed
  where fed.hive_id = hives.id and fed.kind = 'feeding' and fed.at >= date(last.at, '-1 day')
))`

export async function readLowStores(db: Db, which?: SQL): Promise<Map<string, LowStores | null>> {
  const { hiveId, id, at, framesOfStores } = last
  const isLastCount = sql`last.rowid = ${newestInspection(sql`frames_of_stores is not null`)}`
  const [found] = await db
    .select(allAsJson({ hiveId, id, at, framesOfStores, feeds: feedsAroundAndSince }))
    .from(hives)
    .crossJoin(last)
    .where(and(isLastCount, lt(framesOfStores, ENOUGH_FRAMES_OF_STORES), which))
  return new Map(found?.rows.map((count) => [count.hiveId, lowStores([count], count.feeds)]))
}

const gotQueenSince = sql`exists (select 1 from ${queens} as came
  where came.hive_id = hives.id and came.started_on >= date(earlier.at, 'localtime') and (
    came.origin = 'purchased' or exists (select 1 from ${events} as joining
      where joining.act_id = came.act_id and joining.change in ('split', 'merge'))))`

/** `noEggsTwice`, as a query. */
export async function readNoEggs(db: Db, which?: SQL): Promise<Map<string, NoEggs>> {
  const isCheck = sql`eggs_seen is not null`
  const rows = await db
    .select({ hiveId: last.hiveId, id: last.id, at: last.at, firstAt: earlier.at })
    .from(hives)
    .crossJoin(last)
    .crossJoin(earlier)
    .where(
      and(
        sql`last.rowid = ${newestInspection(isCheck)} and not last.eggs_seen`,
        sql`earlier.rowid = ${newestInspection(sql`${isCheck} and id <> last.id`)}`,
        sql`not earlier.eggs_seen and not ${gotQueenSince}`,
        which,
      ),
    )
  return new Map(rows.map(({ hiveId, ...checks }) => [hiveId, checks]))
}
