import { holds, type Box } from '../varroaAnalysis'
import { followMarks } from './followMarks'
import { countMarks, isCounted, type BoardPhoto } from './marks'

/** A board's photos and its total, while the keeper works on them. */
export interface Tally {
  photos: BoardPhoto[]
  finalCount: number | null
  /** A total with mites that had no marks yet. New marks show the same mites, so they fill it up. */
  countedByEye: number | null
}

export function withChecked(photos: BoardPhoto[], isChecked: boolean): BoardPhoto[] {
  return photos.map((photo) => ({ ...photo, isChecked }))
}

/** A typed total is the keeper's word on every photo that is there so far. */
export function withTypedTotal(photos: BoardPhoto[], finalCount: number | null): Tally {
  const isNumber = finalCount !== null && !Number.isNaN(finalCount)
  const marks = countMarks(photos)
  const isByEye = isNumber && (marks === 0 || (finalCount > marks && !photos.every(isCounted)))
  return {
    photos: withChecked(photos, isNumber),
    finalCount,
    countedByEye: isByEye ? finalCount : null,
  }
}

/** How far the total is above the marks. It is negative if the keeper took some off. */
export function beyondMarks({ photos, finalCount }: Tally): number {
  return finalCount === null || Number.isNaN(finalCount) ? 0 : finalCount - countMarks(photos)
}

function totalFor(tally: Tally, marks: number): number {
  if (tally.countedByEye !== null) return Math.max(marks, tally.countedByEye)
  const had = countMarks(tally.photos)
  return followMarks(had + beyondMarks(tally), had, marks)
}

/** The total follows the marks, and what the keeper added stays on top of them. */
export function withMarks(tally: Tally, photos: BoardPhoto[]): Tally {
  const { countedByEye } = tally
  const total = totalFor(tally, countMarks(photos))
  // Once the marks outnumber it, the keeper's total no longer speaks for the other photos.
  const outgrows = tally.finalCount === countedByEye && total !== countedByEye
  return {
    photos: outgrows ? withChecked(photos, false) : photos,
    finalCount: total > 0 || photos.some(isCounted) ? total : countedByEye,
    countedByEye,
  }
}

/** If the detector adds to a total that the keeper had checked, that check no longer holds. */
export function withFindings(tally: Tally, found: BoardPhoto): Tally {
  const photos = tally.photos.map((one) => (one.key === found.key ? { ...one, ...found } : one))
  const next = withMarks(tally, photos)
  const wasChecked = photos.some(({ key, isChecked }) => key === found.key && isChecked)
  const isOutdated = wasChecked && next.finalCount !== tally.finalCount
  return isOutdated ? { ...next, photos: withChecked(photos, false) } : next
}

/** A photo takes its marks off the total, unless that was saved with it or typed over it. */
export function withoutPhoto(tally: Tally, photo: BoardPhoto, wasSaved: boolean): Tally {
  const { finalCount, countedByEye } = tally
  const photos = tally.photos.filter(({ key }) => key !== photo.key)
  if (!isCounted(photo)) return { photos, finalCount, countedByEye }
  const totalStays = wasSaved || (countMarks(photos) === 0 && beyondMarks(tally) !== 0)
  if (!totalStays || !finalCount) return withMarks(tally, photos)
  // A newer photo is taken to replace it, whether it was added before this or comes after.
  const newer = countMarks(photos.filter(({ isChecked }) => !isChecked))
  return withMarks({ ...tally, countedByEye: countedByEye ?? finalCount - newer }, photos)
}

/** The parts that the detector refused, and that the keeper has not marked either. */
export function uncountedParts({ refused = [], marks }: BoardPhoto): Box[] {
  const byHand = marks.filter(({ confidence }) => confidence === undefined)
  return refused.filter((part) => !byHand.some((mark) => holds(part, mark)))
}

/** A photo was not counted, or only in part, or with a doubt. */
export const GAPS = ['whole', 'part', 'doubt'] as const

/** The numbers, from 1, of the photos that may leave the total too low. */
export function gapsIn(photos: BoardPhoto[]): Record<(typeof GAPS)[number], number[]> {
  const numbersOf = (hasGap: (photo: BoardPhoto) => boolean): number[] =>
    photos.flatMap((photo, index) => (!photo.isChecked && hasGap(photo) ? [index + 1] : []))
  return {
    whole: numbersOf((photo) => !isCounted(photo)),
    part: numbersOf((photo) => uncountedParts(photo).length > 0),
    doubt: numbersOf(({ doubt }) => doubt !== undefined),
  }
}

/** Only such a total is saved, since every reader takes a record for the whole board's. */
export function isSettled(photos: BoardPhoto[]): boolean {
  return Object.values(gapsIn(photos)).flat().length === 0
}
