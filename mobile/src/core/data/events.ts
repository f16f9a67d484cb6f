import { dayOf } from '@broodbook/domain/dates'
import type { HiveEvent, Task } from '@broodbook/domain/records'
import {
  asPlanned,
  coursesOf,
  restrictsHarvestOn,
  type Course,
  type Treatment,
} from '@broodbook/domain/treatments'
import { and, desc, getTableColumns, isNotNull, sql, type SQL } from 'drizzle-orm'
import { groupBy } from 'es-toolkit/array/groupBy'
import { pick } from 'es-toolkit/object/pick'
import {
  events,
  hives,
  isAmong,
  latestEndOfWithdrawal,
  productOrFeed,
  tasks,
  toRows,
  type Db,
} from '@/core/journal'
import { hivesAwaitingTask, isOpenTask } from './openTasks'
import type { Work } from './work'

const MAX_CHOICES = 6

/** The last use of each product or feed, in any hive, the most recent first. */
export function readLastUses(db: Db, kind: 'treatment' | 'feeding'): Promise<HiveEvent[]> {
  // It hops through the index from one name to the next, past all the uses of each.
  const isLastUse = sql`events.rowid in (
    with recursive names(used) as (
      select ''
      union all
      select (select min(${productOrFeed}) from ${events} where ${productOrFeed} > used)
      from names where used is not null
    )
    select (select events.rowid from ${events} cross join ${hives} on hives.id = hive_id
      where kind = ${kind} and ${productOrFeed} = used order by at desc, events.rowid limit 1)
    from names)`
  return db
    .select()
    .from(events)
    .where(isLastUse)
    .orderBy(desc(events.at), productOrFeed)
    .limit(MAX_CHOICES)
}

const PASS_FIELDS = [
  ...['id', 'hiveId', 'product', 'at', 'lastDayOn', 'withdrawalDays', 'withdrawalEndsOn'],
  ...['courseId', 'pass', 'passes', 'passEveryDays'],
] as const

export type GivenTreatment = Course<Pick<HiveEvent, (typeof PASS_FIELDS)[number]>>

/** An open task of a course, with the hives that it is for. */
export type CourseTask = Task & { hiveIds: string[] }

/**
 * Whether an event is a treatment of these hives that may last until a day, with its withdrawal. A
 * pass lasts as long as its series. It errs by a day, for time zones.
 */
export function mayLastUntil(day: string, hiveIds: string[]): SQL {
  // The plus keeps SQLite from going through each hive's history.
  const ofHives = isAmong(sql`+hive_id`, hiveIds)
  const lasts = sql`kind = 'treatment' and ${latestEndOfWithdrawal} >= julianday(${day})`
  return sql`events.rowid in (
    select rowid from ${events} where ${ofHives} and ${lasts}
    union all select rowid from ${events} where ${ofHives} and course_id in (
      select course_id from ${events} where +course_id is not null and ${lasts}
      union all select course_id from ${tasks} where course_id is not null and ${isOpenTask}))`
}

export function readCourseTasks(db: Db): Promise<CourseTask[]> {
  const hiveIds = sql`(select json_group_array(hive_id) from (${hivesAwaitingTask}))`
  return db
    .select({ ...getTableColumns(tasks), hiveIds: hiveIds.mapWith(JSON.parse) })
    .from(tasks)
    .where(and(isNotNull(tasks.courseId), isOpenTask))
}

/** A series is one treatment. Those that were over before `fromDay`, withdrawal and all, may be left out. */
export async function readTreatments(
  db: Db,
  hiveIds: string[],
  fromDay: string,
): Promise<GivenTreatment[]> {
  if (hiveIds.length === 0) return []
  const fields = pick(getTableColumns(events), PASS_FIELDS)
  const found = await db
    .select(fields)
    .from(events)
    .where(mayLastUntil(fromDay, hiveIds))
    .orderBy(events.hiveId, events.at, events.id)
    .values()
  const passes = toRows(fields, found)
  const hasSeries = passes.some(({ pass }) => pass !== null)
  const awaited = (hasSeries ? await readCourseTasks(db) : []).flatMap((task) =>
    task.hiveIds.map((hiveId) => ({ ...pick(task, ['id', 'courseId', 'pass', 'dueAt']), hiveId })),
  )
  const tasksOf = groupBy(awaited, ({ hiveId }) => hiveId)
  return Object.entries(groupBy(passes, ({ hiveId }) => hiveId)).flatMap(([hiveId, ofHive]) =>
    coursesOf(ofHive, tasksOf[hiveId] ?? []),
  )
}

/** The hives in which a harvest among `works` falls under a treatment, old or among `works` too. */
export async function hivesUnfitForHarvest<H extends { id: string }>(
  db: Db,
  targets: H[],
  works: Work[],
): Promise<H[]> {
  const days = works.filter(({ kind }) => kind === 'harvest').map(({ at }) => dayOf(at))
  const [firstDay] = days.sort()
  if (!firstDay) return []
  const restricts = (treatment: Treatment): boolean =>
    days.some((day) => restrictsHarvestOn(treatment, day))
  if (works.some((work) => work.kind === 'treatment' && restricts(asPlanned(work)))) return targets

  const given = await readTreatments(
    db,
    targets.map(({ id }) => id),
    firstDay,
  )
  const unfit = new Set(given.filter(restricts).map(({ hiveId }) => hiveId))
  return targets.filter(({ id }) => unfit.has(id))
}
