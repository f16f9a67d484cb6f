import { dayOf, shiftDay, type DayRange } from '@broodbook/domain/dates'
import { DAYS_UNTIL_NATURAL } from '@broodbook/domain/mites'
import { MAX_DROP_DAYS } from '@broodbook/domain/records'
import {
  COMPARED_FIELDS,
  headFinder,
  queenTraits,
  type ComparedQueen,
  type QueenTraits,
} from '@broodbook/domain/season'
import { and, getTableColumns, inArray, type SQL } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'
import { omit } from 'es-toolkit/object/omit'
import { pick } from 'es-toolkit/object/pick'
import { allAsJson, during, readTreatments, reignedDuring } from '@/core/data'
import { inspections, miteWashes, queens, varroaCounts, type Db } from '@/core/journal'

export async function readQueensDuring(
  db: Db,
  days: DayRange,
  hiveIds?: string[],
): Promise<ComparedQueen[]> {
  const [found] = await db
    .select(allAsJson(pick(getTableColumns(queens), COMPARED_FIELDS)))
    .from(queens)
    .where(and(hiveIds && inArray(queens.hiveId, hiveIds), reignedDuring(days)))
  return found?.rows ?? []
}

/** From the records of the hives that a queen headed in these days, while she did. */
export async function readQueenTraits(
  db: Db,
  queenId: string,
  hiveIds: string[],
  days: DayRange,
): Promise<QueenTraits> {
  const headOn = headFinder(await readQueensDuring(db, days, hiveIds))
  const hers = <T extends { hiveId: string; at: string }>(records: T[]): T[] =>
    records.filter(({ hiveId, at }) => headOn(hiveId, dayOf(at))?.id === queenId)
  const wanted = (table: Record<'hiveId' | 'at', SQLiteColumn>): SQL | undefined =>
    and(inArray(table.hiveId, hiveIds), during(table.at, days))
  const visit = pick(getTableColumns(inspections), [
    'hiveId',
    'at',
    'temperament',
    'swarmSigns',
    'cellPurpose',
  ])
  const board = omit(getTableColumns(varroaCounts), ['points'])

  return queenTraits({
    inspections: hers(await db.select(visit).from(inspections).where(wanted(inspections))),
    boards: hers(await db.select(board).from(varroaCounts).where(wanted(varroaCounts))),
    washes: hers(await db.select().from(miteWashes).where(wanted(miteWashes))),
    treatments: await readTreatments(
      db,
      hiveIds,
      shiftDay(days.from, -MAX_DROP_DAYS - DAYS_UNTIL_NATURAL),
    ),
  })
}
