import { router } from 'expo-router'
import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactNode } from 'react'
import { useJournalSnapshot } from '@/core/session'
import { emptyTask, findTarget, idsOf, readTargets, type Target } from '@/core/tasks'
import { Loaded, Prompt, Screen } from '@/core/ui'
import { useText } from './locales'
import { TaskForm } from './TaskForm'

interface Props {
  hiveId?: string
  apiaryId?: string
  title?: string
}

export function NewTaskScreen({ title, ...ids }: Props): ReactNode {
  return (
    <Loaded query={useJournalSnapshot([], readTargets)}>
      {(targets) => {
        if (targets.length === 0) return <NeedsApiary />
        const target = findTarget(targets, ids) ?? onlyApiary(targets)
        return <TaskForm targets={targets} initial={{ ...emptyTask(title), ...idsOf(target) }} />
      }}
    </Loaded>
  )
}

function onlyApiary(targets: Target[]): Target | undefined {
  const apiaries = targets.filter((target) => target.hiveName === null)
  return apiaries.length === 1 ? apiaries[0] : undefined
}

function NeedsApiary(): ReactNode {
  const t = useText()
  return (
    <Screen title={t('new')}>
      <Prompt
        icon={MapPin}
        title={t('needsApiary.title')}
        message={t('needsApiary.message')}
        action={{ label: t('needsApiary.action'), onPress: () => router.replace('/apiary/new') }}
      />
    </Screen>
  )
}
