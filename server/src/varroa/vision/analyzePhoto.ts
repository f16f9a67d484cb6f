import type { Analysis } from '@broodbook/domain/varroaAnalysis'
import { clamp, medianBy, round } from 'es-toolkit'
import { boardVerdict } from './boardGate'
import { sigmoid, type Candidate } from './candidates'
import { standOutFromClutter } from './clutter'
import { findCandidates } from './finder'
import { judgeCandidates } from './judge'
import type { Networks } from './networks'
import { decode, type Picture } from './picture'
import { pyramidOf } from './pyramid'
import { agreeOnSize } from './sizeVote'
import { boardColor, whiteBalance } from './whiteBalance'

const PROOF = { mites: 3, confidence: 0.9 }

function provesABoard(mites: Candidate[]): boolean {
  return mites.filter((mite) => sigmoid(mite.score) >= PROOF.confidence).length >= PROOF.mites
}

function fraction(pixels: number, whole: number): number {
  return round(clamp(pixels / whole, 0, 1), 5)
}

function toAnalysis(mites: Candidate[], { width, height }: Picture): Analysis {
  if (mites.length === 0) return { points: [], count: 0 }
  const length = medianBy(mites, (mite) => mite.length)
  const points = mites.map((mite) => ({
    x: fraction(mite.x + 0.5, width),
    y: fraction(mite.y + 0.5, height),
    confidence: round(sigmoid(mite.score), 3),
  }))
  return { points, count: points.length, miteLength: fraction(length, width) }
}

/** Null when the photo is dark, blurred or not of a board. Blocks its thread while it works. */
export async function analyzePhoto(networks: Networks, photo: Buffer): Promise<Analysis | null> {
  const picture = await decode(photo)
  const board = boardColor(picture)
  const verdict = await boardVerdict(picture, board)
  if (verdict === 'noBoard') return null

  const pyramid = pyramidOf(await whiteBalance(picture, board))
  const candidates = await findCandidates(networks.finder, pyramid)
  const judged = await judgeCandidates(networks.judge, pyramid, candidates)
  const mites = standOutFromClutter(agreeOnSize(judged))
  if (verdict === 'doubtful' && !provesABoard(mites)) return null
  return toAnalysis(mites, picture)
}
