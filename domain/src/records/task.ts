import { z } from 'zod'
import type { Description } from './description'
import { instant, LIMITS, link, note, optional, requiredText } from './fields'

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
})

export const taskDescription = {
  schema: taskFields,
  parents: { hiveId: 'hive', apiaryId: 'apiary' },
  dateField: 'dueAt',
  mergeGroups: [['hiveId', 'apiaryId']],
  keptFromAssistant: [],
  inconsistencies({ hiveId, apiaryId }) {
    return (hiveId === null) === (apiaryId === null) ? { hiveId: 'one_target' } : null
  },
} satisfies Description<typeof taskFields>
