import { dayOf } from '@broodbook/domain/dates'
import type { HiveEvent } from '@broodbook/domain/records'
import { restrictsHarvestOn, type Treatment } from '@broodbook/domain/treatments'
import { and, desc, eq, inArray, isNotNull, max, sql, type SQL } from 'drizzle-orm'
import { events, hives, type Db } from '@/core/journal'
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

export type GivenTreatment = Treatment & Pick<HiveEvent, 'id' | 'hiveId' | 'product'>

/** Whether a treatment or its withdrawal may last until a day. It errs by a day, for time zones. */
export function mayLastUntil(day: string): SQL {
  return sql`(withdrawal_ends_on >= ${day} or
    julianday(coalesce(last_day_on, at)) + coalesce(withdrawal_days, 0) + 1 >= julianday(${day}))`
}

/** Leaves out those that were over, withdrawal and all, before `fromDay`. */
export function readTreatments(
  db: Db,
  hiveIds: string[],
  fromDay: string,
): Promise<GivenTreatment[]> {
  const { id, hiveId, product, at, lastDayOn, withdrawalDays, withdrawalEndsOn } = events
  return db
    .select({ id, hiveId, product, at, lastDayOn, withdrawalDays, withdrawalEndsOn })
    .from(events)
    .where(and(inArray(hiveId, hiveIds), eq(events.kind, 'treatment'), mayLastUntil(fromDay)))
    .orderBy(hiveId, at, id)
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
  if (works.some((work) => work.kind === 'treatment' && restricts(work))) return targets

  const given = await readTreatments(
    db,
    targets.map(({ id }) => id),
    firstDay,
  )
  const unfit = new Set(given.filter(restricts).map(({ hiveId }) => hiveId))
  return targets.filter(({ id }) => unfit.has(id))
}
