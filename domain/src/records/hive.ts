import { z } from 'zod'
import type { Description } from './description'
import { day, freeText, LIMITS, link, name } from './fields'

export const HIVE_TYPES = ['langstroth', 'dadant', 'warre', 'topBar', 'other'] as const
export const HIVE_ORIGINS = ['swarm', 'package', 'split', 'nucleus', 'purchased'] as const
export const HIVE_STATUSES = ['active', 'queenless', 'dead', 'sold', 'merged'] as const
export const FLAGS = ['none', 'red', 'yellow', 'green', 'blue'] as const

export type HiveStatus = (typeof HIVE_STATUSES)[number]
export type Flag = (typeof FLAGS)[number]

export const hiveFields = z.object({
  apiaryId: link,
  name,
  type: z.enum(HIVE_TYPES),
  origin: z.enum(HIVE_ORIGINS),
  establishedOn: day,
  status: z.enum(HIVE_STATUSES),
  flag: z.enum(FLAGS).default('none'),
  flagNote: freeText(LIMITS.line),
})

export const hiveDescription = {
  schema: hiveFields,
  parents: { apiaryId: 'apiary' },
  dateField: 'establishedOn',
  mergeGroups: [],
  keptFromAssistant: [],
} satisfies Description<typeof hiveFields>
