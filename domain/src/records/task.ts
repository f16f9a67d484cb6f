import { addDays } from 'date-fns/addDays'
import { z } from 'zod'
import { course } from './course'
import type { Description } from './description'
import { group, instant, LIMITS, link, madeBy, note, optional, requiredText } from './fields'
import { PLAN_STEPS } from './queenPlan'

export const REPEATS = ['none', 'weekly', 'monthly'] as const

export type Repeat = (typeof REPEATS)[number]

export const taskFields = z.object({
  hiveId: optional(link),
  apiaryId: optional(link),
  title: requiredText(LIMITS.line),
  note,
  dueAt: instant,
  reminderOffsetMin: optional(z.int().min(0).max(10_080)),
  repeat: z.enum(REPEATS).default('none'),
  doneAt: optional(instant),
  /** When a repeating series was first due, so that "monthly from the 31st" survives February. */
  firstDueAt: optional(instant),
  /** The occurrence whose completion made this one. */
  previousTaskId: optional(link),
  /** The act that gave its hive new bees. It was for the colony before them, and stays hidden. */
  restockActId: optional(group),
  ...course,
  /** The plan for a new queen that it is a step of. It is hidden once that plan is over. */
  planId: optional(link),
  planStep: optional(z.enum(PLAN_STEPS)),
  /** The act that recorded its pass or its step. Undoing that act opens the task again. */
  doneActId: optional(group),
  ...madeBy,
})

export const taskDescription = {
  schema: taskFields,
  parents: { hiveId: 'hive', apiaryId: 'apiary' },
  dateField: 'dueAt',
  mergeGroups: [['hiveId', 'apiaryId']],
  redated({ dueAt, doneAt, courseId }, { days }) {
    // A course's task follows its treatments, whichever act made it.
    return doneAt === null && courseId === null ? { dueAt: addDays(dueAt, days).toISOString() } : {}
  },
  changesByActs: [
    { field: 'restockActId' },
    {
      field: 'doneActId',
      undone: () => ({ doneAt: null }),
      redated: (_task, { at }) => ({ doneAt: at }),
    },
  ],
  keptFromAssistant: [],
  inconsistencies({ hiveId, apiaryId }) {
    return (hiveId === null) === (apiaryId === null) ? { hiveId: 'one_target' } : null
  },
} satisfies Description<typeof taskFields>
