/** The hives from one ticked hive through another, in the order of their list. */
export interface HiveRange<T> {
  first: T
  last: T
  ids: string[]
}

/** The stretch between the last two ticks, if it still has a gap. `ticked` is in the order of tapping. */
export function rangeToFill<T extends { id: string }>(
  hives: T[],
  ticked: string[],
): HiveRange<T> | null {
  const ends = ticked.slice(-2)
  const [first, last] = hives.filter(({ id }) => ends.includes(id))
  if (!first || !last) return null

  const ids = hives.slice(hives.indexOf(first), hives.indexOf(last) + 1).map(({ id }) => id)
  const held = new Set(ticked)
  return ids.every((id) => held.has(id)) ? null : { first, last, ids }
}
