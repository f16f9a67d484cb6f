import { attentionReasons, cutoffsFor, type AttentionReason } from '@broodbook/domain/hives'
import type { HiveSummary } from './overview'

/** A hive's summary, with what depends on the time of day. */
export interface HiveView extends HiveSummary {
  hasOverdueTask: boolean
  reasons: AttentionReason[]
}

export function withAttention(
  summaries: HiveSummary[],
  inspectionIntervalDays: number,
  now: Date,
): HiveView[] {
  const cutoffs = cutoffsFor(inspectionIntervalDays, now)
  const instant = now.toISOString()
  return summaries.map((summary) => {
    const hasOverdueTask = summary.nextTaskDueAt !== null && summary.nextTaskDueAt < instant
    const hive = { ...summary, hasOverdueTask }
    return { ...hive, reasons: attentionReasons(hive, cutoffs) }
  })
}
