import { z } from 'zod'
import type { Description } from './description'
import { instant, link, madeBy, note, optional } from './fields'

export const WASH_METHODS = ['alcohol', 'sugar'] as const
export const MAX_WASHED_MITES = 1000
const MAX_WASHED_BEES = 5000

/** Half a cup. */
export const USUAL_WASHED_BEES = 300

/** The mites on a sample of bees. As a type of its own, no older app takes it for a board's count. */
export const miteWashFields = z.object({
  hiveId: link,
  at: instant,
  washMethod: optional(z.enum(WASH_METHODS)),
  mites: z.int().min(0).max(MAX_WASHED_MITES),
  bees: z.int().min(1).max(MAX_WASHED_BEES),
  note,
  ...madeBy,
})

export const miteWashDescription = {
  schema: miteWashFields,
  parents: { hiveId: 'hive' },
  dateField: 'at',
  mergeGroups: [],
  keptFromAssistant: [],
} satisfies Description<typeof miteWashFields>
