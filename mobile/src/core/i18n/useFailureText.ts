import { useCallback } from 'react'
import { Mismatch, ServerError, Unreachable } from '@/core/api'
import { InvalidFields, isStorageFull, NeedsUpdate, RecordGone } from '@/core/journal'
import { useCommonText } from './useCommonText'
import { usePartialText } from './usePartialText'

/** Puts anything that was thrown into plain words. */
export function useFailureText(): (error: unknown) => string {
  const t = useCommonText()
  const partial = usePartialText()
  return useCallback(
    (error) => {
      if (error instanceof Unreachable) return t('failure.offline')
      if (error instanceof Mismatch) return t('failure.mismatch')
      if (error instanceof RecordGone) return t('failure.gone')
      if (error instanceof NeedsUpdate) return partial('locked')
      if (error instanceof InvalidFields) return t('failure.checkFields')
      if (isStorageFull(error)) return t('failure.storageFull')
      if (!(error instanceof ServerError)) return t('failure.unexpected')
      if (error.code === 'not_configured') return t('failure.notConfigured')
      if (error.code === 'over_quota') return t('failure.noRoomForPhotos')
      if (error.status === 429) return t('failure.tooMany')
      if (error.status === 413) return t('failure.tooLarge')
      return t(error.isRefusal ? 'failure.refused' : 'failure.server')
    },
    [t, partial],
  )
}
