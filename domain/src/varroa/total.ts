import { holds, type Box } from '../varroaAnalysis'
import { countMarks, isCounted, type BoardPhoto } from './marks'

/** A board's photos and its total, while the keeper works on them. */
export interface Tally {
  photos: BoardPhoto[]
  finalCount: number | null
  /** A total from before there were any marks. Those show the same mites, so they fill it up. */
  countedByEye: number | null
}

/** A typed total is the keeper's word on every photo that is there so far. */
export function withTypedTotal(photos: BoardPhoto[], finalCount: number | null): Tally {
  return {
    photos: photos.map((photo) => ({ ...photo, isReliedOn: false })),
    finalCount,
    countedByEye: countMarks(photos) === 0 && finalCount ? finalCount : null,
  }
}

/** How far the total is above the marks. It is negative if the keeper took some off. */
export function beyondMarks({ photos, finalCount }: Tally): number {
  return finalCount === null || Number.isNaN(finalCount) ? 0 : finalCount - countMarks(photos)
}

function totalFor(tally: Tally, marks: number): number {
  if (tally.countedByEye !== null) return Math.max(marks, tally.countedByEye)
  const extra = beyondMarks(tally)
  if (extra >= 0) return marks + extra
  // Wrong marks that the keeper has taken off the total must not be taken off twice.
  const removed = Math.max(countMarks(tally.photos) - marks, 0)
  return marks + Math.min(extra + removed, 0)
}

/** The total follows the marks, and what the keeper added stays on top of them. */
export function withMarks(tally: Tally, photos: BoardPhoto[]): Tally {
  const total = totalFor(tally, countMarks(photos))
  const finalCount = total > 0 || photos.some(isCounted) ? total : null
  return { photos, finalCount, countedByEye: tally.countedByEye }
}

/** A photo takes its marks off the total, unless that was saved with it or typed over it. */
export function withoutPhoto(tally: Tally, photo: BoardPhoto, wasSaved: boolean): Tally {
  const { finalCount, countedByEye } = tally
  const photos = tally.photos.filter(({ key }) => key !== photo.key)
  if (!isCounted(photo)) return { photos, finalCount, countedByEye }
  const tookLastMarks = countMarks(photos) === 0
  const totalStays = wasSaved || (tookLastMarks && beyondMarks(tally) !== 0)
  if (!totalStays) return withMarks(tally, photos)
  return { photos, finalCount, countedByEye: (tookLastMarks && finalCount) || countedByEye }
}

/** The parts that the detector refused, and that the keeper has not marked either. */
export function uncountedParts({ refused = [], marks }: BoardPhoto): Box[] {
  const byHand = marks.filter(({ confidence }) => confidence === undefined)
  return refused.filter((part) => !byHand.some((mark) => holds(part, mark)))
}

/** The numbers, from 1, of the photos that the total should include and lacks, wholly or in part. */
export function lackedPhotos(photos: BoardPhoto[]): Record<'whole' | 'part', number[]> {
  const numbersOf = (lacks: (photo: BoardPhoto) => boolean): number[] =>
    photos.flatMap((photo, index) => (photo.isReliedOn && lacks(photo) ? [index + 1] : []))
  return {
    whole: numbersOf((photo) => !isCounted(photo)),
    part: numbersOf((photo) => uncountedParts(photo).length > 0),
  }
}
