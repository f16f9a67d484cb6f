import type { Assignment, Move } from './contract'

/** The stay that a device leaves for this hive, or has just left for it. */
export function stayBefore<T extends Assignment>(assignments: T[], hiveId: string): T | undefined {
  return assignments
    .slice(-2)
    .filter((stay) => stay.hiveId !== hiveId)
    .at(-1)
}

/** A correction names the wrong hive, so that one sent twice takes no second hive's readings. */
function corrected(assignments: Assignment[], { hiveId, takeReadingsFrom }: Move): Assignment[] {
  if (hiveId === null) return assignments
  const mistaken = stayBefore(assignments, hiveId)
  if (mistaken?.hiveId !== takeReadingsFrom) return assignments
  return assignments.map((stay) => (stay === mistaken ? { ...stay, hiveId } : stay))
}

export const TAKE_OFF: Move = { hiveId: null, takeReadingsFrom: null }

/**
 * A device's first hive gets its whole history. Moving it leaves the earlier readings there, unless
 * the keeper takes them along.
 */
export function reassign(before: Assignment[], move: Move, now: string): Assignment[] {
  const { hiveId } = move
  const assignments = corrected(before, move)
  const current = assignments.find(({ until }) => until === null)
  if (current?.hiveId === hiveId) return assignments

  const ended = assignments.map((one) => ({ ...one, until: one.until ?? now }))
  if (hiveId === null) return ended
  return [...ended, { hiveId, from: ended.length === 0 ? null : now, until: null }]
}
