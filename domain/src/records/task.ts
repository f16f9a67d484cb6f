import { z } from 'zod'
import { id, instant, LIMITS, note, optional, requiredText } from './fields'

export const REPEATS = ['none', 'weekly', 'monthly'] as const

export type Repeat = (typeof REPEATS)[number]

export const taskFields = z.object({
  hiveId: optional(id),
  apiaryId: optional(id),
  title: requiredText(LIMITS.line),
  note,
  dueAt: instant,
  reminderOffsetMin: optional(z.int().min(0).max(10_080)),
  repeat: z.enum(REPEATS).default('none'),
  doneAt: optional(instant),
  /** When a repeating series was first due, so that "monthly from the 31st" survives February. */
  firstDueAt: optional(instant),
  /** The occurrence whose completion made this one. */
  previousTaskId: optional(id),
})
