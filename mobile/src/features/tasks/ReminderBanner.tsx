import type { Task } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { DeniedNotice } from '@/core/tasks'

/** A keeper who has set no reminder is not told that reminders are blocked. */
export function ReminderBanner({ tasks }: { tasks: Task[] }): ReactNode {
  return (
    tasks.some((task) => task.doneAt === null && task.reminderOffsetMin !== null) && (
      <DeniedNotice />
    )
  )
}
