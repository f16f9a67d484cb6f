import { stemmer } from '@orama/stemmers/german'
import type { Grammar } from '../phrases'

export const grammar: Grammar = {
  stem: stemmer,
  // "Völker" is also typed "Voelker".
  fold: (word) => word.replace(/([aou])e/g, '$1'),
  joinsWords: true,
  numbers:
    'zwei/beiden drei vier fünf/fuenf sechs sieben acht neun zehn elf zwölf/zwoelf dreizehn vierzehn fünfzehn sechzehn siebzehn achtzehn neunzehn zwanzig',
  capitals: '',
}
