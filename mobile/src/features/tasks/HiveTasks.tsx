import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { Button } from '@/core/ui'
import { useText } from './locales'
import { TaskGroups } from './TaskGroups'

export function HiveTasks({ hiveId }: { hiveId: string }): ReactNode {
  const t = useText()
  const addTask = (): void => router.push(`/task/new?hiveId=${hiveId}`)
  return (
    <TaskGroups
      hiveId={hiveId}
      header={<Button label={t('add')} icon={Plus} look="secondary" onPress={addTask} />}
      onAdd={addTask}
    />
  )
}
