import type { Locale } from 'date-fns'
import type { Plural, Translation } from '../language/translation'
import type * as en from './en'

/** How a language names itself, counts and writes dates. */
export interface Conventions {
  /** In its own words, so that a keeper finds the way back from a language they cannot read. */
  name: string
  englishName: string
  pluralForm(count: number): keyof Plural
  dates: Locale
  /** A date-fns pattern. */
  dayAndMonth: string
  /** With the space, if any, that stands before it. */
  percentSign: string
  /** What a keeper types to show that they mean to delete their account. */
  deletionWord: string
}

/** English sets the keys, and the type check fails for a language that lacks one. */
export type Phrases = Translation<Omit<typeof en, 'conventions'>> & { conventions: Conventions }
