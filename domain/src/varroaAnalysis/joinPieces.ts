import { orderBy } from 'es-toolkit/array/orderBy'
import { partition } from 'es-toolkit/array/partition'
import { round } from 'es-toolkit/math/round'
import { DOUBTS, type Analysis, type FoundMite } from './contract'
import { holds, wholeOf, type Box } from './pieces'

export interface JoinedAnalysis extends Analysis {
  /** The pieces that the detector refused, in fractions of the photo. */
  refused?: Box[]
}

/** In the pixels of the whole photo. */
interface Sighting extends FoundMite {
  box: Box
  isCounted: boolean
}

/** In mite lengths. Two mites side by side are 0.7 apart. */
const SAME_MITE = 0.5
/** In pixels. More than half of any mite, and less than half of the overlap. */
const NEAR_CUT = 35

function sightingsIn(box: Box, analysis?: Analysis | null): Sighting[] {
  const place = (spots: FoundMite[] = [], isCounted: boolean): Sighting[] =>
    spots.map(({ x, y, confidence }) => ({
      x: box.left + x * box.width,
      y: box.top + y * box.height,
      confidence,
      box,
      isCounted,
    }))
  return [...place(analysis?.points, true), ...place(analysis?.maybe, false)]
}

/** A mite that a piece's edge cuts in two seems to lie elsewhere. The next piece shows it whole. */
function isAtCut({ x, y, box }: Sighting, counted: Box[]): boolean {
  return [-NEAR_CUT, NEAR_CUT]
    .flatMap((step) => [
      { x: x + step, y },
      { x, y: y + step },
    ])
    .some((beside) => !holds(box, beside) && counted.some((other) => holds(other, beside)))
}

/** Where two pieces saw one thing, the surer sighting stands. */
function withoutRepeats(sightings: Sighting[], boxes: Box[], reach: number): Sighting[] {
  const surestFirst = orderBy(sightings, ['isCounted', 'confidence'], ['desc', 'desc'])
  const shared = surestFirst.filter((one) => boxes.filter((box) => holds(box, one)).length > 1)
  const isSame = (a: Sighting, b: Sighting): boolean =>
    a.box !== b.box && Math.hypot(a.x - b.x, a.y - b.y) <= reach
  const repeats = new Set(
    shared.filter((one, place) => shared.slice(0, place).some((surer) => isSame(one, surer))),
  )
  return surestFirst.filter((one) => !repeats.has(one))
}

/** Makes one analysis of a photo from those of its pieces, which are in the boxes' order. */
export function joinPieces(boxes: Box[], analyses: (Analysis | null)[]): JoinedAnalysis {
  const whole = wholeOf(boxes)
  const across = (pixels: number): number => round(pixels / whole.width, 5)
  const down = (pixels: number): number => round(pixels / whole.height, 5)
  const onPhoto = ({ x, y, confidence }: Sighting): FoundMite => ({
    x: across(x),
    y: down(y),
    confidence,
  })

  const length = Math.max(...boxes.map(({ width }, at) => width * (analyses[at]?.miteLength ?? 0)))
  const counted = boxes.filter((_box, at) => analyses[at])
  const sightings = boxes
    .flatMap((box, at) => sightingsIn(box, analyses[at]))
    .filter((one) => !isAtCut(one, counted))
  const distinct = withoutRepeats(sightings, boxes, SAME_MITE * length)
  const [points, maybe] = partition(distinct, ({ isCounted }) => isCounted)
  return {
    points: points.map(onPhoto),
    count: points.length,
    maybe: maybe.map(onPhoto),
    doubt: DOUBTS.find((doubt) => analyses.some((analysis) => analysis?.doubt === doubt)),
    miteLength: length > 0 ? across(length) : undefined,
    refused: boxes
      .filter((_box, at) => !analyses[at])
      .map(({ left, top, width, height }) => ({
        left: across(left),
        top: down(top),
        width: across(width),
        height: down(height),
      })),
  }
}
