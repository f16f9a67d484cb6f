import { phrasebook } from '../language'
import { PHRASES } from '../locales'

export const registerPhrases = phrasebook(PHRASES, 'register')
