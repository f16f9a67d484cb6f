import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useCommonText } from '@/core/i18n'
import { Fab, TabScreen } from '@/core/ui'
import { useText } from './locales'
import { TaskGroups } from './TaskGroups'

const addTask = (): void => router.push('/task/new')

export function TasksScreen(): ReactNode {
  const t = useText()
  const common = useCommonText()
  return (
    <TabScreen title={common('tabs.tasks')}>
      <TaskGroups onAdd={addTask} />
      <Fab label={t('add')} onPress={addTask} />
    </TabScreen>
  )
}
