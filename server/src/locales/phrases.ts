import type { Translation } from '@broodbook/domain/language'
import type * as en from './en'

export interface Grammar {
  stem(word: string): string
  /** Gives a word's usual spellings one form. Its accents are gone already. */
  fold(word: string): string
  /** Whether two words are written as one. */
  joinsWords: boolean
  /** From two upwards. */
  numbers: string
  /** Words of one capital letter, which are not taken for a hive's name: "the hives I fed". */
  capitals: string
}

/** English sets the keys, and the type check fails for a language that lacks one. */
export type Phrases = Translation<Omit<typeof en, 'grammar'>> & { grammar: Grammar }
