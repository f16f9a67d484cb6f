import type { EndReason, HiveEvent, HiveStatus } from '../records'

/** The status of a hive whose colony is gone. */
export type Ending = Exclude<HiveStatus, 'active' | 'queenless'>

type Change = Pick<HiveEvent, 'change' | 'direction'>

/** How each ending is entered, and what it means for the queen. */
export const ENDINGS: Record<Ending, { entry: Change; endReason: EndReason | null }> = {
  dead: { entry: { change: 'died', direction: null }, endReason: 'died' },
  sold: { entry: { change: 'sold', direction: null }, endReason: 'sold' },
  merged: { entry: { change: 'merge', direction: 'to' }, endReason: null },
}

export function isEnding(status: HiveStatus | null): status is Ending {
  return status !== null && status in ENDINGS
}

/** Null for a change that the colony outlives. */
export function endingOf({ change, direction }: Change): Ending | null {
  if (change === 'died') return 'dead'
  if (change === 'sold') return 'sold'
  return change === 'merge' && direction === 'to' ? 'merged' : null
}

export function isRestock({ change }: Pick<Change, 'change'>): boolean {
  return change === 'restocked'
}

export function startsOrEndsLife(change: Change): boolean {
  return isRestock(change) || endingOf(change) !== null
}

export function changesPlaceOrName({ change }: Pick<Change, 'change'>): boolean {
  return change === 'moved' || change === 'renamed'
}

export function joinsTwoHives({ change }: Pick<Change, 'change'>): boolean {
  return change === 'split' || change === 'merge'
}

/** Among a hive's changes, oldest first, the one that ended its colony with no new bees since. */
export function lastEnding<C extends Change>(changes: C[]): C | null {
  const last = changes.filter(startsOrEndsLife).at(-1)
  return last && endingOf(last) ? last : null
}
