import type { ReactNode } from 'react'
import { readLivingHives } from '@/core/data'
import { useJournalSnapshot } from '@/core/session'
import { emptyTask, TaskFields, taskSchema } from '@/core/tasks'
import { Loaded } from '@/core/ui'
import { BatchForm } from './BatchForm'
import { BoxBatch } from './BoxBatch'
import { EndingBatch } from './EndingBatch'
import { FlagBatch } from './FlagBatch'
import type { Job } from './jobs'
import { MoveBatch } from './MoveBatch'
import { CheckedBatch, NoteBatch } from './NoteBatches'
import { onEachHive } from './onEachHive'
import { TakeBatch } from './TakeBatch'
import { useBatch, type Yard } from './useBatch'
import { WorkBatch } from './WorkBatch'

/** `hiveIds` has commas between the ids. */
export type BatchLink = { job: Job; apiaryId?: string; hiveIds?: string }

export function BatchScreen({ job, apiaryId, hiveIds }: BatchLink): ReactNode {
  const query = useJournalSnapshot([apiaryId, hiveIds], async (db): Promise<Yard> => {
    const hives = await readLivingHives(db, apiaryId)
    return { apiaryId, hives, selectedIds: hiveIds?.split(',') }
  })
  return <Loaded query={query}>{(yard) => <JobForm job={job} yard={yard} />}</Loaded>
}

function JobForm({ job, yard }: { job: Job; yard: Yard }): ReactNode {
  if (job === 'boxes') return <BoxBatch yard={yard} />
  if (job === 'take') return <TakeBatch yard={yard} />
  if (job === 'checked') return <CheckedBatch yard={yard} />
  if (job === 'note') return <NoteBatch yard={yard} />
  if (job === 'move') return <MoveBatch yard={yard} />
  if (job === 'flag') return <FlagBatch yard={yard} />
  if (job === 'task') return <TaskBatch yard={yard} />
  if (job === 'ending') return <EndingBatch yard={yard} />
  return <WorkBatch kind={job} yard={yard} />
}

function TaskBatch({ yard }: { yard: Yard }): ReactNode {
  const batch = useBatch('task', yard, {
    schema: taskSchema,
    initial: emptyTask(),
    async write(act, task, chosen) {
      await act.createMany('task', onEachHive(chosen, task))
    },
  })
  return (
    <BatchForm batch={batch}>
      <TaskFields form={batch} />
    </BatchForm>
  )
}
