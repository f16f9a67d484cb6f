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
  /** In pixels. */
  miteLength: number | null
}

const CLEAR_SCORE = 3
const PROOF_MITES = 3
const FEWEST_SPECKS = 5

const SHORTEST_CLEAR_MITE = 8
const NEAR_MISS = -2
const USUAL_NEAR_MISSES = 5
const USUAL_RULED_OUT = 10
const RULED_OUT_PER_MITE = 5

function countAbove(spots: Candidate[], bar: number): number {
  return spots.filter(({ score }) => score > bar).length
}

export function showsBoard({ likenesses, judged, ranked }: Findings): 'yes' | 'perhaps' | 'no' {
  const clearMites = Math.min(countAbove(ranked, 0), countAbove(judged, CLEAR_SCORE))
  const clearPieces = likenesses.filter((likeness) => likeness === 'clear').length
  if (clearMites >= PROOF_MITES || 2 * clearPieces > likenesses.length) return 'yes'
  // A sky or a wall is as plain as a board, but nothing has fallen on it.
  const isPlain = clearPieces > 0 || likenesses.includes('likely')
  const isSpeckled = countAbove(judged, 0) >= FEWEST_SPECKS
  return (isPlain && isSpeckled) || clearMites > 0 ? 'perhaps' : 'no'
}

export function doubtAbout(findings: Findings): Doubt | undefined {
  const { judged, ranked, miteLength } = findings
  if (miteLength !== null && miteLength < SHORTEST_CLEAR_MITE) return 'too_far'
  if (showsBoard(findings) !== 'yes') return 'not_sure_board'
  const mites = countAbove(ranked, 0)
  const nearMisses = countAbove(ranked, NEAR_MISS) - mites
  // The size vote may have followed the debris, and ruled out the mites.
  const ruledOut = countAbove(judged, 0) - mites
  const isUnclear =
    nearMisses > mites + USUAL_NEAR_MISSES ||
    ruledOut > RULED_OUT_PER_MITE * mites + USUAL_RULED_OUT
  return isUnclear ? 'unclear' : undefined
}
