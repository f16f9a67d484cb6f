import { dayOf } from '@broodbook/domain/dates'
import { currentQueen, pastQueens } from '@broodbook/domain/queens'
import { profileOfSighted } from '@broodbook/domain/raising'
import { and, desc, eq } from 'drizzle-orm'
import { inspections, queenPlans, suspectsFoulbrood, type Writer } from '@/core/journal'
import type { ActWriter } from './acts'
import type { HiveSummary } from './overview'
import { readQueens } from './queenChanges'

/** Only the suspicions that this phone knows of, so one that another phone has yet to send stands. */
export async function clearFoulbrood(writer: Writer, hiveId: string, today: string): Promise<void> {
  const open = await writer.db
    .select({ id: inspections.id })
    .from(inspections)
    .where(and(eq(inspections.hiveId, hiveId), suspectsFoulbrood))
  for (const { id } of open) await writer.update('inspection', id, { foulbroodClearedOn: today })
}

/** Gives a profile to the queen who has turned up in a queenless hive. */
export async function addSightedQueen(
  act: ActWriter,
  { id: hiveId, sighting }: HiveSummary,
): Promise<void> {
  const all = await readQueens(act.db, hiveId)
  if (!sighting || currentQueen(all)) return
  const [last] = pastQueens(all)
  const [lastPlan] = await act.db
    .select()
    .from(queenPlans)
    .where(eq(queenPlans.hiveId, hiveId))
    .orderBy(desc(queenPlans.at))
    .limit(1)
  const wasForHer = lastPlan && dayOf(lastPlan.at) >= (last?.endedOn ?? '')
  const leftWith = wasForHer ? lastPlan.leftWith : undefined
  await act.create('queen', {
    hiveId,
    ...profileOfSighted(sighting, { leftWith, endReason: last?.endReason }),
  })
}
