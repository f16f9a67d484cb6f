import type { Assignment } from './contract'

/** A device's first hive gets its whole history. Moving it leaves the earlier readings there. */
export function reassign(
  assignments: Assignment[],
  hiveId: string | null,
  now: string,
): Assignment[] {
  const current = assignments.find(({ until }) => until === null)
  if (current?.hiveId === hiveId) return assignments

  const ended = assignments.map((one) => ({ ...one, until: one.until ?? now }))
  if (hiveId === null) return ended
  return [...ended, { hiveId, from: ended.length === 0 ? null : now, until: null }]
}
