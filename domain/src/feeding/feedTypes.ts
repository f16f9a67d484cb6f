import type { Terms } from '../language'
import { SYRUPS } from './syrup'

/** The feeds that the app offers, stored by these names. Any other feed is stored as typed. */
export const KNOWN_FEEDS = [...SYRUPS, 'fondant', 'pollenPatty', 'honey'] as const

export type KnownFeed = (typeof KNOWN_FEEDS)[number]

export function isKnownFeed(feedType: string | null): feedType is KnownFeed {
  return KNOWN_FEEDS.some((known) => known === feedType)
}

export function isSugarOrHoney(feedType: string | null): boolean {
  return isKnownFeed(feedType) && feedType !== 'pollenPatty'
}

export function feedName(feedType: string, term: Terms): string {
  return isKnownFeed(feedType) ? term(`feed.${feedType}`) : feedType
}
