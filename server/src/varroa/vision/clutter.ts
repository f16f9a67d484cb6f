import { sumBy } from 'es-toolkit'
import { isPlausible, sigmoid, type Candidate } from './candidates'

const SURE_SCORE = 2
const USUAL_BAR = 0.45
const LOWEST_BAR = -0.5
const CLUTTER_WEIGHT = 0.8

/** The constants keep a photo with next to nothing on it near the usual bar. */
function nearMissesPerMite(candidates: Candidate[]): number {
  const sure = sumBy(candidates, ({ score }) => sigmoid(2 * (score - SURE_SCORE)))
  const nearMisses = candidates.filter(isPlausible).filter(({ score }) => score < 0).length
  return (nearMisses + 3) / (sure + 1)
}

/**
 * A so-so spot among clear mites is likely one too, and among hundreds of look-alikes it is not.
 * So each photo sets its own bar, and the mites' scores become their lead over it.
 */
export function standOutFromClutter(candidates: Candidate[]): Candidate[] {
  const clutter = CLUTTER_WEIGHT * Math.log(nearMissesPerMite(candidates))
  const bar = Math.max(USUAL_BAR + clutter, LOWEST_BAR)
  return candidates
    .filter(({ score }) => score > bar)
    .map((mite) => ({ ...mite, score: mite.score - bar }))
}
