import { dayOf, shiftDay } from '@broodbook/domain/dates'
import {
  DAYS_UNTIL_NATURAL,
  levelsOf,
  type Board,
  type MiteLevel,
  type MiteSetting,
  type Wash,
} from '@broodbook/domain/mites'
import { MAX_DROP_DAYS } from '@broodbook/domain/records'
import { hemisphereAt } from '@broodbook/domain/season'
import { and, eq, getTableColumns, gte, sql, type SQL } from 'drizzle-orm'
import { groupBy } from 'es-toolkit/array/groupBy'
import { pick } from 'es-toolkit/object/pick'
import { apiaries, hives, miteWashes, varroaCounts, type Db } from '@/core/journal'
import { readTreatments, type GivenTreatment } from './events'
import { restockedAt } from './lives'

export interface HiveMiteSetting extends MiteSetting {
  courses: GivenTreatment[]
}

/** A colony's counts and treatments, both oldest first. */
export type ColonyMites = HiveMiteSetting & { levels: MiteLevel[] }

export interface MiteQuery {
  /** A condition on the hives table. */
  which?: SQL
  /** The instant of the oldest count that is wanted. */
  since: string
  miteLimits: boolean
}

type CountTable = typeof varroaCounts | typeof miteWashes
type Count = (Board | Wash) & { hiveId: string }

/** What each hive's counts are judged by, by its id. It holds for earlier colonies too. */
export async function readMiteSettings(
  db: Db,
  { which, since, miteLimits }: MiteQuery,
): Promise<Map<string, HiveMiteSetting & { restockedAt: string }>> {
  const everyApiary = await db.select({ lat: apiaries.lat }).from(apiaries)
  const rows = await db
    .select({ id: hives.id, lat: apiaries.lat, restockedAt: restockedAt(hives.id) })
    .from(hives)
    .innerJoin(apiaries, eq(apiaries.id, hives.apiaryId))
    .where(which)
  const fromDay = shiftDay(dayOf(since), -MAX_DROP_DAYS - DAYS_UNTIL_NATURAL)
  const given = await readTreatments(
    db,
    rows.map(({ id }) => id),
    fromDay,
  )
  const coursesOf = groupBy(given, ({ hiveId }) => hiveId)
  return new Map(
    rows.map((hive) => {
      const hemisphere = hemisphereAt(hive, everyApiary)
      const courses = coursesOf[hive.id] ?? []
      return [hive.id, { courses, hemisphere, miteLimits, restockedAt: hive.restockedAt }]
    }),
  )
}

/** Of each hive's present colony. */
async function readCounts(
  db: Db,
  which: SQL | undefined,
  isWanted: (table: CountTable) => SQL | undefined,
): Promise<Count[]> {
  const ofColony = (table: CountTable): SQL | undefined =>
    and(which, isWanted(table), gte(table.at, restockedAt(hives.id)))
  const board = ['id', 'hiveId', 'at', 'days', 'perDay', 'severity'] as const
  const wash = ['id', 'hiveId', 'at', 'mites', 'bees'] as const
  // A cross join makes SQLite go hive by hive, and never through years of counts.
  return [
    ...(await db
      .select(pick(getTableColumns(varroaCounts), board))
      .from(hives)
      .crossJoin(varroaCounts)
      .where(ofColony(varroaCounts))),
    ...(await db
      .select(pick(getTableColumns(miteWashes), wash))
      .from(hives)
      .crossJoin(miteWashes)
      .where(ofColony(miteWashes))),
  ]
}

async function judge(db: Db, counts: Count[], query: MiteQuery): Promise<Map<string, ColonyMites>> {
  const countsOf = groupBy(counts, ({ hiveId }) => hiveId)
  const settings = await readMiteSettings(db, query)
  return new Map(
    [...settings].map(([hiveId, ofHive]) => {
      const courses = ofHive.courses.filter(({ at }) => at >= ofHive.restockedAt)
      const setting = { ...ofHive, courses }
      return [hiveId, { ...setting, levels: levelsOf(countsOf[hiveId] ?? [], setting) }]
    }),
  )
}

/** By hive id. */
export async function readMites(db: Db, query: MiteQuery): Promise<Map<string, ColonyMites>> {
  const counts = await readCounts(db, query.which, ({ hiveId, at }) =>
    and(eq(hiveId, hives.id), gte(at, query.since)),
  )
  return judge(db, counts, query)
}

/** Like `readMites`, with only each colony's latest board and latest wash, however old. */
export async function readLatestMites(
  db: Db,
  query: Omit<MiteQuery, 'since'>,
): Promise<Map<string, ColonyMites>> {
  const counts = await readCounts(
    db,
    query.which,
    (table) => sql`${table}.rowid = (select rowid from ${table} as own
      where own.hive_id = ${hives.id} order by own.at desc, own.id desc limit 1)`,
  )
  const [since] = counts.map(({ at }) => at).sort()
  return since ? judge(db, counts, { ...query, since }) : new Map()
}
