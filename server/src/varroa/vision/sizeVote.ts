import { maxBy, sumBy } from 'es-toolkit'
import { confidence, type Candidate } from './candidates'

const TOLERANCE = 0.15
const PENALTY = 12

function misfit(candidate: Candidate, length: number): number {
  return Math.abs(Math.log(candidate.length / length))
}

export function agreeOnSize(candidates: Candidate[]): Candidate[] {
  const likely = candidates.filter(({ score }) => score > 0)
  const typical = maxBy(likely, ({ length }) =>
    sumBy(
      likely,
      (voter) => confidence(voter) ** 4 * Math.exp(-((misfit(voter, length) / TOLERANCE) ** 2)),
    ),
  )
  if (!typical) return []
  return likely
    .map((mite) => ({
      ...mite,
      score: mite.score - PENALTY * Math.max(misfit(mite, typical.length) - TOLERANCE, 0),
    }))
    .filter(({ score }) => score > 2)
}
