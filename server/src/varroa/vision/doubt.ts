import type { Doubt } from '@broodbook/domain/varroaAnalysis'
import type { Likeness } from './boardGate'
import type { Candidate } from './candidates'

export interface Findings {
  /** For each piece of the photo. One that the gate refused has none. */
  likenesses: (Likeness | undefined)[]
  /** With the judge's own scores. */
  judged: Candidate[]
  /** The same, with their lead over the photo's bar. */
  ranked: Candidate[]
  bar: number
  /** In pixels. */
  miteLength: number | null
  /** How many dark specks are too small to be judged. */
  dots: number
  /** The share of the photo that passed the gate, though it is too dark to show a mite. */
  unlit: number
}

const CLEAR_SCORE = 3
const PROOF_MITES = 3
const FEWEST_SPECKS = 5

const SHORTEST_CLEAR_MITE = 8
/** At about 20 pieces of debris for each mite. A higher bar keeps out many true mites. */
const HIGHEST_SAFE_BAR = 0.7
const NEAR_MISS = -2
const USUAL_NEAR_MISSES = 5
const USUAL_RULED_OUT = 10
const RULED_OUT_PER_MITE = 4
const USUAL_DOTS = 15
const USUAL_UNLIT = 0.15

function countAbove(spots: Candidate[], bar: number): number {
  return spots.filter(({ score }) => score > bar).length
}

function clearMitesOf({ judged, ranked }: Findings): number {
  return Math.min(countAbove(ranked, 0), countAbove(judged, CLEAR_SCORE))
}

export function showsBoard(findings: Findings): 'yes' | 'perhaps' | 'no' {
  const { likenesses, judged } = findings
  const clearMites = clearMitesOf(findings)
  const clearPieces = likenesses.filter((likeness) => likeness === 'clear').length
  if (clearMites >= PROOF_MITES || 2 * clearPieces > likenesses.length) return 'yes'
  // A sky or a wall is as plain as a board, but nothing has fallen on it.
  const isPlain = clearPieces > 0 || likenesses.includes('likely')
  const isSpeckled = countAbove(judged, 0) >= FEWEST_SPECKS
  return (isPlain && isSpeckled) || clearMites > 0 ? 'perhaps' : 'no'
}

function isUnclear(findings: Findings): boolean {
  const { judged, ranked, bar, dots, unlit } = findings
  if (bar > HIGHEST_SAFE_BAR || unlit > USUAL_UNLIT) return true
  const mites = countAbove(ranked, 0)
  const nearMisses = countAbove(ranked, NEAR_MISS) - mites
  if (nearMisses > mites + USUAL_NEAR_MISSES) return true
  // The size vote may have followed the debris, and ruled out the mites.
  const ruledOut = countAbove(judged, 0) - mites
  if (ruledOut > RULED_OUT_PER_MITE * mites + USUAL_RULED_OUT) return true
  // With no clear mite to give the scale, dots may be dust from near or mites from afar.
  return clearMitesOf(findings) === 0 && dots > USUAL_DOTS
}

export function doubtAbout(findings: Findings): Doubt | undefined {
  const { miteLength } = findings
  if (miteLength !== null && miteLength < SHORTEST_CLEAR_MITE) return 'too_far'
  if (showsBoard(findings) !== 'yes') return 'not_sure_board'
  return isUnclear(findings) ? 'unclear' : undefined
}
