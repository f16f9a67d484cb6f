import type { ComponentType } from 'react'

export const TasksScreen: ComponentType = () => null
export const ApiaryTasks: ComponentType<{ apiaryId: string }> = () => null
export const HiveTasks: ComponentType<{ hiveId: string }> = () => null
export const NextTaskLine: ComponentType<{ apiaryId: string }> = () => null
export const useTaskCounts = (): { waiting: number; dueThisWeek: number } => ({
  waiting: 0,
  dueThisWeek: 0,
})
