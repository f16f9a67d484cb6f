import { maxBy, range } from 'es-toolkit'
import { isPlausible, type Candidate } from './candidates'

const LOWEST_BAR = -1.5
const HIGHEST_BAR = 3.5
const BAR_STEP = 0.125
const BARS = range(LOWEST_BAR / BAR_STEP, HIGHEST_BAR / BAR_STEP + 1).map((step) => step * BAR_STEP)

/** What is plausible and yet scores below this is nearly all debris. */
const DEBRIS_SCORE = -1
/** A clean board may still hold a look-alike. */
const UNSEEN_DEBRIS = 3
/** For each such piece of debris, this many score above zero. */
const LOOK_ALIKES = 0.04
/** How fast they thin out as the score rises. */
const THINNING = 1.1

/**
 * A so-so spot among many like it and little debris is a mite, and among hundreds of crumbs it is
 * not. So the plain debris tells how many look-alikes would pass each bar, and the photo takes the
 * bar with the most mites less look-alikes. The scores become the lead over it.
 */
export function standOutFromClutter<Spot extends Candidate>(spots: Spot[]): Spot[] {
  const debris = spots.filter((spot) => isPlausible(spot) && spot.score < DEBRIS_SCORE).length
  const gain = (bar: number): number => {
    const lookAlikes = LOOK_ALIKES * (debris + UNSEEN_DEBRIS) * Math.exp(-THINNING * bar)
    const mites = spots.filter(({ score }) => score > bar).length - lookAlikes
    return mites - lookAlikes
  }
  const bar = maxBy(BARS, gain) ?? HIGHEST_BAR
  return spots.map((spot) => ({ ...spot, score: spot.score - bar }))
}
