import { LIMITS } from '@broodbook/domain/records'
import { eq, gte, sql, type SQL, type SQLWrapper, type Table } from 'drizzle-orm'
import { compact } from 'es-toolkit/array/compact'
import { orderBy } from 'es-toolkit/array/orderBy'
import { readMiteSettings, readPortions } from '@/core/data'
import {
  boxChanges,
  events,
  hives,
  honeyTakes,
  inspections,
  miteWashes,
  queenPlans,
  varroaCounts,
  weighings,
  type Db,
} from '@/core/journal'
import { shows, type Entry, type Filter, type Wanted } from './page'
import { READERS } from './readers'

const THE_BEGINNING = `${LIMITS.firstYear}-01-01T00:00:00.000Z`

/** A hive's newest records, of every type or of one. */
export async function readEntries(db: Db, wanted: Wanted): Promise<Entry[]> {
  const since = await findPageStart(db, wanted)
  const settings = await readMiteSettings(db, {
    ...wanted,
    which: eq(hives.id, wanted.hiveId),
    since,
  })
  const setting = settings.get(wanted.hiveId)
  if (!setting) return []
  const portions = await readPortions(db, {
    hiveIds: [wanted.hiveId],
    where: ({ at }) => gte(at, since),
  })
  const page = { ...wanted, ...setting, since, portions }
  const readers = compact(Object.values(READERS))
  const found = await Promise.all(readers.map((read) => read(db, page)))
  return orderBy(found.flat(), ['at'], ['desc']).slice(0, wanted.limit)
}

/** Reads only indexes, so that no table has to give a whole page of rows. */
async function findPageStart(db: Db, { hiveId, filter, limit }: Wanted): Promise<string> {
  const timesIn = (table: Table, kind: Filter | SQLWrapper): SQL =>
    sql`select at from ${table} where hive_id = ${hiveId} and ${shows(filter, kind)}`
  const times = [
    timesIn(inspections, 'inspection'),
    timesIn(events, events.kind),
    timesIn(honeyTakes, 'harvest'),
    timesIn(boxChanges, 'boxChange'),
    timesIn(varroaCounts, 'varroaCount'),
    timesIn(miteWashes, 'varroaCount'),
    timesIn(weighings, 'weighing'),
    timesIn(queenPlans, 'queen'),
  ]
  const last = await db.get<[string] | undefined>(
    sql`${sql.join(times, sql` union all `)} order by at desc limit 1 offset ${limit - 1}`,
  )
  return last?.[0] ?? THE_BEGINNING
}
