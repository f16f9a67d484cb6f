import { memoize } from 'es-toolkit/function/memoize'
import { mapValues } from 'es-toolkit/object/mapValues'
import { I18n } from 'i18n-js'
import { conventionsOf, type Language } from './languages'
import { formatNumber } from './numbers'
import type { Plural } from './translation'

/** The dotted paths to a dictionary's phrases, such as `form.title`. */
export type PhraseKey<Phrases> = {
  [K in keyof Phrases & string]: Phrases[K] extends string | Plural
    ? K
    : `${K}.${PhraseKey<Phrases[K]>}`
}[keyof Phrases & string]

export type PhraseValues = Record<string, string | number>

export type Translate<Phrases> = (key: PhraseKey<Phrases>, values?: PhraseValues) => string

export type Phrasebook<Phrases> = Record<Language, Translate<Phrases>>

function translator<Phrases extends object>(
  phrases: Phrases,
  locale: Language,
): Translate<Phrases> {
  const i18n = new I18n({ [locale]: phrases }, { locale })
  const { pluralForm } = conventionsOf(locale)
  i18n.pluralization.register(locale, (_i18n, count) => [pluralForm(Math.abs(count)), 'other'])
  // One pass, so that a `%{…}` in a keeper's own words stays as typed.
  i18n.interpolate = (_i18n, phrase, values) =>
    phrase.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => {
      const value: unknown = values[name]
      const isCount = name === 'count' && typeof value === 'number'
      return isCount ? formatNumber(value, locale) : String(value)
    })
  // A long list says the same few words thousands of times, and i18n-js is slow to find them.
  const plain = memoize((key: string) => i18n.t(key))
  return (key, values) => (values ? i18n.t(key, values) : plain(key))
}

/**
 * One area's phrases in every language. They take `%{name}` placeholders, and a `count` value
 * chooses the plural form.
 */
export function phrasebook<Area extends string, Areas extends Record<Area, object>>(
  languages: Record<Language, Areas>,
  area: Area,
): Phrasebook<Areas[Area]> {
  return mapValues(languages, (areas, language) => translator(areas[area], language))
}
