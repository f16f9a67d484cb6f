import { uniq } from 'es-toolkit/array/uniq'
import { escapeRegExp } from 'es-toolkit/string/escapeRegExp'
import { PHRASES } from '../locales'
import { plain } from './fold'

export type SheetWords = typeof PHRASES.en.sheetWords

type ListOf = (words: SheetWords) => string | undefined

/** One list's words in every language, since a file need not be in the language of the app. */
export function inAnyLanguage(listOf: ListOf): string[] {
  const words = Object.values(PHRASES).flatMap(
    ({ sheetWords }) => listOf(sheetWords)?.split(',') ?? [],
  )
  return uniq(words.map((word) => word.trim()).filter(Boolean))
}

/** A pattern for any of those words in a text that has been made `plain`. */
export function anyOf(listOf: ListOf): string {
  return `(?:${inAnyLanguage(listOf).map(plain).map(escapeRegExp).join('|')})`
}

export function exactly(pattern: string): RegExp {
  return new RegExp(`^(?:${pattern})$`)
}
