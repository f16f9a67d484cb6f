import type { Phrases } from '../phrases'

export const grammar: Phrases['grammar'] = {
  endings: 'e n s en es ns ens',
  capitals: '',
}
