import type { FailedRecord } from './queries'

/** What went wrong, and the first thing to offer for it. */
const REMEDIES = {
  changedLater: 'deleteAnyway',
  hasHives: 'retry',
  notDeleted: 'retry',
  apiaryGone: 'moveToApiary',
  hiveGone: 'moveToHive',
  queenGone: 'moveToHive',
  deleted: 'saveAsNew',
  invalid: 'retry',
  overQuota: 'retry',
  parentUnsent: 'retry',
  other: 'retry',
} as const

type Reason = keyof typeof REMEDIES

export function reasonFor({ kind, refusal, lostParent }: FailedRecord): Reason {
  if (refusal.code === 'changed_later') return 'changedLater'
  if (refusal.code === 'has_hives') return 'hasHives'
  if (kind === 'deletion') return 'notDeleted'
  if (lostParent?.type === 'apiary') return 'apiaryGone'
  if (lostParent) return lostParent.type === 'queen' ? 'queenGone' : 'hiveGone'
  if (refusal.code === 'over_quota') return 'overQuota'
  if (refusal.code === 'missing_parent') return 'parentUnsent'
  return refusal.code === 'deleted' || refusal.code === 'invalid' ? refusal.code : 'other'
}

export function remedyFor(failure: FailedRecord): (typeof REMEDIES)[Reason] {
  return REMEDIES[reasonFor(failure)]
}
