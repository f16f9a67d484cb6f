import { phrasebook } from '../language'
import { PHRASES } from '../locales'

export const importPhrases = phrasebook(PHRASES, 'importing')

export type ImportText = typeof importPhrases.en
