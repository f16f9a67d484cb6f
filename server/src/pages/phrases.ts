import { phrasebook } from '@broodbook/domain/language'
import { PHRASES } from '../locales'

export const pageText = phrasebook(PHRASES, 'pages')
