import { minBy } from 'es-toolkit/array/minBy'
import { photoKeysOf, type VarroaCount } from '../records'
import type { Box, Doubt, FoundMite, KeptPiece } from '../varroaAnalysis'

/** One photo of a board, with a mark on each mite. */
export interface BoardPhoto {
  key: string
  marks: FoundMite[]
  /** How many mites the detector found, if it has looked at this photo. */
  detected?: number
  /** As a fraction of the photo's width. */
  miteLength?: number
  /** Sharper copies of its parts, which this phone keeps until the count is saved. */
  pieces?: KeptPiece[]
  /** Spots that count only if the keeper says so. */
  maybe?: FoundMite[]
  doubt?: Doubt
  /** The parts that the detector could not read, in fractions of the photo. */
  refused?: Box[]
  /** The keeper has said that the total holds all its mites, whatever the detector made of it. */
  isChecked?: boolean
}

export type PhotoFields = Pick<VarroaCount, 'photoKey' | 'morePhotoKeys' | 'points'>

export function boardPhotosOf(count: PhotoFields): BoardPhoto[] {
  return photoKeysOf(count).map((key, index) => ({
    key,
    marks: count.points.filter(({ photo = 0 }) => photo === index).map(({ x, y }) => ({ x, y })),
  }))
}

export function photoFieldsOf(photos: BoardPhoto[]): PhotoFields {
  const [photoKey = null, ...morePhotoKeys] = photos.map(({ key }) => key)
  const points = photos.flatMap(({ marks }, photo) =>
    marks.map(({ x, y }) => (photo === 0 ? { x, y } : { x, y, photo })),
  )
  return { photoKey, morePhotoKeys, points }
}

/** Marked by hand or by the detector, which may have found none. */
export function isCounted({ marks, detected }: BoardPhoto): boolean {
  return marks.length > 0 || detected !== undefined
}

export function countMarks(photos: BoardPhoto[]): number {
  return photos.reduce((sum, { marks }) => sum + marks.length, 0)
}

type Spot = Pick<FoundMite, 'x' | 'y'>

/**
 * A tap removes the nearest mark within reach, or else adds one. `reach` is a fraction of the
 * photo's width, and `aspect` is its width over its height.
 */
export function toggleMark(
  photo: BoardPhoto,
  tap: Spot,
  reach: number,
  aspect: number,
): BoardPhoto {
  const { marks, maybe } = photo
  const distance = ({ x, y }: Spot): number => Math.hypot(x - tap.x, (y - tap.y) / aspect)
  const nearest = minBy(marks, distance)
  if (nearest && distance(nearest) <= reach) {
    return { ...photo, marks: marks.filter((mark) => mark !== nearest) }
  }
  const isOnPhoto = [tap.x, tap.y].every((fraction) => fraction >= 0 && fraction <= 1)
  if (!isOnPhoto) return photo
  // The review must not offer a mite that now has a mark.
  return { ...photo, marks: [...marks, tap], maybe: maybe?.filter((one) => distance(one) > reach) }
}

export function spotsOf({ marks, maybe = [] }: BoardPhoto): FoundMite[] {
  return [...marks, ...maybe]
}

/** In the review, a tapped mark becomes a maybe, and a tapped maybe a mark. */
export function afterReview(photo: BoardPhoto, isTapped: (spot: number) => boolean): BoardPhoto {
  const isMite = (index: number): boolean => index < photo.marks.length !== isTapped(index)
  return {
    ...photo,
    marks: spotsOf(photo).filter((_spot, index) => isMite(index)),
    maybe: spotsOf(photo).filter((_spot, index) => !isMite(index)),
  }
}
