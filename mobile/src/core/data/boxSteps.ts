import {
  carryBoxes,
  UNKNOWN_BOXES,
  type Boxes,
  type BoxRecord,
  type BoxStep,
} from '@broodbook/domain/boxes'
import { and, between, eq, sql, type Column, type SQL } from 'drizzle-orm'
import { boxChanges, events, honeyTakes, inspections, type Db } from '@/core/journal'
import { readBoxesOfHive } from './boxes'

type Dated = Pick<BoxRecord, 'id' | 'at'>

export const NO_STEP: BoxStep = { before: UNKNOWN_BOXES, after: UNKNOWN_BOXES }

async function readBoxRecords(
  db: Db,
  hiveId: string,
  from: string,
  to: string,
): Promise<BoxRecord[]> {
  const within = (table: Record<'hiveId' | 'at', Column>): SQL | undefined =>
    and(eq(table.hiveId, hiveId), between(table.at, from, to))
  const { id, at, broodBoxes, supers } = inspections
  const restocks = await db
    .select({ id: events.id, at: events.at })
    .from(events)
    .where(and(within(events), eq(events.kind, 'colonyChange'), eq(events.change, 'restocked')))
  return [
    ...(await db
      .select({ id, at, broodBoxes, supers })
      .from(inspections)
      .where(within(inspections))),
    ...(await db.select().from(boxChanges).where(within(boxChanges))),
    ...(await db
      .select({
        id: honeyTakes.id,
        at: honeyTakes.at,
        supersAdded: sql<number | null>`-supers_taken`,
      })
      .from(honeyTakes)
      .where(within(honeyTakes))),
    ...restocks.map((restock) => ({ ...restock, startsColony: true })),
  ]
}

/** Tells the boxes that each of these inspections or box changes of a hive found and left. */
export async function readBoxSteps(
  db: Db,
  hiveId: string,
  records: Dated[],
): Promise<(record: Dated) => BoxStep> {
  const times = records.map(({ at }) => at).sort()
  const [from, to] = [times[0], times.at(-1)]
  if (!from || !to) return () => NO_STEP
  const start = await readBoxesOfHive(db, hiveId, from)
  const steps = carryBoxes(start, await readBoxRecords(db, hiveId, from, to))
  return ({ id }) => steps.get(id) ?? NO_STEP
}

/** The boxes that a form's record finds at its time. Its own `saved` version does not count. */
export async function readBoxesFound(
  db: Db,
  hiveId: string,
  at: string,
  saved?: Dated,
): Promise<Boxes> {
  const from = saved && saved.at < at ? saved.at : at
  const others = (await readBoxRecords(db, hiveId, from, at)).filter(({ id }) => id !== saved?.id)
  const start = await readBoxesOfHive(db, hiveId, from)
  return [...carryBoxes(start, others).values()].at(-1)?.after ?? start
}
