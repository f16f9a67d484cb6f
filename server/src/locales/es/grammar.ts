import type { Phrases } from '../phrases'

export const grammar: Phrases['grammar'] = {
  endings: 's es',
  capitals: '',
}
