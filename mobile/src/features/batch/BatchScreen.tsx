import type { ReactNode } from 'react'
import { readLivingHives } from '@/core/data'
import { useJournalSnapshot } from '@/core/session'
import { emptyTask, TaskFields, taskSchema } from '@/core/tasks'
import { Loaded } from '@/core/ui'
import { BatchForm } from './BatchForm'
import { FlagBatch } from './FlagBatch'
import type { Job } from './jobs'
import { MoveBatch } from './MoveBatch'
import { useBatch, type Yard } from './useBatch'
import { WorkBatch } from './WorkBatch'

export function BatchScreen({ apiaryId, job }: { apiaryId: string; job: Job }): ReactNode {
  const query = useJournalSnapshot([apiaryId], (db) => readLivingHives(db, apiaryId))
  return (
    <Loaded query={query}>{(hives) => <JobForm job={job} yard={{ apiaryId, hives }} />}</Loaded>
  )
}

function JobForm({ job, yard }: { job: Job; yard: Yard }): ReactNode {
  if (job === 'move') return <MoveBatch yard={yard} />
  if (job === 'flag') return <FlagBatch yard={yard} />
  if (job === 'task') return <TaskBatch yard={yard} />
  return <WorkBatch kind={job} yard={yard} />
}

function TaskBatch({ yard }: { yard: Yard }): ReactNode {
  const batch = useBatch('task', yard, {
    schema: taskSchema,
    initial: emptyTask(),
    async write(act, task, chosen) {
      await act.createMany(
        'task',
        chosen.map(({ id }) => ({ fields: { ...task, hiveId: id } })),
      )
    },
  })
  return (
    <BatchForm batch={batch}>
      <TaskFields form={batch} />
    </BatchForm>
  )
}
