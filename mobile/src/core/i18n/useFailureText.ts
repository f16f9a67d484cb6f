import { useCallback } from 'react'
import { ServerError, Unreachable } from '@/core/api'
import { InvalidFields, isStorageFull, RecordGone } from '@/core/journal'
import { useCommonText } from './useCommonText'

/** Puts anything that was thrown into plain words. */
export function useFailureText(): (error: unknown) => string {
  const t = useCommonText()
  return useCallback(
    (error) => {
      if (error instanceof Unreachable) return t('failure.offline')
      if (error instanceof RecordGone) return t('failure.gone')
      if (error instanceof InvalidFields) return t('failure.checkFields')
      if (isStorageFull(error)) return t('failure.storageFull')
      if (!(error instanceof ServerError)) return t('failure.unexpected')
      if (error.code === 'not_configured') return t('failure.notConfigured')
      if (error.status === 429) return t('failure.tooMany')
      if (error.status === 413) return t('failure.tooLarge')
      return t(error.isRefusal ? 'failure.refused' : 'failure.server')
    },
    [t],
  )
}
