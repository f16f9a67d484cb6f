import { sortByName } from '@broodbook/domain/hives'
import { inArray } from 'drizzle-orm'
import { uniq } from 'es-toolkit/array/uniq'
import { compact } from 'es-toolkit/array/compact'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { readSuspicions } from '@/core/data'
import { useSaveQuestion } from '@/core/forms'
import { useCommonText } from '@/core/i18n'
import { hives } from '@/core/journal'
import { useJournalQuery } from '@/core/session'
import { Notice } from '@/core/ui'
import { useText } from './useText'

/** In a form that takes bees from or to these apiaries. It warns, and makes Save ask first. */
export function FoulbroodCheck({
  apiaryIds,
}: {
  apiaryIds: (string | null | undefined)[]
}): ReactNode {
  const t = useText()
  const common = useCommonText()
  const ids = uniq(compact(apiaryIds))
  const { data: names } = useJournalQuery(['suspicions', ids], async (db) => {
    const suspicions = await readSuspicions(db, inArray(hives.apiaryId, ids))
    return sortByName([...suspicions.values()])
      .map(({ name }) => name)
      .join(', ')
  })
  const message = names ? t('foulbrood.message', { names }) : null
  useSaveQuestion(
    message !== null && {
      title: t('foulbrood.title'),
      message,
      confirmLabel: t('foulbrood.save'),
      cancelLabel: common('cancel'),
    },
  )
  return message && <Notice icon={TriangleAlert} status="danger" message={message} />
}
