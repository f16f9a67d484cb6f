import { countMarks, isCounted, type BoardPhoto } from '@broodbook/domain/varroa'
import { analyzeReply, type Analysis } from '@broodbook/domain/varroaAnalysis'
import { useMutation } from '@tanstack/react-query'
import type { Form } from '@/core/forms'
import { useAccount, type Account } from '@/core/session'
import { uploadPhoto } from '@/core/sync'
import type { CountValues } from './countValues'

const TIMEOUT_MS = 90_000

export interface Board {
  photos: BoardPhoto[]
  /** The total follows the marks. */
  setPhotos(photos: BoardPhoto[]): void
  add(keys: string[]): void
  remove(photo: BoardPhoto): void
  analyse(keys: string[]): void
  analysing: boolean
  /** The photo whose analysis failed last, and why. */
  failed: { key: string; error: Error } | null
}

async function findMites({ api, photos }: Account, photoKey: string): Promise<Analysis> {
  await uploadPhoto(api, photos, photoKey)
  return api(analyzeReply, {
    method: 'post',
    url: '/varroa/analyze',
    data: { photoKey },
    timeout: TIMEOUT_MS,
  })
}

export function useBoard(form: Form<CountValues>): Board {
  const account = useAccount()

  function setPhotos(photos: BoardPhoto[]): void {
    form.setValues({ photos, finalCount: photos.some(isCounted) ? countMarks(photos) : null })
    if (countMarks(photos) === 0) form.setValues({ isProposal: false })
  }

  const analysis = useMutation({
    mutationFn: (key: string) => findMites(account, key),
    onMutate: () => ({ totalBefore: form.latestValues().finalCount }),
    onSuccess({ points, count, miteLength }, key, { totalBefore }) {
      const latest = form.latestValues()
      const found: BoardPhoto = { key, marks: points, detected: count, miteLength }
      const photos = latest.photos.map((photo) => (photo.key === key ? found : photo))
      const wasTypedMeanwhile = latest.finalCount !== totalBefore
      if (wasTypedMeanwhile) return form.setValues({ photos })
      form.setValues({ isProposal: true })
      setPhotos(photos)
    },
  })

  async function analyseInTurn(keys: string[]): Promise<void> {
    for (const key of keys) await analysis.mutateAsync(key)
  }

  // A failure is shown through `failed`.
  const analyse = (keys: string[]): void => void analyseInTurn(keys).catch(() => undefined)

  return {
    photos: form.values.photos,
    setPhotos,
    add(keys) {
      const { photos, finalCount } = form.latestValues()
      form.setValues({ photos: [...photos, ...keys.map((key) => ({ key, marks: [] }))] })
      // An analysis would replace a typed total, so then it waits to be asked for.
      const isTyped = finalCount !== null && !photos.some(isCounted)
      if (!isTyped) analyse(keys)
    },
    remove(photo) {
      const photos = form.latestValues().photos.filter(({ key }) => key !== photo.key)
      // A total that was typed stays, unless marks went with the photo.
      if (isCounted(photo)) setPhotos(photos)
      else form.setValues({ photos })
    },
    analyse,
    analysing: analysis.isPending,
    failed: analysis.isError ? { key: analysis.variables, error: analysis.error } : null,
  }
}
