import { difference } from 'es-toolkit/array/difference'
import { differenceWith } from 'es-toolkit/array/differenceWith'
import { union } from 'es-toolkit/array/union'
import { unionBy } from 'es-toolkit/array/unionBy'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { MAX_MITE_POINTS, photoKeysOf } from '../records'
import { boardPhotosOf, photoFieldsOf, type BoardPhoto, type PhotoFields } from '../varroa'

export interface PhotoLists {
  photoKeys?: string[]
  removedPhotoKeys?: string[]
}

/** A mite count keeps its photos together with their marks. Other records keep a plain list. */
type Photos = PhotoLists & Partial<PhotoFields> & { marksInTotal?: number | null }

/** These add up when merged, so a later edit of one does not replace an earlier edit. */
export const PHOTO_FIELDS: (keyof Photos)[] = [
  'photoKeys',
  'removedPhotoKeys',
  'photoKey',
  'morePhotoKeys',
  'points',
]

function boardOf({ photoKey = null, morePhotoKeys = [], points = [] }: Photos): BoardPhoto[] {
  return boardPhotosOf({ photoKey, morePhotoKeys, points })
}

/** An edit names only the photos that it adds, marks or removes. */
export function changedPhotos(had: Photos, has: Photos): Photos {
  const removedPhotoKeys = difference(photoKeysOf(had), photoKeysOf(has))
  if (has.photoKeys) {
    return { photoKeys: difference(has.photoKeys, photoKeysOf(had)), removedPhotoKeys }
  }
  if (!has.points) return {}
  return { ...photoFieldsOf(differenceWith(boardOf(has), boardOf(had), isEqual)), removedPhotoKeys }
}

/** A photo stays until some phone removes it by name, whichever edit is later. */
export function mergePhotos(current: Photos, edit: Photos, hasLaterMarks: boolean): Photos {
  const removedPhotoKeys = union(current.removedPhotoKeys ?? [], edit.removedPhotoKeys ?? [])
  if (current.photoKeys) {
    const all = union(current.photoKeys, edit.photoKeys ?? [])
    return { photoKeys: difference(all, removedPhotoKeys), removedPhotoKeys }
  }
  if (!current.points) return {}
  // Release 1.0 does not name the photos that it removes, so its list and its total win whole.
  if (!edit.removedPhotoKeys) return edit.points ? { marksInTotal: null } : {}

  const held = boardOf(current)
  const kept = mergeBoards(held, boardOf(edit), hasLaterMarks).filter(
    ({ key }) => !removedPhotoKeys.includes(key),
  )
  const { photoKey, morePhotoKeys, points } = isEqual(kept, held) ? current : photoFieldsOf(kept)
  return { photoKey, morePhotoKeys, points: points?.slice(0, MAX_MITE_POINTS), removedPhotoKeys }
}

/** Two sets of marks on one photo show the same mites, so only the later set stays. */
function mergeBoards(held: BoardPhoto[], sent: BoardPhoto[], isLater: boolean): BoardPhoto[] {
  return unionBy(held, sent, ({ key }) => key).map((photo) => {
    const rival = sent.find(({ key }) => key === photo.key)
    return rival && (isLater || photo.marks.length === 0) ? rival : photo
  })
}
