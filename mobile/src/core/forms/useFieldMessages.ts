import { kindOfField, messageCode } from '@broodbook/domain/records'
import type { z } from 'zod'
import { useFormats } from '@/core/i18n'
import { isKnownCode, useCodeText } from './useCodeText'

export interface FieldMessages {
  forCode(code: string): string
  /** Also names the limit that was passed. */
  forIssue(issue: z.core.$ZodIssue): string
}

/** `own` holds a form's texts for message codes that only it uses. */
export function useFieldMessages(own: Record<string, string> = {}): FieldMessages {
  const t = useCodeText()
  const format = useFormats()

  const forCode = (code: string): string => own[code] ?? t(isKnownCode(code) ? code : 'invalid')

  function forIssue(issue: z.core.$ZodIssue): string {
    const code = messageCode(issue)
    const isWeight = kindOfField(String(issue.path.at(-1))) === 'weight'
    const spell = isWeight ? format.weight : format.number
    if (issue.code === 'too_big' && code === issue.code) {
      const limit = spell(Number(issue.maximum))
      return t(issue.origin === 'string' ? 'too_long' : 'at_most', { limit })
    }
    if (issue.code === 'too_small' && code === issue.code && issue.inclusive) {
      return t('at_least', { limit: spell(Number(issue.minimum)) })
    }
    if (issue.code === 'invalid_type' && code === 'invalid') {
      return t(issue.expected === 'int' ? 'not_whole' : 'not_a_number')
    }
    return forCode(code)
  }

  return { forCode, forIssue }
}
