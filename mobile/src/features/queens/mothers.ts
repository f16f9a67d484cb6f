import { wholeYear } from '@broodbook/domain/dates'
import { sortByName } from '@broodbook/domain/hives'
import { dotted } from '@broodbook/domain/language'
import { and, desc, eq, gte, isNull, lte, or, sql, type SQL } from 'drizzle-orm'
import { apiaries, hives, queens, type Db } from '@/core/journal'
import type { QueenValues } from './queenValues'

export interface Mother {
  id: string
  name: string
}

/** Her last eggs can become queens after the turn of the year. */
function couldHaveDaughterOf(year: number): SQL | undefined {
  const wasThere = or(isNull(queens.endedOn), gte(queens.endedOn, wholeYear(year - 1).from))
  return and(lte(queens.year, year), wasThere)
}

/** One who has changed hives is listed under her last. */
export async function readPossibleMothers(
  db: Db,
  { hiveId, startedOn, year }: Pick<QueenValues, 'hiveId' | 'startedOn' | 'year'>,
): Promise<Mother[]> {
  const isAnother = sql`not (${queens.hiveId} = ${hiveId} and ${queens.startedOn} = ${startedOn})`
  const rows = await db
    .select({
      id: queens.id,
      year: queens.year,
      mark: queens.markNumber,
      hive: hives.name,
      apiary: apiaries.name,
    })
    .from(queens)
    .innerJoin(hives, eq(hives.id, queens.hiveId))
    .innerJoin(apiaries, eq(apiaries.id, hives.apiaryId))
    .where(
      and(isAnother, isNull(queens.movedToHiveId), year ? couldHaveDaughterOf(year) : undefined),
    )
    .orderBy(desc(queens.startedOn))
  return sortByName(
    rows.map((row) => ({
      id: row.id,
      name: dotted(row.hive, row.apiary, row.mark ? `${row.year} (${row.mark})` : `${row.year}`),
    })),
  )
}
