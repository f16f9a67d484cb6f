import { I18n } from 'i18n-js'
import type { Language } from './languages'
import { formatNumber } from './numbers'

interface Plural {
  one: string
  other: string
}

/** The dotted paths to a dictionary's phrases, such as `form.title`. */
export type PhraseKey<Phrases> = {
  [K in keyof Phrases & string]: Phrases[K] extends string | Plural
    ? K
    : `${K}.${PhraseKey<Phrases[K]>}`
}[keyof Phrases & string]

export type PhraseValues = Record<string, string | number>

export type Translate<Phrases> = (key: PhraseKey<Phrases>, values?: PhraseValues) => string

export type Phrasebook<Phrases> = Record<Language, Translate<Phrases>>

/** English sets the keys, and the type check fails for a language that lacks one. */
export type Dictionaries<Phrases> = { en: Phrases } & Record<Language, NoInfer<Phrases>>

/** Phrases take `%{name}` placeholders. A `count` value chooses between `one` and `other`. */
export function phrasebook<Phrases extends object>(
  dictionaries: Dictionaries<Phrases>,
): Phrasebook<Phrases> {
  const i18n = new I18n(dictionaries)
  i18n.pluralization.register('fr', (_i18n, count) => [Math.abs(count) < 2 ? 'one' : 'other'])
  // One pass, so that a `%{…}` in a keeper's own words stays as typed.
  i18n.interpolate = (_i18n, phrase, values) =>
    phrase.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => {
      const value: unknown = values[name]
      const isCount = name === 'count' && typeof value === 'number'
      return isCount ? formatNumber(value, values.locale as Language) : String(value)
    })

  function speaking(locale: Language): Translate<Phrases> {
    return (key, values) => i18n.t(key, { ...values, locale })
  }
  return { en: speaking('en'), de: speaking('de'), fr: speaking('fr'), es: speaking('es') }
}
