import { field, type Inspection } from '@broodbook/domain/records'
import type { Round } from '@broodbook/domain/rounds'
import { inArray } from 'drizzle-orm'
import { z } from 'zod'
import { readLivingHives, type HiveSummary } from '@/core/data'
import { inspections, readLocal, writeLocal, type Db } from '@/core/journal'

const KEY = 'round'

const storedRound = z.object({
  apiaryId: field.id,
  startedAt: field.instant,
  passed: z.record(z.string(), field.id.nullable()).catch({}),
  atHiveId: field.id.nullable().catch(null),
}) satisfies z.ZodType<Round>

export interface RoundInYard {
  round: Round
  hives: HiveSummary[]
}

/** A phone has one round under way at most. */
export async function readRoundUnderWay(db: Db): Promise<RoundInYard | null> {
  const round = await readLocal(db, KEY, storedRound)
  return round && { round, hives: await readLivingHives(db, round.apiaryId) }
}

export async function resumeOrStart(db: Db, apiaryId: string): Promise<RoundInYard> {
  const underWay = await readRoundUnderWay(db)
  if (underWay?.round.apiaryId === apiaryId) return underWay
  return {
    round: { apiaryId, startedAt: new Date().toISOString(), passed: {}, atHiveId: null },
    hives: await readLivingHives(db, apiaryId),
  }
}

/** Null ends the round. */
export function storeRound(db: Db, round: Round | null): Promise<void> {
  return writeLocal(db, KEY, round)
}

export function readInspectionsOf(db: Db, round: Round): Promise<Inspection[]> {
  const ids = Object.values(round.passed).filter((id) => id !== null)
  return db.select().from(inspections).where(inArray(inspections.id, ids))
}
