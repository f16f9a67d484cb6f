import { PHRASES, type Conventions, type Language } from '../locales'

export type { Language }

export const LANGUAGES = Object.keys(PHRASES) as Language[]

export function conventionsOf(language: Language): Conventions {
  return PHRASES[language].conventions
}

/** The first of a person's language tags, such as `de-AT`, that Broodbook speaks. */
export function bestLanguage(tags: string[]): Language {
  const codes = tags.map((tag) => tag.trim().toLowerCase().split(/[-_;]/)[0])
  return codes.find((code): code is Language => LANGUAGES.some((ours) => ours === code)) ?? 'en'
}
