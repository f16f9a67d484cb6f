import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { readApiaries } from '@/core/data'
import { useCommonText } from '@/core/i18n'
import { useJournalQuery } from '@/core/session'
import { Pill, PillBar, TabScreen } from '@/core/ui'
import { TaskGroups } from './TaskGroups'
import { useText } from './useText'

export function TasksScreen(): ReactNode {
  const t = useText()
  const common = useCommonText()
  // The filter is the route's, so that a count or a reminder that leads here shows every task.
  const { apiaryId } = useLocalSearchParams<{ apiaryId?: string }>()
  const apiaries = useJournalQuery(['apiaries'], readApiaries).data ?? []
  const chosen = apiaries.find(({ id }) => id === apiaryId)?.id
  const choose = (id?: string): void => router.setParams({ apiaryId: id })
  return (
    <TabScreen title={common('tabs.tasks')}>
      {apiaries.length > 1 && (
        <PillBar>
          <Pill label={t('allApiaries')} selected={!chosen} onPress={() => choose(undefined)} />
          {apiaries.map(({ id, name }) => (
            <Pill
              key={id}
              label={name}
              selected={id === chosen}
              onPress={() => choose(id === chosen ? undefined : id)}
            />
          ))}
        </PillBar>
      )}
      <TaskGroups key={chosen} apiaryId={chosen} />
    </TabScreen>
  )
}
