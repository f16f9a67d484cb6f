import type { Analysis } from '@broodbook/domain/varroaAnalysis'
import { countMites } from './countMites'
import type { Networks } from './networks'
import { viewPiece, type View } from './viewPiece'

/** Takes a photo as one or more pieces, and answers for each. Blocks its thread while it works. */
export async function analyzePhoto(
  networks: Networks,
  pieces: Buffer[],
): Promise<(Analysis | null)[]> {
  const views: (View | null)[] = []
  for (const piece of pieces) views.push(await viewPiece(networks, piece))
  return countMites(views)
}
