import type { ReactNode } from 'react'
import { flagHive, flagSchema, readLivingHives, type HiveFlag, type HiveSummary } from '@/core/data'
import { FlagFields, useHiveChoice, type HiveChoice } from '@/core/hives'
import { useJournalSnapshot } from '@/core/session'
import { emptyTask, TaskFields, taskSchema } from '@/core/tasks'
import { Loaded } from '@/core/ui'
import { BatchForm } from './BatchForm'
import type { Job } from './jobs'
import { MoveBatch } from './MoveBatch'
import { useBatch } from './useBatch'
import { WorkBatch } from './WorkBatch'

export function BatchScreen({ apiaryId, job }: { apiaryId: string; job: Job }): ReactNode {
  const query = useJournalSnapshot([apiaryId], (db) => readLivingHives(db, apiaryId))
  return <Loaded query={query}>{(hives) => <JobForm job={job} hives={hives} />}</Loaded>
}

function JobForm({ job, hives }: { job: Job; hives: HiveSummary[] }): ReactNode {
  const choice = useHiveChoice(hives)
  if (job === 'move') return <MoveBatch choice={choice} />
  if (job === 'flag') return <FlagBatch choice={choice} />
  if (job === 'task') return <TaskBatch choice={choice} />
  return <WorkBatch kind={job} choice={choice} />
}

function FlagBatch({ choice }: { choice: HiveChoice }): ReactNode {
  const initial: HiveFlag = { flag: 'none', flagNote: '' }
  const batch = useBatch(choice.chosen, {
    schema: flagSchema,
    initial,
    async write(writer, flag) {
      for (const { id } of choice.chosen) await flagHive(writer, id, flag)
    },
  })
  return (
    <BatchForm job="flag" choice={choice} batch={batch}>
      <FlagFields value={batch.values} onChange={batch.setValues} />
    </BatchForm>
  )
}

function TaskBatch({ choice }: { choice: HiveChoice }): ReactNode {
  const batch = useBatch(choice.chosen, {
    schema: taskSchema,
    initial: emptyTask(),
    async write(writer, task) {
      await writer.createMany(
        'task',
        choice.chosen.map(({ id }) => ({ fields: { ...task, hiveId: id } })),
      )
    },
  })
  return (
    <BatchForm job="task" choice={choice} batch={batch}>
      <TaskFields form={batch} />
    </BatchForm>
  )
}
