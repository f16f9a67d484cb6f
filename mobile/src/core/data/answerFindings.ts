import { dayOf } from '@broodbook/domain/dates'
import { currentQueen, pastQueens } from '@broodbook/domain/queens'
import { profileOfSighted } from '@broodbook/domain/raising'
import { derivedId } from '@broodbook/domain/records'
import { and, desc, eq } from 'drizzle-orm'
import { inspections, queenPlans, suspectsFoulbrood, type Writer } from '@/core/journal'
import type { HiveSummary } from './overview'
import { readQueens } from './queenChanges'
import { usableId } from './usableId'

/** Only the suspicions that this phone knows of, so one that another phone has yet to send stands. */
export async function clearFoulbrood(writer: Writer, hiveId: string, today: string): Promise<void> {
  const open = await writer.db
    .select({ id: inspections.id })
    .from(inspections)
    .where(and(eq(inspections.hiveId, hiveId), suspectsFoulbrood))
  for (const { id } of open) await writer.update('inspection', id, { foulbroodClearedOn: today })
}

/**
 * Gives a profile to the queen who has turned up in a queenless hive, and returns that act's id.
 * Two phones that know the same past queens make one between them.
 */
export async function addSightedQueen(
  writer: Writer,
  { id: hiveId, sighting }: HiveSummary,
): Promise<string | null> {
  const all = await readQueens(writer.db, hiveId)
  if (!sighting || currentQueen(all)) return null
  const [last] = pastQueens(all)
  const [lastPlan] = await writer.db
    .select()
    .from(queenPlans)
    .where(eq(queenPlans.hiveId, hiveId))
    .orderBy(desc(queenPlans.at))
    .limit(1)
  const wasForHer = lastPlan && dayOf(lastPlan.at) >= (last?.endedOn ?? '')
  const leftWith = wasForHer ? lastPlan.leftWith : undefined
  const profile = profileOfSighted(sighting, { leftWith, endReason: last?.endReason })

  const id = await usableId(
    writer.db,
    'queen',
    derivedId(hiveId, ...all.map((one) => one.id).sort()),
  )
  const actId = derivedId(id, 'act')
  await writer.createOnce('queen', id, { hiveId, ...profile, actId })
  // As the keeper's edit, she is listed if another phone has undone a profile of the same id.
  await writer.overwrite('queen', id, { actId })
  return actId
}
