import type { Terms } from '../language'

/** The feeds that the app offers, stored by these names. Any other feed is stored as typed. */
export const KNOWN_FEEDS = [
  'lightSyrup',
  'mediumSyrup',
  'heavySyrup',
  'invertSyrup',
  'fondant',
  'pollenPatty',
  'honey',
] as const

export type KnownFeed = (typeof KNOWN_FEEDS)[number]

export function isKnownFeed(feedType: string | null): feedType is KnownFeed {
  return KNOWN_FEEDS.some((known) => known === feedType)
}

export function feedName(feedType: string, term: Terms): string {
  return isKnownFeed(feedType) ? term(`feed.${feedType}`) : feedType
}
