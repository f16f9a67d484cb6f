import { PLACE_WORDS, wordsOf } from '@broodbook/domain/assistant'
import type { Language } from '@broodbook/domain/language'
import { PHRASES, type Phrases } from '@broodbook/server/locales/index'

/** Stands in a query for any number. */
export const NUMBER = 'anynumber'
/** Stands in a query for the name of a hive or an apiary. */
export const NAME = 'anyname'

export type Cue = keyof Phrases['vocabulary'] | 'number' | 'place'

export function termsFor(language: Language, ...cues: Cue[]): string[] {
  return cues.flatMap((cue) => {
    if (cue === 'number') return [NUMBER]
    if (cue === 'place') return [NAME, ...PLACE_WORDS, ...termsFor(language, 'which')]
    return wordsOf(PHRASES[language].vocabulary[cue])
  })
}
