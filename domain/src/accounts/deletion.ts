import { deburr } from 'es-toolkit/string/deburr'
import { z } from 'zod'
import type { Language } from '../language'

/** What a keeper types to show that they mean to delete their account. */
export const DELETION_WORD: Record<Language, string> = {
  en: 'DELETE',
  de: 'LÖSCHEN',
  fr: 'SUPPRIMER',
  es: 'ELIMINAR',
}

export function deletionWord(language: Language): z.ZodString {
  const word = deburr(DELETION_WORD[language])
  return z.string().refine((typed) => deburr(typed.trim().toUpperCase()) === word, 'wrong_word')
}
