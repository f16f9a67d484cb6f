import { typedWords, wordsOf } from '@broodbook/domain/assistant'
import { PHRASES } from '../locales'

const GRAMMARS = Object.values(PHRASES).map(({ grammar }) => grammar)
const ENDINGS = GRAMMARS.flatMap(({ endings }) => wordsOf(endings))
const ENDING = new RegExp(`(?<=...)(${ENDINGS.join('|')})$`)

export const ONE_LETTER_WORDS = GRAMMARS.flatMap(({ capitals }) => typedWords(capitals))

/** Leaves at least three letters. */
export function withoutEnding(word: string): string {
  return word.replace(ENDING, '')
}
