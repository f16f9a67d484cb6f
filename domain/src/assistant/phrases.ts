import { phrasebook } from '../language'
import { PHRASES } from '../locales'

export const assistantPhrases = phrasebook(PHRASES, 'assistant')
export const measureNames = phrasebook(PHRASES, 'measures')
