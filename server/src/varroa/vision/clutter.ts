import { isPlausible, type Candidate } from './candidates'

/** What is plausible and yet scores below this is nearly all debris. */
const DEBRIS_SCORE = -1
/** What scores above this is nearly all mites. */
const MITE_SCORE = 1
/** Any board may hold a look-alike, or a mite. */
const UNSEEN = { debris: 3, mites: 1 }

const LOWEST_BAR = -1.5
const RISE_PER_DOUBLING = 0.5

/**
 * The score that a spot on this photo must pass. A so-so spot among mites is one more, and among
 * hundreds of crumbs it is not, so the bar rises with the debris that there is for each mite.
 */
export function barAmong(spots: Candidate[]): number {
  const debris = spots.filter((spot) => isPlausible(spot) && spot.score < DEBRIS_SCORE).length
  const mites = spots.filter(({ score }) => score > MITE_SCORE).length
  const doublings = Math.log2((debris + UNSEEN.debris) / (mites + UNSEEN.mites))
  return LOWEST_BAR + RISE_PER_DOUBLING * Math.max(doublings, 0)
}
