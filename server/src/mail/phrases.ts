import { phrasebook } from '@broodbook/domain/language'
import { PHRASES } from '../locales'

export const mailText = phrasebook(PHRASES, 'mail')
