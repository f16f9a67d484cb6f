import type { DayRange } from '@broodbook/domain/dates'
import { currentQueen, pastQueens } from '@broodbook/domain/queens'
import type { EndReason, Queen } from '@broodbook/domain/records'
import { and, eq, gte, isNull, lte, or, type SQL } from 'drizzle-orm'
import { InvalidFields, queens, type Db } from '@/core/journal'
import type { ActWriter } from './acts'

export type QueenEnding = { endedOn: string } & (
  { endReason: EndReason | null } | { movedToHiveId: string }
)

/** A condition on the queens table. */
export function reignedDuring({ from, to }: DayRange): SQL | undefined {
  return and(lte(queens.startedOn, to), or(isNull(queens.endedOn), gte(queens.endedOn, from)))
}

export function readQueens(db: Db, hiveId: string): Promise<Queen[]> {
  return db.select().from(queens).where(eq(queens.hiveId, hiveId))
}

/**
 * Ends a hive's current queen, if it has one, and returns her. A day before her arrival is refused
 * beside the form's `dayField`. The hive's status is not written: it follows from its queens on
 * reading, and a write could revive a hive that another phone has marked dead.
 */
export async function endQueen(
  act: ActWriter,
  hiveId: string,
  ending: QueenEnding,
  dayField: string,
): Promise<Queen | null> {
  const all = await readQueens(act.db, hiveId)
  const current = currentQueen(all)
  if (!current) return null
  if (ending.endedOn < current.startedOn) throw new InvalidFields({ [dayField]: 'before_queen' })

  // One whom another phone left open would otherwise become the current queen again.
  for (const { id, endedOn, endReason } of pastQueens(all)) {
    await act.update('queen', id, { endedOn, endReason })
  }
  await act.update('queen', current.id, { ...ending, endActId: act.actId })
  return current
}
