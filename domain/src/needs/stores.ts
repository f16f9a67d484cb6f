import { dayOf } from '../dates'
import { isKnownFeed, isSugarOrHoney } from '../feeding'
import type { HiveEvent, Inspection } from '../records'

export const ENOUGH_FRAMES_OF_STORES = 2

export type Feed = Pick<HiveEvent, 'at' | 'feedType' | 'amountKg'>

export interface LowStores extends Pick<Inspection, 'id' | 'at'> {
  frames: number
  /** It has since had a feed of which the app cannot tell whether it is sugar. */
  hadUnknownFeed: boolean
}

/**
 * The last count of stores, if it is low and no feed has answered it. A feed on the day of the count
 * does, whichever of the two was written down first. `inspections` are newest first.
 */
export function lowStores(
  inspections: Pick<Inspection, 'id' | 'at' | 'framesOfStores'>[],
  feeds: Feed[],
  timeZone?: string,
): LowStores | null {
  const count = inspections.find(({ framesOfStores }) => framesOfStores !== null)
  const frames = count?.framesOfStores ?? Infinity
  if (!count || frames >= ENOUGH_FRAMES_OF_STORES) return null

  const isSince = ({ at }: Feed): boolean =>
    at >= count.at || dayOf(at, timeZone) === dayOf(count.at, timeZone)
  const given = feeds
    .filter((feed) => feed.amountKg && isSince(feed))
    .map(({ feedType }) => feedType)
  if (given.some(isSugarOrHoney)) return null
  return { id: count.id, at: count.at, frames, hadUnknownFeed: !given.every(isKnownFeed) }
}
