import { defineText } from '@/core/i18n'
import { PHRASES, type Phrases } from '@/locales'

export function isKnownCode(code: string): code is keyof Phrases['fieldMessages'] {
  return Object.hasOwn(PHRASES.en.fieldMessages, code)
}

export const useCodeText = defineText('fieldMessages')
