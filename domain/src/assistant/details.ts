import { z } from 'zod'
import { field } from '../records'
import { MAX_SUMMARY_RECORDS } from './summary'

export const MAX_COUNT = 20
export const MAX_NOTE_WORDS = 5

export const COMPARISONS = ['above', 'below', 'atLeast', 'atMost', 'exactly'] as const
export const TRENDS = ['trend', 'rising', 'falling'] as const
export const OPERATIONS = [
  ...(['latest', 'list', 'whenLast', 'longestAgo', 'most', 'least'] as const),
  ...(['with', 'without', 'howMany', 'total', 'average', 'perApiary'] as const),
  ...COMPARISONS,
  ...TRENDS,
] as const

export type Operation = (typeof OPERATIONS)[number]

export function isOneOf<T extends string>(value: string, list: readonly T[]): value is T {
  return list.some((one) => one === value)
}

/** All of a query but its measure. With no hive and no apiary, it is about all. */
export const details = z.object({
  operation: z.enum(OPERATIONS),
  hiveIds: z.array(field.id).max(MAX_SUMMARY_RECORDS).optional(),
  apiaryIds: z.array(field.id).max(MAX_SUMMARY_RECORDS).optional(),
  from: field.day.optional(),
  to: field.day.optional(),
  amount: z
    .number()
    .optional()
    .describe('What a comparison is with, in kg or °C if it has a unit.'),
  count: z.int().min(1).max(MAX_COUNT).optional().describe('So many last records, or top hives.'),
  kind: field.name.optional().describe('Narrows the measure, as to a colour or a product.'),
  words: z
    .array(z.object({ typed: field.name, root: field.name }))
    .max(MAX_NOTE_WORDS)
    .optional()
    .describe('Sought in the notes.'),
})

export type Details = z.output<typeof details>
