import type { Preferences } from '../accounts/preferences'
import type { Severity } from '../records/severities'

export type Thresholds = Pick<Preferences, 'varroaModerateFrom' | 'varroaHighAbove'>

export function mitesPerDay(finalCount: number, days: number): number {
  return finalCount / days
}

/** Takes the unrounded rate. A rate exactly on either threshold is moderate. */
export function severityOf(perDay: number, thresholds: Thresholds): Severity {
  if (perDay > thresholds.varroaHighAbove) return 'high'
  return perDay >= thresholds.varroaModerateFrom ? 'moderate' : 'low'
}
