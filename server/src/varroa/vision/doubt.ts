import type { Doubt } from '@broodbook/domain/varroaAnalysis'
import type { Candidate } from './candidates'

interface Findings {
  /** Their scores are their lead over the photo's bar. */
  spots: Candidate[]
  /** In pixels. */
  miteLength: number | null
  isSurelyBoard: boolean
}

const SHORTEST_CLEAR_MITE = 8.5
const NEAR_MISS = -2
const USUAL_NEAR_MISSES = 5

export function doubtAbout({ spots, miteLength, isSurelyBoard }: Findings): Doubt | undefined {
  if (miteLength !== null && miteLength < SHORTEST_CLEAR_MITE) return 'too_far'
  if (!isSurelyBoard) return 'not_sure_board'
  const mites = spots.filter(({ score }) => score > 0).length
  const nearMisses = spots.filter(({ score }) => score > NEAR_MISS).length - mites
  return nearMisses > mites + USUAL_NEAR_MISSES ? 'unclear' : undefined
}
