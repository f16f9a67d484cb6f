import { dayOf, startOf, wholeYear, yearOf } from '@broodbook/domain/dates'
import type { HiveEvent } from '@broodbook/domain/records'
import { actsIn, registerOf, type RegisterAct, type RegisterPart } from '@broodbook/domain/register'
import { and, desc, eq, lt } from 'drizzle-orm'
import { eventsDuring, readPasses, readYards } from '@/core/data'
import { events, findRecord, hives, readRows, type Db } from '@/core/journal'

/** The years that have a treatment, newest first. */
export async function readTreatedYears(db: Db, beforeYear?: number): Promise<number[]> {
  const before = beforeYear && startOf(wholeYear(beforeYear).from).toISOString()
  const [last] = await db
    .select({ at: events.at })
    .from(events)
    .innerJoin(hives, eq(hives.id, events.hiveId))
    .where(and(eq(events.kind, 'treatment'), before ? lt(events.at, before) : undefined))
    .orderBy(desc(events.at))
    .limit(1)
  if (!last) return []
  const year = yearOf(dayOf(last.at))
  return [year, ...(await readTreatedYears(db, year))]
}

/** A treatment belongs to the year in which it was first given. */
export async function readRegister(
  db: Db,
  year: number,
  legalMarks = true,
): Promise<RegisterPart[]> {
  const days = wholeYear(year)
  const treatments = await readRows(db, events, eventsDuring('treatment', days))
  return registerOf(treatments, await readYards(db, { fromDay: days.from }), legalMarks)
}

export interface ToComplete extends RegisterAct {
  /** The entries of its series' other passes. */
  otherPasses: HiveEvent[]
}

/** The act that a treatment belongs to, as the register shows it. */
export async function readToComplete(db: Db, eventId: string): Promise<ToComplete | null> {
  const event = await findRecord(db, 'event', eventId)
  if (!event) return null
  const acts = (await readRegister(db, yearOf(dayOf(event.at)))).flatMap(actsIn)
  const act = acts.find(({ entries }) => entries.some(({ id }) => id === eventId))
  const passes = event.courseId ? await readPasses(db, event.courseId) : []
  const otherPasses = passes.filter(
    ({ pass, product }) => pass !== event.pass && product === event.product,
  )
  return act ? { ...act, otherPasses } : null
}
