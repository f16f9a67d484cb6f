import type { Size } from '@broodbook/domain/varroaAnalysis'
import { boardVerdict } from './boardGate'
import type { Candidate } from './candidates'
import { findCandidates } from './finder'
import { judgeCandidates } from './judge'
import type { Networks } from './networks'
import { decode } from './picture'
import { pyramidOf } from './pyramid'
import { agreeOnSize } from './sizeVote'
import { boardColor, whiteBalance } from './whiteBalance'

/** What the networks saw on one piece of a photo. */
export interface View extends Size {
  isSurelyBoard: boolean
  spots: Candidate[]
}

const PROOF = { mites: 3, score: 2 }

function provesABoard(spots: Candidate[]): boolean {
  return agreeOnSize(spots).filter(({ score }) => score >= PROOF.score).length >= PROOF.mites
}

/** Null when the piece is dark, blurred or plainly not of a board. */
export async function viewPiece(networks: Networks, piece: Buffer): Promise<View | null> {
  const picture = await decode(piece)
  const board = boardColor(picture)
  const verdict = await boardVerdict(picture, board)
  if (verdict === 'noBoard') return null

  const pyramid = pyramidOf(await whiteBalance(picture, board))
  const candidates = await findCandidates(networks.finder, pyramid)
  const spots = await judgeCandidates(networks.judge, pyramid, candidates)
  const isSurelyBoard = verdict === 'board' || provesABoard(spots)
  return { width: picture.width, height: picture.height, isSurelyBoard, spots }
}
