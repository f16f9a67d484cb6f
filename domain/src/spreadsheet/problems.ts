import type { z } from 'zod'
import type { Language } from '../language'
import { isWeight, type Column } from './columns'
import { sheetPhrases, type Cause } from './phrases'
import { MAX_SHEET_MB, MAX_SHEET_ROWS, type UnreadableSheet } from './readTable'
import { wordsIn } from './words'

const LONGEST_QUOTE = 40

/** Why a row cannot be read. It is returned in place of a value, since a file can have thousands. */
export class Fault {
  constructor(
    readonly column: Column,
    readonly cause: Cause,
    readonly limit = 0,
  ) {}
}

export interface Problem {
  fault: Fault
  line: number
  text: string
}

export function faultOf(column: Column, issue: z.core.$ZodIssue): Fault {
  if (issue.code === 'too_big') {
    return new Fault(
      column,
      issue.origin === 'string' ? 'tooLong' : 'tooBig',
      Number(issue.maximum),
    )
  }
  if (issue.code === 'too_small') return new Fault(column, 'tooSmall', Number(issue.minimum))
  if (issue.code !== 'invalid_type') return new Fault(column, 'badText')
  return new Fault(column, issue.expected === 'int' ? 'notWhole' : 'notNumber')
}

export function describeProblem({ fault, text }: Problem, language: Language): string {
  const { column, cause, limit } = fault
  const t = sheetPhrases[language]
  return t(`cause.${cause}`, {
    column: t(`column.${column}`),
    text: text.length > LONGEST_QUOTE ? `${[...text].slice(0, LONGEST_QUOTE).join('')}…` : text,
    count: limit,
    unit: isWeight(column) ? ' kg' : '',
    choices: Object.values(wordsIn(language)[column] ?? {}).join(', '),
  })
}

export function describeRefusal({ reason, line }: UnreadableSheet, language: Language): string {
  const limits = { megabytes: MAX_SHEET_MB, count: MAX_SHEET_ROWS }
  return sheetPhrases[language](`refusal.${reason}`, { line, ...limits })
}
