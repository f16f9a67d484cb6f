import {
  isEverywhere,
  PLACE_WORDS,
  scopeOf,
  typedWords,
  UNIT_WORDS,
  wordsOf,
  type Places,
} from '@broodbook/domain/assistant'
import { PHRASES } from '../locales'

const ONE_LETTER_WORDS = Object.values(PHRASES).flatMap(({ grammar }) =>
  typedWords(grammar.capitals),
)

/** A capital letter, or a number too short for a year. */
const TERSE_NAME = /^(\d{1,3}|[A-Z])$/

function seriesOf(word: string): string | undefined {
  return /^(\p{L}+)\d/u.exec(word)?.[1]
}

/** A word that reads as a hive's name, like H99 beside H1 or the 9 of "hive 9", but is none. */
export function unknownHive(text: string, places: Places): string | undefined {
  const known = [...places.hive, ...places.apiary].flatMap(({ name }) => wordsOf(name))
  const series = new Set(known.map(seriesOf).filter(Boolean))
  const { otherWords } = scopeOf(text, places)

  return typedWords(text).find((typed, index, all) => {
    const [word = ''] = wordsOf(typed)
    const [before = ''] = wordsOf(all[index - 1] ?? '')
    if (!otherWords.includes(word) || ONE_LETTER_WORDS.includes(typed)) return false
    if (series.has(seriesOf(word))) return !known.includes(word)
    const [after = ''] = wordsOf(all[index + 1] ?? '')
    const isIntroduced =
      PLACE_WORDS.includes(before) && !UNIT_WORDS.includes(after) && TERSE_NAME.test(typed)
    return isIntroduced && isEverywhere(scopeOf(`${before} ${word}`, places))
  })
}
