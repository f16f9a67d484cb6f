import { deburr } from 'es-toolkit/string/deburr'
import { z } from 'zod'
import { conventionsOf, type Language } from '../language'

export const DELETION_PAGE = '/delete-account'

/** The code of the 401 that answers a token whose account was deleted. */
export const ACCOUNT_DELETED = 'account_deleted'

export function deletionWord(language: Language): z.ZodString {
  const word = deburr(conventionsOf(language).deletionWord)
  return z.string().refine((typed) => deburr(typed.trim().toUpperCase()) === word, 'wrong_word')
}
