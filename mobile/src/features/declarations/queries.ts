import { wholeYear, yearOf } from '@broodbook/domain/dates'
import { declarationOn, type Declaration } from '@broodbook/domain/declarations'
import { readLivesFrom, readYards } from '@/core/data'
import type { Db } from '@/core/journal'

export async function readDeclaration(db: Db, day: string): Promise<Declaration> {
  const fromDay = wholeYear(yearOf(day)).from
  return declarationOn(day, await readYards(db, { fromDay }), await readLivesFrom(db, fromDay))
}
