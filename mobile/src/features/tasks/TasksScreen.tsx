import type { ReactNode } from 'react'
import { useCommonText } from '@/core/i18n'
import { TabScreen } from '@/core/ui'
import { TaskGroups } from './TaskGroups'

export function TasksScreen(): ReactNode {
  const t = useCommonText()
  return (
    <TabScreen title={t('tabs.tasks')}>
      <TaskGroups />
    </TabScreen>
  )
}
