import { sizeOf, twinsOf } from '@broodbook/domain/acts'
import type { ReactNode } from 'react'
import { findActOf } from '@/core/data'
import { findRecord } from '@/core/journal'
import { useJournalSnapshot } from '@/core/session'
import { findTarget, readTargets } from '@/core/tasks'
import { Loaded } from '@/core/ui'
import { TaskForm } from './TaskForm'

export function EditTaskScreen({ taskId }: { taskId: string }): ReactNode {
  const query = useJournalSnapshot([taskId], async (db) => {
    const task = await findRecord(db, 'task', taskId)
    const targets = await readTargets(db, task?.hiveId)
    if (!task || !findTarget(targets, task)) return null
    const act = await findActOf(db, task)
    // Tasks that came with a treatment or a split are undone with that.
    const isBatch = act !== null && sizeOf(act) === act.made.task.length
    return { task, targets, twins: isBatch ? twinsOf(act, 'task', task) : [] }
  })
  return <Loaded query={query}>{(found) => <TaskForm {...found} initial={found.task} />}</Loaded>
}
