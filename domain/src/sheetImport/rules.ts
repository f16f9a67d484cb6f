import { z } from 'zod'
import { field, RECORD_TYPES, recordSchemas } from '../records'
import type { Column } from '../spreadsheet'
import type { CellResult } from './reading'

const RULES: Partial<Record<Column, z.ZodType>> = {
  ...Object.assign({}, ...RECORD_TYPES.map((type) => recordSchemas[type].shape)),
  apiary: field.name,
  hive: field.name,
  durationDays: z.int().min(1).max(1000),
  percent: z.number().min(0).max(100),
}

function faultOf(issue: z.core.$ZodIssue): CellResult['fault'] {
  if (issue.code === 'too_big') {
    return { cause: issue.origin === 'string' ? 'tooLong' : 'tooBig', limit: Number(issue.maximum) }
  }
  if (issue.code === 'too_small') return { cause: 'tooSmall', limit: Number(issue.minimum) }
  if (issue.code !== 'invalid_type') return { cause: 'unread' }
  return { cause: issue.expected === 'int' ? 'notWhole' : 'notNumber' }
}

/** A number or a text for a column, if its field can hold it. */
export function checked(column: Column, value: string | number): CellResult {
  const issue = RULES[column]?.safeParse(value).error?.issues[0]
  return issue ? { fault: faultOf(issue) } : { values: { [column]: value } }
}
