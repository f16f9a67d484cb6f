import { phrasebook } from '../language'
import { PHRASES } from '../locales'

export const findingPhrases = phrasebook(PHRASES, 'findings')
