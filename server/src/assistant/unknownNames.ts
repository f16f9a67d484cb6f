import { wordsOf, type Places } from '@broodbook/domain/assistant'

function seriesOf(word: string): string | undefined {
  return /^(\p{L}+)\d/u.exec(word)?.[1]
}

/** A word such as H99 that is built like the keeper's hive names, but is in none of them. */
export function unknownHive(words: string[], places: Places): string | undefined {
  const known = places.hive.flatMap(({ name }) => wordsOf(name))
  const series = new Set(known.map(seriesOf))
  return words
    .find((word) => seriesOf(word) && series.has(seriesOf(word)) && !known.includes(word))
    ?.toUpperCase()
}
