import { dayOf } from '@broodbook/domain/dates'
import { hiveStatus, type Life } from '@broodbook/domain/hives'
import { currentQueen, pastQueens } from '@broodbook/domain/queens'
import type { Queen, QueenObservation } from '@broodbook/domain/records'
import { desc, eq } from 'drizzle-orm'
import {
  findPlacedHive,
  readAct,
  readChronicle,
  readLivesOfHive,
  readQueens,
  type PlacedHive,
} from '@/core/data'
import { findRecord, queenObservations, type Db } from '@/core/journal'

export interface Colony {
  hive: PlacedHive
  current: Queen | null
  past: Queen[]
  /** Oldest first. */
  lives: Life[]
}

export async function findColony(db: Db, hiveId: string): Promise<Colony | null> {
  const hive = await findPlacedHive(db, hiveId)
  if (!hive) return null
  const queens = await readQueens(db, hiveId)
  return {
    hive: { ...hive, status: hiveStatus(hive.status, queens) },
    current: currentQueen(queens),
    past: pastQueens(queens),
    lives: await readLivesOfHive(db, hiveId),
  }
}

export type QueenInColony = Colony & { queen: Queen }

export async function findQueen(db: Db, queenId: string): Promise<QueenInColony | null> {
  const queen = await findRecord(db, 'queen', queenId)
  const colony = queen && (await findColony(db, queen.hiveId))
  return colony && { ...colony, queen }
}

/** A colony that a split has left with no queen mostly raises its own. */
export async function likelyOrigin(
  db: Db,
  { hive, current, past, lives }: Colony,
): Promise<Queen['origin']> {
  const { changes } = await readChronicle(db, [hive.id])
  const life = lives.at(-1)
  const last = past.find(({ restockActId }) => !restockActId)
  const since = last?.startedOn ?? life?.startedOn ?? ''
  const wasSplit = changes.some(({ change, at }) => change === 'split' && dayOf(at) >= since)
  return !current && (wasSplit || (!last && life?.origin === 'split')) ? 'ownRearing' : 'purchased'
}

/**
 * A queen given up for lost is sometimes found again. One whom an entry on the timeline ended comes
 * back when that is undone, and one who heads another hive cannot head two.
 */
export async function mayReturn(db: Db, { queen, current }: QueenInColony): Promise<boolean> {
  const { endActId, restockActId, movedToHiveId } = queen
  if (current || restockActId) return false
  if (movedToHiveId && (await findPlacedHive(db, movedToHiveId))) return false
  return !endActId || (await readAct(db, { actId: endActId })).made.event.length === 0
}

export function readObservations(db: Db, queenId: string): Promise<QueenObservation[]> {
  return db
    .select()
    .from(queenObservations)
    .where(eq(queenObservations.queenId, queenId))
    .orderBy(desc(queenObservations.date), desc(queenObservations.id))
}
