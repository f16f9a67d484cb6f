import type { Preferences } from '@broodbook/domain/accounts'
import { dayOf } from '@broodbook/domain/dates'
import { attentionReasons, cutoffsFor, type AttentionReason } from '@broodbook/domain/hives'
import { stillHolds } from '@broodbook/domain/mites'
import type { HiveSummary } from './overview'

/** A hive's summary, with what depends on the time of day. */
export interface HiveView extends HiveSummary {
  hasOverdueTask: boolean
  reasons: AttentionReason[]
}

export function withAttention(
  summaries: HiveSummary[],
  { inspectionIntervalDays, miteLimits }: Preferences,
  now: Date,
): HiveView[] {
  const cutoffs = cutoffsFor(inspectionIntervalDays, now)
  const instant = now.toISOString()
  const today = dayOf(now)
  return summaries.map((summary) => {
    const hasOverdueTask = summary.nextTaskDueAt !== null && summary.nextTaskDueAt < instant
    const count = summary.tooManyMites
    const tooManyMites = miteLimits && count && stillHolds(count.at, today) ? count : null
    const hive = { ...summary, hasOverdueTask, tooManyMites }
    return { ...hive, reasons: attentionReasons(hive, cutoffs) }
  })
}
