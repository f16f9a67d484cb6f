import type { Phrases } from '../phrases'

export const grammar: Phrases['grammar'] = {
  endings: 'e s es',
  capitals: '',
}
