import * as de from './de'
import * as en from './en'
import * as es from './es'
import * as fr from './fr'
import type { Phrases } from './phrases'

export type { Conventions } from './phrases'

const SPOKEN = { en, de, fr, es }

export type Language = keyof typeof SPOKEN

export const PHRASES: Record<Language, Phrases> = SPOKEN
