import { PHRASES, type Phrases } from '../locales'

/** A pattern for one of the list's words, in any language. */
function anyOf(list: keyof Phrases['doses']): string {
  const words = Object.values(PHRASES).flatMap(({ doses }) => doses[list].split(' '))
  return words.join('|').replaceAll('*', String.raw`\p{L}*`)
}

const DOSE_WORD = new RegExp(`^(${anyOf('asking')})$`, 'u')
const MEASURE = new RegExp(String.raw`\d\s*(%|(${anyOf('measures')})(?!\p{L}))`, 'iu')

export function asksForDose(words: string[]): boolean {
  return words.some((word) => DOSE_WORD.test(word))
}

/** Weights of hives, honey and feed are in kg or lb, so a smaller measure is taken for a dose. */
export function statesDose(text: string): boolean {
  return MEASURE.test(text)
}
