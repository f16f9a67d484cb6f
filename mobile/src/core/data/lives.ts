import { startOf } from '@broodbook/domain/dates'
import { hasEveryEntry, livesOf, type HiveHistory, type Life } from '@broodbook/domain/hives'
import { PARENT_LINKS } from '@broodbook/domain/records'
import { and, eq, getTableColumns, gt, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import { compact } from 'es-toolkit/array/compact'
import { groupBy } from 'es-toolkit/array/groupBy'
import { pick } from 'es-toolkit/object/pick'
import {
  apiaries,
  columnsOf,
  events,
  hives,
  isAmong,
  queens,
  recordTables,
  type Db,
} from '@/core/journal'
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

const HIVE_FIELDS = pick(getTableColumns(hives), ['id', 'status', 'origin', 'establishedOn'])

/** By hive id, each with the `times` that are selected for it. */
async function readLifeChanges(
  db: Db,
  which: SQL | undefined,
  times: SQL[],
): Promise<Record<string, (HiveHistory['changes'][number] & { times: (string | null)[] })[]>> {
  const { hiveId, at, change, direction, formerStatus, deathCause, origin } = events
  const fields = { hiveId, at, change, direction, formerStatus, deathCause, origin }
  const mayStartOrEndLife = inArray(change, ['died', 'sold', 'merge', 'restocked'])
  const [found] = await db
    .select(allAsJson({ ...fields, times: asList(times) }))
    .from(hives)
    .crossJoin(events)
    .where(and(eq(hiveId, hives.id), eq(events.kind, 'colonyChange'), mayStartOrEndLife, which))
  return groupBy(found?.rows ?? [], (one) => one.hiveId)
}

/** Each hive's colonies, oldest first, by its id. `which` is a condition on the hives table. */
export async function readLives(db: Db, which?: SQL): Promise<Map<string, Life[]>> {
  const firstQueenOn = sql`(select min(started_on) from ${queens} where hive_id = ${hives.id})`
  const times = asList([firstQueenOn, ...edgeTimes('min'), ...edgeTimes('max')])
  const [standing] = await db
    .select(allAsJson({ ...HIVE_FIELDS, times }))
    .from(hives)
    .innerJoin(apiaries, eq(apiaries.id, hives.apiaryId))
    .where(which)
  const changesOf = await readLifeChanges(db, which, [
    ...edgeTimes('max', sql`record.at < ${events.at}`),
    ...edgeTimes('min', sql`record.at > ${events.at}`),
  ])

  return new Map(
    standing?.rows.map((hive) => {
      const changes = changesOf[hive.id] ?? []
      const recordTimes = [hive, ...changes].flatMap((one) => compact(one.times))
      return [hive.id, livesOf({ ...hive, changes, recordTimes })]
    }),
  )
}

/**
 * Like `readLives` for every hive, but true only of the days from `fromDay` on: earlier colonies may
 * run together as one. That spares most hives a search through their records and earlier years.
 */
export async function readLivesFrom(db: Db, fromDay: string): Promise<Map<string, Life[]>> {
  const [standing] = await db
    .select(allAsJson(HIVE_FIELDS))
    .from(hives)
    .innerJoin(apiaries, eq(apiaries.id, hives.apiaryId))
  const lastStart = restockedAt(hives.id, startOf(fromDay).toISOString())
  const changesOf = await readLifeChanges(db, gt(events.at, lastStart), [])

  const lives = new Map<string, Life[]>()
  const unclear: string[] = []
  for (const hive of standing?.rows ?? []) {
    const history = { changes: changesOf[hive.id] ?? [], recordTimes: [], ...hive }
    if (hive.establishedOn < fromDay && hasEveryEntry(history)) lives.set(hive.id, livesOf(history))
    else unclear.push(hive.id)
  }
  return new Map([...lives, ...(await readLives(db, isAmong(hives.id, unclear)))])
}

export async function readLivesOfHive(db: Db, hiveId: string): Promise<Life[]> {
  return (await readLives(db, eq(hives.id, hiveId))).get(hiveId) ?? []
}
