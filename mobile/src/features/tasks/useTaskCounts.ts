import { startOf } from '@broodbook/domain/dates'
import { dueLimits } from '@broodbook/domain/tasks'
import { keepPreviousData } from '@tanstack/react-query'
import { useJournalQuery } from '@/core/session'
import { useToday } from '@/core/time'
import { countDueBefore } from './queries'

/** Both include what is overdue. */
interface TaskCounts {
  /** Due by the end of today. */
  waiting: number
  dueThisWeek: number
}

export function useTaskCounts(): TaskCounts {
  const limits = dueLimits(startOf(useToday()))
  const counts = useJournalQuery(
    ['taskCounts', limits],
    async (db): Promise<TaskCounts> => ({
      waiting: await countDueBefore(db, limits.today),
      dueThisWeek: await countDueBefore(db, limits.thisWeek),
    }),
    { placeholderData: keepPreviousData },
  )
  return counts.data ?? { waiting: 0, dueThisWeek: 0 }
}
