import type { Language } from '@broodbook/domain/language'
import * as de from './de'
import * as en from './en'
import * as es from './es'
import * as fr from './fr'
import type { Phrases } from './phrases'

export type { Phrases }

export const PHRASES: Record<Language, Phrases> = { en, de, fr, es }
