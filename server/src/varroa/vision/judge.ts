import { chunk } from 'es-toolkit'
import type { Candidate } from './candidates'
import type { Network } from './networks'
import { toLevel, type Pyramid } from './pyramid'
import { resample } from './resample'

const CROP_SIDE = 32
const CROP_MITE_LENGTH = 14
const SHORTEST_CROPPED = 11
const BATCH = 64

/** A square around the candidate, which fills the same share of it whatever its size. */
function cropOf(pyramid: Pyramid, { x, y, length }: Candidate): Uint8Array {
  const level = pyramid.findLast(({ shrink }) => length / shrink >= SHORTEST_CROPPED) ?? pyramid[0]
  const step = length / level.shrink / CROP_MITE_LENGTH
  const reach = (step * (CROP_SIDE - 1)) / 2
  const corner = { left: toLevel(level, x) - reach, top: toLevel(level, y) - reach }
  return resample(level.picture, { ...corner, step, width: CROP_SIDE, height: CROP_SIDE }).pixels
}

/** The same candidates, scored after a close look at each. */
export async function judgeCandidates(
  judge: Network,
  pyramid: Pyramid,
  candidates: Candidate[],
): Promise<Candidate[]> {
  const scores: number[] = []
  for (const batch of chunk(candidates, BATCH)) {
    const crops = Buffer.concat(batch.map((candidate) => cropOf(pyramid, candidate)))
    scores.push(...(await judge(crops, CROP_SIDE, CROP_SIDE)))
  }
  return candidates.map((candidate, index) => ({ ...candidate, score: scores[index] ?? -Infinity }))
}
