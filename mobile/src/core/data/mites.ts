import { dayOf, shiftDay } from '@broodbook/domain/dates'
import { cutoffFor } from '@broodbook/domain/hives'
import {
  DAYS_A_COUNT_HOLDS,
  DAYS_UNTIL_NATURAL,
  levelOf,
  levelsOf,
  tooManyMites,
  type Board,
  type MiteLevel,
  type MiteSetting,
  type Wash,
} from '@broodbook/domain/mites'
import { MAX_DROP_DAYS } from '@broodbook/domain/records'
import { hemisphereAt, type Hemisphere } from '@broodbook/domain/season'
import { and, eq, getTableColumns, gte, inArray, sql, type SQL } from 'drizzle-orm'
import { groupBy } from 'es-toolkit/array/groupBy'
import { uniq } from 'es-toolkit/array/uniq'
import { memoize } from 'es-toolkit/function/memoize'
import { pick } from 'es-toolkit/object/pick'
import { apiaries, events, hives, miteWashes, varroaCounts, type Db } from '@/core/journal'
import { allAsJson } from './asJson'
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

async function readPlaces(
  db: Db,
  which?: SQL,
): Promise<{ id: string; hemisphere: Hemisphere; restockedAt: string }[]> {
  const everyApiary = await db.select({ lat: apiaries.lat }).from(apiaries)
  const [found] = await db
    .select(allAsJson({ id: hives.id, lat: apiaries.lat, restockedAt: restockedAt(hives.id) }))
    .from(hives)
    .innerJoin(apiaries, eq(apiaries.id, hives.apiaryId))
    .where(which)
  const hemisphereOfLat = memoize((lat: number | null) => hemisphereAt({ lat }, everyApiary))
  return (found?.rows ?? []).map(({ id, lat, restockedAt }) => ({
    id,
    hemisphere: hemisphereOfLat(lat),
    restockedAt,
  }))
}

/** The treatments that can bear on a count from `since` on, by hive id. */
async function readCourses(
  db: Db,
  hiveIds: string[],
  since: string,
): Promise<Record<string, GivenTreatment[]>> {
  const fromDay = shiftDay(dayOf(since), -MAX_DROP_DAYS - DAYS_UNTIL_NATURAL)
  return groupBy(await readTreatments(db, hiveIds, fromDay), ({ hiveId }) => hiveId)
}

/** What each hive's counts are judged by, by its id. It holds for earlier colonies too. */
export async function readMiteSettings(
  db: Db,
  { which, since, miteLimits }: MiteQuery,
): Promise<Map<string, HiveMiteSetting & { restockedAt: string }>> {
  const places = await readPlaces(db, which)
  const coursesOf = await readCourses(
    db,
    places.map(({ id }) => id),
    since,
  )
  return new Map(
    places.map(({ id, ...place }) => [id, { ...place, courses: coursesOf[id] ?? [], miteLimits }]),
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
      .select(allAsJson(pick(getTableColumns(varroaCounts), board)))
      .from(hives)
      .crossJoin(varroaCounts)
      .where(ofColony(varroaCounts))),
    ...(await db
      .select(allAsJson(pick(getTableColumns(miteWashes), wash)))
      .from(hives)
      .crossJoin(miteWashes)
      .where(ofColony(miteWashes))),
  ].flatMap<Count>(({ rows }) => rows)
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

function isLatest(table: CountTable): SQL {
  return sql`${table}.rowid = (select rowid from ${table} as own
    where own.hive_id = ${hives.id} order by own.at desc, own.id desc limit 1)`
}

/**
 * Looks back a year, which no treatment outlasts. It errs by two days, for time zones, and takes
 * any series, since only its passes together tell its end.
 */
const mayFollowTreatment = sql`exists (select 1 from ${events} as given
  where given.hive_id = ${hives.id} and given.kind = 'treatment' and given.at < ${varroaCounts.at}
    and given.at > date(${varroaCounts.at}, '-1 year')
    and (given.course_id is not null or julianday(coalesce(given.last_day_on, given.at))
      + ${DAYS_UNTIL_NATURAL} + 2 >= julianday(${varroaCounts.at}) - ${varroaCounts.days}))`

/** Most boards show a natural drop, and their hives' treatments need not be read. */
async function readCoursesOfLatestBoards(
  db: Db,
  which?: SQL,
): Promise<Record<string, GivenTreatment[]>> {
  const boards = await db
    .select({ hiveId: hives.id, at: varroaCounts.at })
    .from(hives)
    .crossJoin(varroaCounts)
    .where(and(which, isLatest(varroaCounts), mayFollowTreatment))
    .orderBy(varroaCounts.at)
  const hiveIds = boards.map(({ hiveId }) => hiveId)
  return boards[0] ? readCourses(db, hiveIds, boards[0].at) : {}
}

/** Each colony's latest board or wash, however old, by hive id. */
export async function readLatestMites(
  db: Db,
  { which, miteLimits }: Omit<MiteQuery, 'since'>,
): Promise<Map<string, MiteLevel>> {
  const latest = new Map<string, Count>()
  for (const count of await readCounts(db, which, isLatest)) {
    if (count.at >= (latest.get(count.hiveId)?.at ?? '')) latest.set(count.hiveId, count)
  }
  const coursesOf = await readCoursesOfLatestBoards(db, which)

  const levels = new Map<string, MiteLevel>()
  for (const { id, hemisphere, restockedAt } of await readPlaces(db, which)) {
    const count = latest.get(id)
    const courses = coursesOf[id]?.filter(({ at }) => at >= restockedAt) ?? []
    if (count) levels.set(id, levelOf(count, { courses, hemisphere, miteLimits }))
  }
  return levels
}

/** By hive id, for those that need attention if the keeper has the limits on. */
export async function readTooManyMites(db: Db, which?: SQL): Promise<Map<string, MiteLevel>> {
  const now = new Date()
  const since = cutoffFor(DAYS_A_COUNT_HOLDS, now).instant
  // Every list of hives runs this, so SQL leaves out the counts that are plainly old or answered.
  const counts = await readCounts(db, which, (table) =>
    and(
      isLatest(table),
      gte(table.at, since),
      sql`not exists (select 1 from ${events} as given
      where given.hive_id = ${hives.id} and given.kind = 'treatment' and given.at > ${table.at})`,
    ),
  )
  if (counts.length === 0) return new Map()
  const counted = inArray(hives.id, uniq(counts.map(({ hiveId }) => hiveId)))
  const colonies = await judge(db, counts, { which: counted, since, miteLimits: true })
  const today = dayOf(now)
  return new Map(
    [...colonies].flatMap(([hiveId, { levels, courses }]) => {
      const level = tooManyMites(levels, courses, today)
      return level ? [[hiveId, level] as const] : []
    }),
  )
}
