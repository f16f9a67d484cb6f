import { field } from '@broodbook/domain/records'
import { z } from 'zod'
import { workSchema, type Work } from '@/core/data'

interface Visit {
  at: string
  alsoDone: Work[]
}

/** What was done at a visit takes the visit's time. */
export function worksOfVisit({ at, alsoDone }: Visit): Work[] {
  return alsoDone.map((work) => ({ ...work, at }))
}

/** Join it to a visit's schema with `.and()`, since a treatment is checked against the visit's day. */
export const alsoDoneSchema = z
  .object({ at: field.instant, alsoDone: z.array(z.custom<Work>()) })
  .refine((visit) => worksOfVisit(visit).every((work) => workSchema.safeParse(work).success), {
    path: ['alsoDone'],
    message: 'invalid',
  })
