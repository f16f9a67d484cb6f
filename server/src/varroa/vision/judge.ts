import { chunk, mean } from 'es-toolkit'
import { isPlausible, type Candidate } from './candidates'
import { CROP_SIDE, cropOf, otherTurns } from './crops'
import type { Network } from './networks'
import type { Pyramid } from './pyramid'

const MITE_SCORE = 1
const BATCH = 128

/** A mite lies any way round, so the mean of four turns is steadier than one look. */
async function lookAgain(judge: Network, pyramid: Pyramid, seen: Candidate): Promise<Candidate> {
  const turns = Buffer.concat(otherTurns(cropOf(pyramid, seen)))
  const scores = await judge(turns, CROP_SIDE, CROP_SIDE)
  return { ...seen, score: mean([seen.score, ...scores]) }
}

/** The candidates that are still plausible after a close look, with the judge's scores. */
export async function judgeCandidates(
  judge: Network,
  pyramid: Pyramid,
  candidates: Candidate[],
): Promise<Candidate[]> {
  const plausible: Candidate[] = []
  for (const batch of chunk(candidates, BATCH)) {
    const crops = Buffer.concat(batch.map((candidate) => cropOf(pyramid, candidate)))
    const scores = await judge(crops, CROP_SIDE, CROP_SIDE)
    const seen = batch.map((each, index) => ({ ...each, score: scores[index] ?? -Infinity }))
    for (const candidate of seen.filter(isPlausible)) {
      plausible.push(await lookAgain(judge, pyramid, candidate))
    }
    // The finder's best come first, so after a whole batch of debris the rest is debris too.
    if (seen.every(({ score }) => score < MITE_SCORE)) break
  }
  return plausible
}
