import { stemmer } from '@orama/stemmers/french'
import type { Grammar } from '../phrases'

export const grammar: Grammar = {
  stem: stemmer,
  fold: (word) => word,
  joinsWords: false,
  numbers: 'deux trois quatre cinq six sept huit neuf dix onze douze treize quatorze quinze seize',
  capitals: '',
}
