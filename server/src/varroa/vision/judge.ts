import { chunk, mean } from 'es-toolkit'
import { isPlausible, type Candidate } from './candidates'
import { CROP_SIDE, cropOf, otherTurns } from './crops'
import type { Network } from './networks'
import type { Pyramid } from './pyramid'

const BATCH = 128
const WORTH_ANOTHER_LOOK = -2.5

/** A mite lies any way round, so the mean of four turns is steadier than one look. */
async function lookAgain(judge: Network, crop: Uint8Array, firstScore: number): Promise<number> {
  if (firstScore < WORTH_ANOTHER_LOOK) return firstScore
  const scores = await judge(Buffer.concat(otherTurns(crop)), CROP_SIDE, CROP_SIDE)
  return mean([firstScore, ...scores])
}

/** The candidates that are still plausible after a close look, with the judge's scores. */
export async function judgeCandidates(
  judge: Network,
  pyramid: Pyramid,
  candidates: Candidate[],
): Promise<Candidate[]> {
  const judged: Candidate[] = []
  for (const batch of chunk(candidates, BATCH)) {
    const cropped = batch.map((candidate) => ({ candidate, crop: cropOf(pyramid, candidate) }))
    const scores = await judge(Buffer.concat(cropped.map(({ crop }) => crop)), CROP_SIDE, CROP_SIDE)
    for (const [index, { candidate, crop }] of cropped.entries()) {
      judged.push({ ...candidate, score: await lookAgain(judge, crop, scores[index] ?? -Infinity) })
    }
  }
  return judged.filter(isPlausible)
}
