import { PHRASES } from '../locales'
import { phrasebook } from './phrasebook'

/** Beekeeping's own words: the names of record types and of enum values. */
export const terms = phrasebook(PHRASES, 'terms')

export type Terms = typeof terms.en
