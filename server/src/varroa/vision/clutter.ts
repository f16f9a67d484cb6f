import { clamp, sumBy } from 'es-toolkit'
import { isPlausible, sigmoid, type Candidate } from './candidates'

const SURE_SCORE = 1
const MISS_SCORE = -1
const USUAL_BAR = -0.5
const LOWEST_BAR = -0.75
const HIGHEST_BAR = 2.5
const CLUTTER_WEIGHT = 1

/** The constants keep a photo with next to nothing on it near the usual bar. */
function nearMissesPerMite(candidates: Candidate[]): number {
  const sure = sumBy(candidates, ({ score }) => sigmoid(2 * (score - SURE_SCORE)))
  const nearMisses = candidates.filter(isPlausible).filter(({ score }) => score < MISS_SCORE).length
  return (nearMisses + 3) / (sure + 1)
}

/**
 * A so-so spot among clear mites is likely one too, and among hundreds of look-alikes it is not.
 * So each photo sets its own bar, and the scores become the lead over it.
 */
export function standOutFromClutter<Spot extends Candidate>(candidates: Spot[]): Spot[] {
  const clutter = CLUTTER_WEIGHT * Math.log(nearMissesPerMite(candidates))
  const bar = clamp(USUAL_BAR + clutter, LOWEST_BAR, HIGHEST_BAR)
  return candidates.map((spot) => ({ ...spot, score: spot.score - bar }))
}
