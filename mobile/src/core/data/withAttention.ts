import type { Preferences } from '@broodbook/domain/accounts'
import { attentionReasons, cutoffsFor, type AttentionReason } from '@broodbook/domain/hives'
import { stillHolds } from '@broodbook/domain/mites'
import { hasLapsed, standingOf, type Raising, type StepTask } from '@broodbook/domain/raising'
import type { HiveSummary } from './overview'

/** A hive's summary, with what depends on the time of day. */
export interface HiveView extends HiveSummary {
  hasOverdueTask: boolean
  raising: Raising | null
  reasons: AttentionReason[]
}

export function withAttention(
  summaries: HiveSummary[],
  { inspectionIntervalDays, miteLimits }: Preferences,
  now: Date,
): HiveView[] {
  const cutoffs = cutoffsFor(inspectionIntervalDays, now)
  const instant = now.toISOString()
  const { today } = cutoffs
  const isLate = (task: StepTask): boolean =>
    task.doneAt === null && task.dueAt < instant && !hasLapsed(task, today)
  return summaries.map((summary) => {
    const { plan, nextTaskDueAt, lastInspectionAt } = summary
    const hasOverdueTask =
      (nextTaskDueAt !== null && nextTaskDueAt < instant) || plan?.tasks.some(isLate) === true
    const raising = plan && standingOf(plan, { today, lastInspectionAt })
    const count = summary.tooManyMites
    const tooManyMites = miteLimits && count && stillHolds(count.at, today) ? count : null
    const hive = { hasOverdueTask, raising, ...summary, tooManyMites }
    return Object.assign(hive, { reasons: attentionReasons(hive, cutoffs) })
  })
}
