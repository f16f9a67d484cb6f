import { wholeYear, yearOf } from '@broodbook/domain/dates'
import { declarationOn, type Declaration } from '@broodbook/domain/declarations'
import { readLives, readYards } from '@/core/data'
import type { Db } from '@/core/journal'

export async function readDeclaration(db: Db, day: string): Promise<Declaration> {
  const yards = await readYards(db, { fromDay: wholeYear(yearOf(day)).from })
  return declarationOn(day, yards, await readLives(db))
}
