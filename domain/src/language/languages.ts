export const LANGUAGES = ['en', 'de', 'fr', 'es'] as const

export type Language = (typeof LANGUAGES)[number]

/** The first of a person's language tags, such as `de-AT`, that Broodbook speaks. */
export function bestLanguage(tags: string[]): Language {
  const codes = tags.map((tag) => tag.trim().toLowerCase().split(/[-_;]/)[0])
  return codes.find((code): code is Language => LANGUAGES.some((ours) => ours === code)) ?? 'en'
}
