import { livesOf, type Life } from '@broodbook/domain/hives'
import { PARENT_LINKS } from '@broodbook/domain/records'
import { and, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import { compact } from 'es-toolkit/array/compact'
import { groupBy } from 'es-toolkit/array/groupBy'
import { apiaries, columnsOf, events, hives, queens, recordTables, type Db } from '@/core/journal'
import { allAsJson } from './asJson'

/** When a hive last got new bees, or `''`. Its records from before then are another colony's. */
export function restockedAt(hiveId: string | SQLWrapper, before?: string): SQL<string> {
  const byThen = before ? sql`and restock.at < ${before}` : sql``
  return sql`coalesce((select max(restock.at) from ${events} as restock where restock.hive_id = ${hiveId}
    and restock.kind = 'colonyChange' and restock.change = 'restocked' ${byThen}), '')`
}

/** Every table of what happened to a hive at some instant. */
const HISTORY_TABLES = PARENT_LINKS.filter(
  ({ child, parent }) => parent === 'hive' && 'at' in columnsOf(child),
).map(({ child }) => recordTables[child])

/** The time of a hive's first or last record in each table, of those that meet a condition. */
function edgeTimes(edge: 'min' | 'max', which = sql`true`): SQL[] {
  return HISTORY_TABLES.map(
    (table) => sql`(select ${sql.raw(edge)}(record.at) from ${table} as record
      where record.hive_id = ${hives.id} and ${which})`,
  )
}

function asList(times: SQL[]): SQL<(string | null)[]> {
  return sql`json_array(${sql.join(times, sql`, `)})`
}

/** Each hive's colonies, oldest first, by its id. `which` is a condition on the hives table. */
export async function readLives(db: Db, which?: SQL): Promise<Map<string, Life[]>> {
  const firstQueenOn = sql`(select min(started_on) from ${queens} where hive_id = ${hives.id})`
  const [standing] = await db
    .select(
      allAsJson({
        id: hives.id,
        status: hives.status,
        origin: hives.origin,
        establishedOn: hives.establishedOn,
        times: asList([firstQueenOn, ...edgeTimes('min'), ...edgeTimes('max')]),
      }),
    )
    .from(hives)
    .innerJoin(apiaries, eq(apiaries.id, hives.apiaryId))
    .where(which)

  const { hiveId, at, change, direction, formerStatus, deathCause, origin } = events
  const times = asList([
    ...edgeTimes('max', sql`record.at < ${at}`),
    ...edgeTimes('min', sql`record.at > ${at}`),
  ])
  const mayStartOrEndLife = inArray(change, ['died', 'sold', 'merge', 'restocked'])
  const [allChanges] = await db
    .select(allAsJson({ hiveId, at, change, direction, formerStatus, deathCause, origin, times }))
    .from(events)
    .innerJoin(hives, eq(hives.id, hiveId))
    .where(and(eq(events.kind, 'colonyChange'), mayStartOrEndLife, which))

  const changesOf = groupBy(allChanges?.rows ?? [], (one) => one.hiveId)
  return new Map(
    standing?.rows.map((hive) => {
      const changes = changesOf[hive.id] ?? []
      const recordTimes = [hive, ...changes].flatMap((one) => compact(one.times))
      return [hive.id, livesOf({ ...hive, changes, recordTimes })]
    }),
  )
}

export async function readLivesOfHive(db: Db, hiveId: string): Promise<Life[]> {
  return (await readLives(db, eq(hives.id, hiveId))).get(hiveId) ?? []
}
