import { deburr } from 'es-toolkit/string/deburr'
import { z } from 'zod'
import { conventionsOf, type Language } from '../language'

export function deletionWord(language: Language): z.ZodString {
  const word = deburr(conventionsOf(language).deletionWord)
  return z.string().refine((typed) => deburr(typed.trim().toUpperCase()) === word, 'wrong_word')
}
