/** Something that may be a mite, in the photo's pixels. */
export interface Candidate {
  x: number
  y: number
  length: number
  /** The log of the odds that it is one. */
  score: number
}

const PLAUSIBLE_SCORE = -4
/** Two mites side by side are 0.7 lengths apart. */
const SAME_THING = 0.55

function overlap(a: Candidate, b: Candidate): boolean {
  const reach = SAME_THING * Math.min(a.length, b.length)
  return (a.x - b.x) ** 2 + (a.y - b.y) ** 2 <= reach ** 2
}

/** The best candidate for each thing, best first. */
export function distinct(candidates: Candidate[], limit: number): Candidate[] {
  const kept: Candidate[] = []
  for (const candidate of candidates.toSorted((a, b) => b.score - a.score)) {
    if (kept.length === limit) break
    if (!kept.some((other) => overlap(candidate, other))) kept.push(candidate)
  }
  return kept
}

export function isPlausible({ score }: Candidate): boolean {
  return score > PLAUSIBLE_SCORE
}

/** Turns a score into a share from 0 to 1. */
export function sigmoid(score: number): number {
  return 1 / (1 + Math.exp(-score))
}
