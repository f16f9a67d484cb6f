import type { StepWording } from '@broodbook/domain/raising'
import { startPlan, type ActWriter, type PlanChoice } from '@/core/data'
import { splitHive, type Split } from './colonyChanges'
import type { Unanswered } from './eventValues'
import type { Surroundings } from './surroundings'

/** `plan` is for the hive that is split, and `otherPlan` for the one that gets its bees. */
export type PlannedSplit = Required<Split> & Record<'plan' | 'otherPlan', PlanChoice>

type Halves = Pick<Surroundings, 'isQueenless' | 'others'>

/** Which halves the answers so far leave with no queen. */
export function queenlessHalves(
  { isQueenless, others }: Halves,
  { otherHiveId, queenGoes, otherQueenStays }: Unanswered<Split, 'queenGoes'>,
): Record<'own' | 'other', boolean> {
  const otherHadQueen = others.some(({ id, status }) => id === otherHiveId && status === 'active')
  return {
    own: isQueenless || queenGoes === true,
    other: queenGoes === false && (!otherHadQueen || otherQueenStays === false),
  }
}

export async function splitWithPlans(
  act: ActWriter,
  surroundings: Surroundings,
  split: PlannedSplit,
  wording: StepWording,
): Promise<void> {
  const { at, plan, otherPlan } = split
  const hiveId = surroundings.hive.id
  const otherId = await splitHive(act, hiveId, split)
  const queenless = queenlessHalves(surroundings, split)
  if (queenless.own) await startPlan(act, { ...plan, at, hiveId }, wording)
  if (queenless.other) await startPlan(act, { ...otherPlan, at, hiveId: otherId }, wording)
}
