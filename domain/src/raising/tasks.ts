import { set } from 'date-fns/set'
import { dayOf, startOf } from '../dates'
import type { NewFields, PlanStep, QueenPlan, Task } from '../records'
import { TASK_HOUR } from '../treatments'
import { scheduleOf } from './schedule'
import { isTooLate } from './standing'

export type StepWording = (step: PlanStep) => Pick<Task, 'title' | 'note'>

/** A back-dated plan gets no task for a step that it is too late for. */
export function tasksOfPlan(
  { id, hiveId, at, leftWith }: Pick<QueenPlan, 'id' | 'hiveId' | 'at' | 'leftWith'>,
  wording: StepWording,
  today: string,
): NewFields<'task'>[] {
  return scheduleOf(leftWith, dayOf(at))
    .filter(({ name, on }) => !isTooLate(name, on, today))
    .map(({ name, on }) => {
      // On the first day the keeper is at the hive, and the usual hour has mostly passed.
      const isFirstDay = on === dayOf(at)
      const time = isFirstDay ? { hours: 23, minutes: 59 } : { hours: TASK_HOUR }
      return {
        ...wording(name),
        hiveId,
        planId: id,
        planStep: name,
        dueAt: set(startOf(on), time).toISOString(),
        reminderOffsetMin: isFirstDay ? null : 0,
      }
    })
}
