import type { ReactNode } from 'react'
import { findRecord } from '@/core/journal'
import { useJournalSnapshot } from '@/core/session'
import { findTarget, readTargets } from '@/core/tasks'
import { Loaded } from '@/core/ui'
import { TaskForm } from './TaskForm'

export function EditTaskScreen({ taskId }: { taskId: string }): ReactNode {
  const query = useJournalSnapshot([taskId], async (db) => {
    const task = await findRecord(db, 'task', taskId)
    const targets = await readTargets(db)
    return task && findTarget(targets, task) ? { task, targets } : null
  })
  return <Loaded query={query}>{(found) => <TaskForm {...found} initial={found.task} />}</Loaded>
}
