import { LIMITS } from '@broodbook/domain/records'
import { eq, gte, sql } from 'drizzle-orm'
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
import { shows, type Entry, type Wanted } from './page'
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
  const last = await db.get<[string] | undefined>(sql`
    select at from ${inspections} where hive_id = ${hiveId} and ${shows(filter, 'inspection')}
    union all
    select at from ${events} where hive_id = ${hiveId} and ${shows(filter, events.kind)}
    union all
    select at from ${honeyTakes} where hive_id = ${hiveId} and ${shows(filter, 'harvest')}
    union all
    select at from ${boxChanges} where hive_id = ${hiveId} and ${shows(filter, 'boxChange')}
    union all
    select at from ${varroaCounts} where hive_id = ${hiveId} and ${shows(filter, 'varroaCount')}
    union all
    select at from ${miteWashes} where hive_id = ${hiveId} and ${shows(filter, 'varroaCount')}
    union all
    select at from ${weighings} where hive_id = ${hiveId} and ${shows(filter, 'weighing')}
    union all
    select at from ${queenPlans} where hive_id = ${hiveId} and ${shows(filter, 'queen')}
    order by at desc limit 1 offset ${limit - 1}`)
  return last?.[0] ?? THE_BEGINNING
}
