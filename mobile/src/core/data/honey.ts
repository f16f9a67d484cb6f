import { dayOf, type DayRange } from '@broodbook/domain/dates'
import {
  mayBeOfBatch,
  portionsOf,
  type Entered,
  type Gathered,
  type Portion,
} from '@broodbook/domain/honey'
import { and, eq, not, sql, type SQL } from 'drizzle-orm'
import { compact } from 'es-toolkit/array/compact'
import { uniq } from 'es-toolkit/array/uniq'
import { memoize } from 'es-toolkit/function/memoize'
import { apiaries, events, hives, honeyLots, honeyTakes, isAmong, type Db } from '@/core/journal'
import { allAsJson } from './asJson'
import { during } from './yards'

type HoneyTable = typeof honeyTakes | typeof events

/** Whatever is left out does not narrow the choice. */
export interface HoneyWanted {
  hiveIds?: string[]
  days?: DayRange
  where?(table: HoneyTable): SQL | undefined
}

function meets({ hiveIds, days, where }: HoneyWanted, table: HoneyTable): SQL {
  const all = and(
    hiveIds && isAmong(table.hiveId, hiveIds),
    days && during(table.at, days),
    where?.(table),
  )
  return all ?? sql`true`
}

/** A deleted hive's records are left out, though they stay until the server has heard of it. */
async function readGathered(db: Db, where: (table: HoneyTable) => SQL): Promise<Gathered[]> {
  const dayAt = memoize((at: string) => dayOf(at))

  async function read(type: Gathered['type'], table: HoneyTable): Promise<Gathered[]> {
    const { id, hiveId, at, frames, lotId, actId } = table
    const isTake = type === 'honeyTake'
    const [found] = await db
      .select(
        allAsJson({
          id,
          hiveId,
          at,
          frames,
          lotId,
          actId,
          supersTaken: sql<number | null>`${isTake ? honeyTakes.supersTaken : null}`,
          honeyKg: sql<number | null>`${isTake ? null : events.honeyKg}`,
          isEstimate: sql<number | null>`${isTake ? null : events.isEstimate}`,
        }),
      )
      .from(table)
      .crossJoin(hives)
      .innerJoin(apiaries, eq(apiaries.id, hives.apiaryId))
      .where(and(eq(hives.id, hiveId), where(table)))
    return (found?.rows ?? []).map((row) => ({
      type,
      day: dayAt(row.at),
      ...row,
      isEstimate: Boolean(row.isEstimate),
    }))
  }
  return [...(await read('honeyTake', honeyTakes)), ...(await read('event', events))]
}

/** One hive's harvest alone does not show that its weight was entered for many. */
async function readHarvestsBeside(db: Db, gathered: Gathered[]): Promise<Entered[]> {
  const moments = uniq(gathered.filter(mayBeOfBatch).map((one) => one.at))
  if (moments.length === 0) return []
  const { at, honeyKg, actId } = events
  const [found] = await db
    .select(allAsJson({ at, honeyKg, actId }))
    .from(events)
    .where(and(eq(events.kind, 'harvest'), isAmong(at, moments)))
  return found?.rows ?? []
}

/** The wanted takes and harvests, and apart from them all the others in their lots. */
export async function readWholeLots(
  db: Db,
  wanted: HoneyWanted,
): Promise<{ portions: Portion[]; others: Portion[] }> {
  const own = await readGathered(db, (table) =>
    table === events ? sql`kind = 'harvest' and ${meets(wanted, table)}` : meets(wanted, table),
  )
  const lotIds = uniq(compact(own.map(({ lotId }) => lotId)))
  if (lotIds.length === 0)
    return { portions: portionsOf(own, [], await readHarvestsBeside(db, own)), others: [] }

  const mates = await readGathered(
    db,
    (table) => sql`${isAmong(table.lotId, lotIds)} and ${not(sql`(${meets(wanted, table)})`)}`,
  )
  const lots = await db.select().from(honeyLots).where(isAmong(honeyLots.id, lotIds))
  const gathered = [...own, ...mates]
  const all = portionsOf(gathered, lots, await readHarvestsBeside(db, gathered))
  const mateIds = new Set(mates.map(({ id }) => id))
  return {
    portions: all.filter(({ id }) => !mateIds.has(id)),
    others: all.filter(({ id }) => mateIds.has(id)),
  }
}

/** The one way to read honey. `honeyTotal` adds it up. */
export async function readPortions(db: Db, wanted: HoneyWanted): Promise<Portion[]> {
  return (await readWholeLots(db, wanted)).portions
}

/** Until then the honey book stays out of the keeper's way. */
export async function hasLotsOrTakes(db: Db): Promise<boolean> {
  const [found] = await db.get<[number]>(
    sql`select exists (select id from ${honeyTakes}) or exists (select id from ${honeyLots})`,
  )
  return found === 1
}
