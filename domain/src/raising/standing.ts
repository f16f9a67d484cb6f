import { dayOf, daysBetween, shiftDay } from '../dates'
import type { PlanStep, QueenPlan, Task } from '../records'
import { scheduleOf } from './schedule'

const DAYS_TO_READ_TEST_FRAME = 5

/** Any later, opening the hive for an early step would do more harm than leaving it undone. */
export const DAYS_TO_CATCH_UP = 3

export const EARLY_STEPS: PlanStep[] = ['leaveOneCell', 'removeNewCells', 'checkCage']

export type StepTask = Pick<Task, 'id' | 'planStep' | 'dueAt' | 'doneAt'>

/** It has no tasks if the keeper wanted no reminders. */
export type Plan = Pick<QueenPlan, 'id' | 'at' | 'leftWith'> & { tasks: StepTask[] }

export interface Step {
  name: PlanStep | 'leaveShut' | 'readTestFrame'
  /** For `leaveShut`, the last such day. */
  on: string
  /** Of a `past` step, the journal does not say that it was done. */
  state: 'done' | 'past' | 'due' | 'ahead'
}

/** Where a plan stands on a day. */
export interface Raising {
  plan: Plan
  /** From 0. */
  day: number
  steps: Step[]
  next: Step | null
  /** False once its last step has passed with no eggs. */
  isOnCourse: boolean
}

export interface Moment {
  today: string
  lastInspectionAt: string | null
  timeZone?: string
}

export function isTooLate(name: PlanStep | null, dueOn: string, today: string): boolean {
  return name !== null && EARLY_STEPS.includes(name) && daysBetween(dueOn, today) > DAYS_TO_CATCH_UP
}

/** Such a task raises no alarm, which would get the hive opened on a young queen. */
export function hasLapsed(
  { planStep, dueAt }: StepTask,
  today: string,
  timeZone?: string,
): boolean {
  return isTooLate(planStep, dayOf(dueAt, timeZone), today)
}

function stateOf(
  name: PlanStep,
  on: string,
  task: StepTask | undefined,
  moment: Moment,
): Step['state'] {
  const { today, lastInspectionAt, timeZone } = moment
  if (task?.doneAt) return 'done'
  if (today < on) return 'ahead'
  const isVisited = lastInspectionAt !== null && dayOf(lastInspectionAt, timeZone) >= on
  return isTooLate(name, on, today) || (!task && isVisited) ? 'past' : 'due'
}

function stepsOf(plan: Plan, moment: Moment): Step[] {
  const { today, timeZone } = moment
  return scheduleOf(plan.leftWith, dayOf(plan.at, timeZone)).flatMap(
    ({ name, on: usual }): Step[] => {
      const task = plan.tasks.find(({ planStep }) => planStep === name)
      // A keeper who puts a task off, as for bad weather, puts its step off.
      const on = task ? dayOf(task.dueAt, timeZone) : usual
      const step = { name, on, state: stateOf(name, on, task, moment) }
      if (name !== 'lookForEggs') return [step]
      return [
        { name: 'leaveShut', on: shiftDay(on, -1), state: today < on ? 'ahead' : 'past' },
        step,
      ]
    },
  )
}

function readingOf(plan: Plan, steps: Step[], { today, timeZone }: Moment): Step | null {
  const givenAt = plan.tasks.find(({ planStep }) => planStep === 'testFrame')?.doneAt
  if (!givenAt) return null
  const givenOn = dayOf(givenAt, timeZone)
  // A task that was ticked off while the hive was to stay shut must not get it opened.
  if (steps.some(({ name, on }) => name === 'leaveShut' && givenOn <= on)) return null
  const on = shiftDay(givenOn, DAYS_TO_READ_TEST_FRAME)
  return { name: 'readTestFrame', on, state: today < on ? 'ahead' : 'due' }
}

export function standingOf(plan: Plan, moment: Moment): Raising {
  const planned = stepsOf(plan, moment)
  const reading = readingOf(plan, planned, moment)
  const steps = reading ? [...planned, reading] : planned
  return {
    plan,
    day: daysBetween(dayOf(plan.at, moment.timeZone), moment.today),
    steps,
    next: reading ?? steps.find(({ state }) => state === 'due' || state === 'ahead') ?? null,
    isOnCourse: reading ? reading.state === 'ahead' : steps.some(({ on }) => moment.today <= on),
  }
}

/** Whether the colony is best left shut today. */
export function isWaiting({ isOnCourse, next }: Raising): boolean {
  return isOnCourse && next?.state === 'ahead'
}
