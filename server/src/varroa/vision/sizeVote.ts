import { maxBy, sumBy } from 'es-toolkit'
import { sigmoid, type Candidate } from './candidates'

/** Differences in length are logs of ratios, so 0.15 is about 15%. */
const AGREEMENT = 0.15
const TOLERANCE = 0.1
const PENALTY = 9
const CONVINCING_SCORE = 3
const MOST_VOTERS = 200

function misfit(candidate: Candidate, length: number): number {
  return Math.abs(Math.log(candidate.length / length))
}

function vote(voter: Candidate, length: number): number {
  const agreement = Math.exp(-((misfit(voter, length) / AGREEMENT) ** 2))
  return agreement * sigmoid(voter.score - CONVINCING_SCORE) ** 2
}

export function agreedLength(spots: Candidate[]): number | null {
  const voters = spots.toSorted((a, b) => b.score - a.score).slice(0, MOST_VOTERS)
  const support = ({ length }: Candidate): number => sumBy(voters, (voter) => vote(voter, length))
  const winner = maxBy(voters, support)
  if (!winner) return null
  return sumBy(voters, (voter) => vote(voter, winner.length) * voter.length) / support(winner)
}

/** Grown mites are all of one size and debris is not, so whatever is out of step loses score. */
export function agreeOnSize<Spot extends Candidate>(candidates: Spot[]): Spot[] {
  const length = agreedLength(candidates)
  if (length === null) return []
  return candidates.map((candidate) => {
    const excess = Math.max(misfit(candidate, length) - TOLERANCE, 0)
    return { ...candidate, score: candidate.score - PENALTY * excess }
  })
}
