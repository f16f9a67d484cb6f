import { usePartialText } from '@/core/i18n'
import { readGap, type Gap } from '@/core/journal'
import { useAccount, useJournalQuery } from '@/core/session'

/** Null when the journal is whole, and undefined until that is known. */
export function useGap(): Gap | null | undefined {
  return useJournalQuery(['gap'], readGap).data
}

/** Both are empty when the journal is whole. */
export interface Caveat {
  sentence: string
  fileSuffix: string
}

/** For what outlives its screen, such as a file or an answer, and so must carry its own warning. */
export function useCaveat(): () => Promise<Caveat> {
  const t = usePartialText()
  const { journal } = useAccount()
  return async () =>
    (await journal.read(readGap))
      ? { sentence: t('caveat'), fileSuffix: `-${t('inFileName')}` }
      : { sentence: '', fileSuffix: '' }
}
