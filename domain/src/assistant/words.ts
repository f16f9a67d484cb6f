import { deburr } from 'es-toolkit/string/deburr'

/** A text's words, in lower case and without accents. */
export function wordsOf(text: string): string[] {
  return deburr(text.toLowerCase()).match(/[\p{L}\p{N}]+/gu) ?? []
}
