import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactNode } from 'react'
import { useCommonText, useTerms } from '@/core/i18n'
import { goBack } from '@/core/navigation'
import { useJournalSnapshot } from '@/core/session'
import { Loaded, Page, Prompt, Screen } from '@/core/ui'
import { readDuePass } from './duePass'
import { PassForm } from './PassForm'
import { useText } from './useText'

export function PassScreen({ taskId }: { taskId: string }): ReactNode {
  const query = useJournalSnapshot([taskId], (db) => readDuePass(db, taskId))
  if (query.data === null) return <NothingDue />
  return <Loaded query={query}>{(due) => <PassForm {...due} />}</Loaded>
}

function NothingDue(): ReactNode {
  const t = useText()
  const common = useCommonText()
  const term = useTerms()
  return (
    <Screen title={term('eventKind.treatment')}>
      <Page>
        <Prompt
          icon={CircleCheck}
          title={t('closed.title')}
          message={t('closed.message')}
          action={{ label: common('done'), onPress: goBack }}
        />
      </Page>
    </Screen>
  )
}
