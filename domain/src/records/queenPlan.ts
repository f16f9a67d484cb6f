import { z } from 'zod'
import type { Description } from './description'
import { instant, link, madeBy } from './fields'

export const LEFT_WITH = ['eggs', 'openCells', 'sealedCell', 'virgin', 'cagedQueen'] as const
export const PLAN_STEPS = [
  'leaveOneCell',
  'removeNewCells',
  'checkCage',
  'lookForEggs',
  'testFrame',
] as const

export type LeftWith = (typeof LEFT_WITH)[number]
export type PlanStep = (typeof PLAN_STEPS)[number]

/** A colony was left to get a new queen. Its steps, and its end, are worked out on reading. */
export const queenPlanFields = z.object({
  hiveId: link,
  at: instant,
  leftWith: z.enum(LEFT_WITH),
  ...madeBy,
})

export const queenPlanDescription = {
  schema: queenPlanFields,
  parents: { hiveId: 'hive' },
  dateField: 'at',
  mergeGroups: [],
  keptFromAssistant: [],
} satisfies Description<typeof queenPlanFields>
