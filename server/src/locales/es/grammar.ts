import { stemmer } from '@orama/stemmers/spanish'
import type { Grammar } from '../phrases'

export const grammar: Grammar = {
  stem: stemmer,
  fold: (word) => word,
  joinsWords: false,
  numbers:
    'dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince dieciséis diecisiete dieciocho diecinueve veinte',
  capitals: '',
}
