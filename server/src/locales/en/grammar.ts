import { stemmer } from '@orama/stemmers/english'

export const grammar = {
  stem: stemmer,
  fold: (word: string): string => word,
  joinsWords: false,
  numbers:
    'two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty',
  capitals: 'I',
}
