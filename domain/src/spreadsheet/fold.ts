import { deburr } from 'es-toolkit/string/deburr'

/** Lower case, without accents, ligatures or full-width forms. */
export function plain(text: string): string {
  return deburr(text.normalize('NFKC')).toLowerCase().trim()
}

/** Only the letters and digits, so that `Queen seen?` is `queenSeen`. */
export function fold(text: string): string {
  return plain(text).replace(/[^\p{L}\p{N}]/gu, '')
}
