import { photoKeysOf, type VarroaCount } from '@broodbook/domain/records'
import {
  gapsIn,
  isCounted,
  spotsOf,
  withChecked,
  withFindings,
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
  /** The keeper has looked at the board, and the total is right as it stands. */
  settle(): void
  add(photos: KeptPhoto[]): void
  remove(photo: BoardPhoto): void
  analyse(photo: BoardPhoto): void
  /** An analysis that is under way will add to the total. */
  isTotalPending: boolean
}

export function useBoard(form: Form<CountValues>, saved?: VarroaCount): Board {
  usePieceUpkeep(form.values.photos)

  function setTally(tally: Tally, isProposal = form.latestValues().isProposal): void {
    form.setValues({ ...tally, isProposal: isProposal && tally.photos.flatMap(spotsOf).length > 0 })
  }

  const [analysis, analyse] = useAnalysis((key, findings) => {
    const tally = withFindings(form.latestValues(), { ...findings, key })
    setTally(tally, tally.finalCount !== tally.countedByEye)
  })

  return {
    ...analysis,
    photos: form.values.photos,
    setPhotos: (photos) => setTally(withMarks(form.latestValues(), photos)),
    typeTotal: (total) => setTally(withTypedTotal(form.latestValues().photos, total), false),
    settle: () => form.setValues({ photos: withChecked(form.latestValues().photos, true) }),
    add(added) {
      const { photos, finalCount } = form.latestValues()
      // A keeper who has counted by eye wants the photo for the record, and need not wait.
      const isTyped = finalCount !== null && !photos.some(isCounted)
      const unmarked = added.map((photo) => ({ ...photo, marks: [], isChecked: isTyped }))
      form.setValues({ photos: [...photos, ...unmarked] })
      if (!isTyped) void analyse(unmarked)
    },
    remove(photo) {
      const wasSaved = saved !== undefined && photoKeysOf(saved).includes(photo.key)
      setTally(withoutPhoto(form.latestValues(), photo, wasSaved))
    },
    analyse: (photo) => void analyse([photo]),
    isTotalPending: analysis.analysing && gapsIn(form.values.photos).whole.length > 0,
  }
}
