import { dotted, shortened, type Language } from '../language'
import type { PHRASES } from '../locales'
import {
  isWeight,
  MAX_SHEET_MB,
  MAX_SHEET_ROWS,
  MAX_UNPACKED_MB,
  sheetPhrases,
  wordsIn,
  type Heading,
  type UnreadableSheet,
} from '../spreadsheet'
import type { Origin } from './entry'
import { importPhrases } from './phrases'

/** What becomes of a row or a cell that is not read as it stands, the gravest first. */
export const OUTCOMES = ['leftOut', 'notTaken', 'inNote', 'passedOver'] as const

export type Outcome = (typeof OUTCOMES)[number]

/** Why a row or a cell cannot be read. It is put into words only when it is shown. */
export interface Fault {
  /** The text of a `refused` sheet is its whole reason. */
  cause: keyof typeof PHRASES.en.importing.cause | 'refused'
  column?: Heading
  text?: string
  limit?: number
}

export type Problem = Fault & Origin & { outcome: Outcome }

export function problemAt({ line, sheet }: Origin, outcome: Outcome, fault: Fault): Problem {
  return { ...fault, line, sheet, outcome }
}

export function describeOrigin({ sheet, line }: Origin, language: Language): string {
  return dotted(sheet, line > 0 ? importPhrases[language]('line', { line }) : '')
}

export function describeProblem(
  { cause, column, text = '', limit = 0 }: Fault,
  language: Language,
): string {
  if (cause === 'refused') return text
  return importPhrases[language](`cause.${cause}`, {
    column: column ? sheetPhrases[language](`column.${column}`) : '',
    text: shortened(text),
    count: limit,
    unit: column && isWeight(column) ? ' kg' : '',
    choices: Object.values((column && wordsIn(language)[column]) ?? {}).join(', '),
  })
}

export function describeRefusal({ reason, line }: UnreadableSheet, language: Language): string {
  const limits = { megabytes: MAX_SHEET_MB, unpacked: MAX_UNPACKED_MB, count: MAX_SHEET_ROWS }
  return importPhrases[language](`refusal.${reason}`, { line, ...limits })
}
