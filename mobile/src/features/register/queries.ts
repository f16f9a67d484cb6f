import { dayOf, wholeYear, yearOf } from '@broodbook/domain/dates'
import type { HiveEvent } from '@broodbook/domain/records'
import { actsIn, registerOf, type RegisterAct, type RegisterPart } from '@broodbook/domain/register'
import { eq, max, min, sql } from 'drizzle-orm'
import { uniq } from 'es-toolkit/array/uniq'
import { eventsDuring, readPasses, readYards } from '@/core/data'
import { events, findRecord, hives, type Db } from '@/core/journal'

/** The years that have a treatment, newest first. */
export async function readTreatedYears(db: Db): Promise<number[]> {
  // A month's first and last treatments show every local year that the month reaches into.
  const months = await db
    .select({ first: min(events.at), last: max(events.at) })
    .from(events)
    .innerJoin(hives, eq(hives.id, events.hiveId))
    .where(eq(events.kind, 'treatment'))
    .groupBy(sql`substr(${events.at}, 1, 7)`)
  const years = months
    .flatMap(({ first, last }) => (first && last ? [first, last] : []))
    .map((at) => yearOf(dayOf(at)))
  return uniq(years).sort((a, b) => b - a)
}

/** A treatment belongs to the year in which it was first given. */
export async function readRegister(
  db: Db,
  year: number,
  legalMarks = true,
): Promise<RegisterPart[]> {
  const inYear = eventsDuring('treatment', wholeYear(year))
  return registerOf(await db.select().from(events).where(inYear), await readYards(db), legalMarks)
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
