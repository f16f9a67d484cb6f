import type { ReactNode } from 'react'
import { NeedsApiary } from '@/core/hives'
import { useJournalSnapshot } from '@/core/session'
import { emptyTask, findTarget, idsOf, readTargets, type Target } from '@/core/tasks'
import { Loaded } from '@/core/ui'
import { TaskForm } from './TaskForm'
import { useText } from './useText'

interface Props {
  hiveId?: string
  apiaryId?: string
  title?: string
}

export function NewTaskScreen({ title, ...ids }: Props): ReactNode {
  const t = useText()
  return (
    <Loaded query={useJournalSnapshot([], readTargets)}>
      {(targets) => {
        if (targets.length === 0) return <NeedsApiary title={t('new')} />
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
