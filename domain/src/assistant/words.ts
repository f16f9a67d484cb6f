import { deburr } from 'es-toolkit/string/deburr'

export function typedWords(text: string): string[] {
  return text.normalize().match(/[\p{L}\p{N}]+/gu) ?? []
}

/** A text's words, in lower case and without accents. */
export function wordsOf(text: string): string[] {
  return typedWords(deburr(text.toLowerCase()))
}

/** Gives words back their capitals and accents, to quote them. */
export function asTyped(text: string, words: string[]): string[] {
  const typed = typedWords(text)
  return words.map((word) => typed.find((piece) => wordsOf(piece)[0] === word) ?? word)
}
