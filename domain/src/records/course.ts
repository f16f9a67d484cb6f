import { z } from 'zod'
import { group, optional } from './fields'

export const MAX_PASSES = 12
export const MAX_DAYS_BETWEEN_PASSES = 30

/** What ties the passes of a series together, and a treatment to the tasks that follow from it. */
export const course = {
  courseId: optional(group),
  /** Which pass of a series it is, from 1. A course's task with no pass is its recount. */
  pass: optional(z.int().min(1).max(MAX_PASSES)),
}

/** A series as the keeper planned it. Each of its passes repeats these. */
export const series = {
  passes: optional(z.int().min(2).max(MAX_PASSES)),
  passEveryDays: optional(z.int().min(1).max(MAX_DAYS_BETWEEN_PASSES)),
}
