import { MAX_MITE_POINTS } from '@broodbook/domain/records'
import type { Analysis, FoundMite, Size } from '@broodbook/domain/varroaAnalysis'
import { clamp, meanBy, orderBy, partition, round, sumBy } from 'es-toolkit'
import { sigmoid, type Candidate } from './candidates'
import { barAmong } from './clutter'
import { doubtAbout, showsBoard } from './doubt'
import { agreedLength, agreeOnSize } from './sizeVote'
import type { View } from './viewPiece'

/** A photo with more mites than this may offer as many maybes as it has mites. */
const MAYBES = 60
const FAINTEST_MAYBE = -8

function fraction(pixels: number, whole: number): number {
  return round(clamp(pixels / whole, 0, 1), 5)
}

function toPoint({ x, y, score }: Candidate, { width, height }: Size): FoundMite {
  return {
    x: fraction(x + 0.5, width),
    y: fraction(y + 0.5, height),
    confidence: round(sigmoid(score), 5),
  }
}

/** The pieces share one size vote and one bar, so a piece with no mites is held to the others'. */
export function countMites(views: (View | null)[]): (Analysis | null)[] {
  const judged = views.flatMap((view) => view?.spots.map((spot) => ({ ...spot, view })) ?? [])
  const miteLength = agreedLength(judged)
  const sized = orderBy(agreeOnSize(judged), ['score'], ['desc'])
  const bar = barAmong(sized)
  const ranked = sized.map((spot) => ({ ...spot, score: spot.score - bar }))
  const [mites, others] = partition(ranked.slice(0, MAX_MITE_POINTS), ({ score }) => score > 0)
  const maybe = others
    .filter(({ score }) => score > FAINTEST_MAYBE)
    .slice(0, Math.max(MAYBES, mites.length))
  const likenesses = views.map((view) => view?.likeness)
  const dots = sumBy(views, (view) => view?.dots ?? 0)
  const unlit = meanBy(views, (view) => view?.unlit ?? 0)
  const findings = { likenesses, judged, ranked, bar, miteLength, dots, unlit }
  if (showsBoard(findings) === 'no') return views.map(() => null)
  const doubt = doubtAbout(findings)

  return views.map((view) => {
    if (!view) return null
    const pointsAmong = (some: typeof ranked): FoundMite[] =>
      some.filter((spot) => spot.view === view).map((spot) => toPoint(spot, view))
    const points = pointsAmong(mites)
    return {
      points,
      count: points.length,
      maybe: pointsAmong(maybe),
      doubt,
      miteLength: miteLength === null ? undefined : fraction(miteLength, view.width),
    }
  })
}
