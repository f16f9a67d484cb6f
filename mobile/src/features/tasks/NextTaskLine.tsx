import { dotted } from '@broodbook/domain/language'
import { taskGroup } from '@broodbook/domain/tasks'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import type { ReactNode } from 'react'
import { useJournalQuery } from '@/core/session'
import { useDueText } from '@/core/tasks'
import { useNow } from '@/core/time'
import { IconLine } from '@/core/ui'
import { readNextTasks } from './queries'
import { useText } from './useText'

/** All cards share one query. */
export function NextTaskLine({ apiaryId }: { apiaryId: string }): ReactNode {
  const t = useText()
  const now = useNow()
  const dueText = useDueText()
  const nextTasks = useJournalQuery(['nextTasks'], readNextTasks).data
  if (!nextTasks) return null

  const task = nextTasks.find((one) => one.apiaryId === apiaryId)
  if (!task) return <IconLine icon={CalendarClock}>{t('noneDue')}</IconLine>
  const isOverdue = taskGroup({ ...task, doneAt: null }, now) === 'overdue'
  return (
    <IconLine icon={CalendarClock} tone={isOverdue ? 'attention' : undefined}>
      {dotted(task.title, task.hiveName, dueText(task.dueAt))}
    </IconLine>
  )
}
