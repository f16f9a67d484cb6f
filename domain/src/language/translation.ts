/** A phrase that follows a count. A language gives the forms that its plural rule names. */
export interface Plural {
  zero?: string
  one: string
  two?: string
  few?: string
  many?: string
  other: string
}

/** Phrases with the keys that English has, and the plural forms of their own language. */
export type Translation<English> = {
  [K in keyof English]: English[K] extends Plural ? Plural : Translation<English[K]>
}
