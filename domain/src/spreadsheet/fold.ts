/** Lower case, without accents or full-width forms. */
export function plain(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim()
}

/** Only the letters and digits, so that `Queen seen?` is `queenSeen` and `Œufs` is `oeufs`. */
export function fold(text: string): string {
  return plain(text)
    .replace(/œ/g, 'oe')
    .replace(/[^\p{L}\p{N}]/gu, '')
}
