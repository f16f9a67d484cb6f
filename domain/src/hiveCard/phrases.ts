import { phrasebook } from '../language'
import { PHRASES } from '../locales'

export const cardPhrases = phrasebook(PHRASES, 'hiveCard')
