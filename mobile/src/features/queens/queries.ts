import { hiveStatus } from '@broodbook/domain/hives'
import { currentQueen, pastQueens } from '@broodbook/domain/queens'
import type { Queen, QueenObservation } from '@broodbook/domain/records'
import { desc, eq } from 'drizzle-orm'
import { findPlacedHive, readQueens, type PlacedHive } from '@/core/data'
import { findRecord, queenObservations, type Db } from '@/core/journal'

export interface Colony {
  hive: PlacedHive
  current: Queen | null
  past: Queen[]
}

export async function findColony(db: Db, hiveId: string): Promise<Colony | null> {
  const hive = await findPlacedHive(db, hiveId)
  if (!hive) return null
  const queens = await readQueens(db, hiveId)
  return {
    hive: { ...hive, status: hiveStatus(hive.status, queens) },
    current: currentQueen(queens),
    past: pastQueens(queens),
  }
}

export type QueenInColony = Colony & { queen: Queen }

export async function findQueen(db: Db, queenId: string): Promise<QueenInColony | null> {
  const queen = await findRecord(db, 'queen', queenId)
  const colony = queen && (await findColony(db, queen.hiveId))
  return colony && { ...colony, queen }
}

export function readObservations(db: Db, queenId: string): Promise<QueenObservation[]> {
  return db
    .select()
    .from(queenObservations)
    .where(eq(queenObservations.queenId, queenId))
    .orderBy(desc(queenObservations.date), desc(queenObservations.id))
}
