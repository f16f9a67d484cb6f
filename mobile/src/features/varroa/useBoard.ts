import { photoKeysOf, type VarroaCount } from '@broodbook/domain/records'
import {
  isCounted,
  lackedPhotos,
  spotsOf,
  withMarks,
  withoutPhoto,
  withTypedTotal,
  type BoardPhoto,
  type Tally,
} from '@broodbook/domain/varroa'
import type { Form } from '@/core/forms'
import type { KeptPhoto } from '@/core/photos'
import type { CountValues } from './countValues'
import { useAnalysis, type Analysis } from './useAnalysis'
import { usePieceUpkeep } from './usePieceUpkeep'

export interface Board extends Analysis {
  photos: BoardPhoto[]
  /** The total follows the marks. */
  setPhotos(photos: BoardPhoto[]): void
  typeTotal(total: number | null): void
  add(photos: KeptPhoto[]): void
  remove(photo: BoardPhoto): void
  analyse(keys: string[]): void
  /** An analysis that is under way will add to the total. */
  isTotalPending: boolean
}

function needsChecking(photo: BoardPhoto): boolean {
  return spotsOf(photo).length > 0 || photo.doubt !== undefined
}

export function useBoard(form: Form<CountValues>, saved?: VarroaCount): Board {
  usePieceUpkeep(form.values.photos)

  function setTally(tally: Tally, isProposal = form.latestValues().isProposal): void {
    form.setValues({ ...tally, isProposal: isProposal && tally.photos.some(needsChecking) })
  }

  const [analysis, analysePhotos] = useAnalysis((key, findings) => {
    const latest = form.latestValues()
    const photos = latest.photos.map((one) => (one.key === key ? { ...one, ...findings } : one))
    const tally = withMarks(latest, photos)
    setTally(tally, tally.finalCount !== tally.countedByEye)
  })

  function analyse(keys: string[]): void {
    const isAsked = ({ key }: BoardPhoto): boolean => keys.includes(key)
    const { photos } = form.latestValues()
    form.setValues({
      photos: photos.map((one) => (isAsked(one) ? { ...one, isReliedOn: true } : one)),
    })
    void analysePhotos(photos.filter(isAsked))
  }

  return {
    ...analysis,
    photos: form.values.photos,
    setPhotos: (photos) => setTally(withMarks(form.latestValues(), photos)),
    typeTotal: (total) => setTally(withTypedTotal(form.latestValues().photos, total), false),
    add(added) {
      const { photos, finalCount } = form.latestValues()
      form.setValues({ photos: [...photos, ...added.map((photo) => ({ ...photo, marks: [] }))] })
      // A keeper who has counted by eye wants the photo for the record, and need not wait.
      const isTyped = finalCount !== null && !photos.some(isCounted)
      if (!isTyped) analyse(added.map(({ key }) => key))
    },
    remove(photo) {
      const wasSaved = saved !== undefined && photoKeysOf(saved).includes(photo.key)
      setTally(withoutPhoto(form.latestValues(), photo, wasSaved))
    },
    analyse,
    isTotalPending: analysis.analysing && lackedPhotos(form.values.photos).whole.length > 0,
  }
}
