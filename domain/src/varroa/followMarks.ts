/** A total that was given beside `had` marks, now that there are `has`. What the keeper added stays. */
export function followMarks(total: number, had: number, has: number): number {
  const extra = total - had
  if (extra >= 0) return has + extra
  // Wrong marks that the keeper has taken off the total must not be taken off twice.
  return has + Math.min(extra + Math.max(had - has, 0), 0)
}
