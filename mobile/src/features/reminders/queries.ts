import { and, isNotNull } from 'drizzle-orm'
import { isOpenTask, readTasks, type PlacedTask } from '@/core/data'
import { tasks, type Db } from '@/core/journal'

export function readTasksToRemindOf(db: Db): Promise<PlacedTask[]> {
  return readTasks(db, and(isOpenTask, isNotNull(tasks.reminderOffsetMin)))
}
