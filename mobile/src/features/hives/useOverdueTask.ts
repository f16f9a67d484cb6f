import { hasLapsed } from '@broodbook/domain/raising'
import type { Task } from '@broodbook/domain/records'
import { readOpenTasksOfHive, type HiveView } from '@/core/data'
import { useJournalQuery } from '@/core/session'
import { useToday } from '@/core/time'

/** The longest overdue of the tasks for which a hive needs attention. */
export function useOverdueTask({ id, hasOverdueTask }: HiveView): Task | undefined {
  const today = useToday()
  const open = useJournalQuery(['overdueTasks', id, hasOverdueTask], async (db) =>
    hasOverdueTask ? readOpenTasksOfHive(db, id) : [],
  )
  return open.data?.find((task) => !hasLapsed(task, today))
}
