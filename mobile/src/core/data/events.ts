import { dayOf } from '@broodbook/domain/dates'
import type { HiveEvent, Task } from '@broodbook/domain/records'
import {
  asPlanned,
  coursesOf,
  restrictsHarvestOn,
  type Course,
  type Treatment,
} from '@broodbook/domain/treatments'
import { and, desc, eq, getTableColumns, isNotNull, max, sql, type SQL } from 'drizzle-orm'
import { groupBy } from 'es-toolkit/array/groupBy'
import { pick } from 'es-toolkit/object/pick'
import { events, hives, tasks, type Db } from '@/core/journal'
import { asJson } from './asJson'
import { isAmong } from './isAmong'
import { hivesAwaitingTask, isOpenTask } from './openTasks'
import type { Work } from './work'

const MAX_CHOICES = 6

/** The last use of each product or feed, in any hive, the most recent first. */
export async function readLastUses(db: Db, kind: 'treatment' | 'feeding'): Promise<HiveEvent[]> {
  const name = kind === 'treatment' ? events.product : events.feedType
  // Beside max(), SQLite takes a group's other columns from the row that holds the maximum.
  const rows = await db
    .select({ event: events, lastAt: max(events.at) })
    .from(events)
    .innerJoin(hives, eq(hives.id, events.hiveId))
    .where(and(eq(events.kind, kind), isNotNull(name)))
    .groupBy(sql`lower(${name})`)
    .orderBy(({ lastAt }) => desc(lastAt))
    .limit(MAX_CHOICES)
  return rows.map(({ event }) => event)
}

const PASS_FIELDS = [
  ...['id', 'hiveId', 'product', 'at', 'lastDayOn', 'withdrawalDays', 'withdrawalEndsOn'],
  ...['courseId', 'pass', 'passes', 'passEveryDays'],
] as const

export type GivenTreatment = Course<Pick<HiveEvent, (typeof PASS_FIELDS)[number]>>

/** An open task of a course, with the hives that it is for. */
export type CourseTask = Task & { hiveIds: string[] }

/**
 * Whether a treatment or its withdrawal may last until a day. A pass lasts as long as its series.
 * It errs by a day, for time zones.
 */
export function mayLastUntil(day: string): SQL {
  const byItself = sql`(withdrawal_ends_on >= ${day} or
    julianday(coalesce(last_day_on, at)) + coalesce(withdrawal_days, 0) + 1 >= julianday(${day}))`
  return sql`(${byItself} or course_id in (
    select course_id from ${events} where course_id is not null and ${byItself}
    union select course_id from ${tasks} where course_id is not null and ${isOpenTask}))`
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
  const found = await db
    .select(asJson(pick(getTableColumns(events), PASS_FIELDS)))
    .from(events)
    .where(
      and(isAmong(events.hiveId, hiveIds), eq(events.kind, 'treatment'), mayLastUntil(fromDay)),
    )
    .orderBy(events.hiveId, events.at, events.id)
  const passes = found.map(({ row }) => row)
  const awaited = (await readCourseTasks(db)).flatMap((task) =>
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
