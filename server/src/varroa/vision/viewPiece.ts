import type { Size } from '@broodbook/domain/varroaAnalysis'
import { findBoard, type Likeness } from './boardGate'
import type { Candidate } from './candidates'
import { countDots } from './dots'
import { findCandidates } from './finder'
import { judgeCandidates } from './judge'
import type { Networks } from './networks'
import { decode } from './picture'
import { pyramidOf } from './pyramid'
import { whiteBalance } from './whiteBalance'

/** What the networks saw on one piece of a photo. */
export interface View extends Size {
  likeness: Likeness
  unlit: number
  spots: Candidate[]
  dots: number
}

/** Null when the piece is dark, blurred or plainly not of a board. */
export async function viewPiece(networks: Networks, piece: Buffer): Promise<View | null> {
  const picture = await decode(piece)
  const board = await findBoard(picture)
  if (!board) return null

  const pyramid = pyramidOf(await whiteBalance(picture, board.color))
  const candidates = await findCandidates(networks.finder, pyramid)
  const spots = await judgeCandidates(networks.judge, pyramid, candidates)
  const dots = countDots(pyramid[0].picture)
  const { likeness, unlit } = board
  return { width: picture.width, height: picture.height, likeness, unlit, spots, dots }
}
