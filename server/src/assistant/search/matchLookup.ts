import { isEverywhere, type Lookup, type Scope } from '@broodbook/domain/assistant'
import { LANGUAGES, type Language } from '@broodbook/domain/language'
import { compact, isEqual, memoize, uniq, uniqWith } from 'es-toolkit'
import MiniSearch from 'minisearch'
import { UNQUALIFIED } from './qualifiers'
import { NAME, NUMBER, termsFor } from './terms'
import { TOPICS } from './topics'

/** In a shorter word, one letter can be the meaning: "feeding" and "weeding". */
const SHORTEST_WITH_TYPO = 10

const READINGS = TOPICS.flatMap(({ name, needs, allows = [], qualifiers = [] }) =>
  [UNQUALIFIED, ...qualifiers].map((qualifier) => ({
    name,
    needs: [...needs, ...qualifier.needs],
    allows,
    read: qualifier.read,
  })),
)

const indexFor = memoize((language: Language) => {
  const index = new MiniSearch({
    fields: ['words'],
    searchOptions: { combineWith: 'AND', fuzzy: (term) => term.length >= SHORTEST_WITH_TYPO && 1 },
  })
  READINGS.forEach(({ needs, allows }, id) => {
    index.add({ id, words: termsFor(language, 'filler', 'place', ...needs, ...allows).join(' ') })
  })
  return index
})

function numberOf(word: string, language: Language): number | null {
  if (/^[1-9]\d{0,3}$/.test(word)) return Number(word)
  const place = termsFor(language, 'twoToTwelve').indexOf(word)
  return place < 0 ? null : place + 2
}

function lookupsIn(language: Language, words: string[], today: string): Lookup[] {
  const [number = 0, ...moreNumbers] = compact(words.map((word) => numberOf(word, language)))
  const negations = words.filter((word) => termsFor(language, 'not').includes(word))
  if (moreNumbers.length > 0 || negations.length > 1) return []

  const query = uniq(words.map((word) => (numberOf(word, language) ? NUMBER : word))).join(' ')
  return indexFor(language)
    .search(query)
    .flatMap(({ id, terms }) => {
      const reading = READINGS[id]
      const isWhole = reading?.needs.every((cue) =>
        termsFor(language, cue).some((term) => terms.includes(term)),
      )
      const parameters = isWhole && reading?.read(today, number)
      return reading && parameters ? [{ name: reading.name, ...parameters }] : []
    })
}

/** The lookup that accounts for every word of the question, if there is exactly one. */
export function matchLookup(scope: Scope, today: string): Lookup | null {
  const words = isEverywhere(scope) ? scope.otherWords : [...scope.otherWords, NAME]
  const matches = LANGUAGES.flatMap((language) => lookupsIn(language, words, today))
  const [lookup, ...rivals] = uniqWith(matches, isEqual)
  return lookup && rivals.length === 0 ? lookup : null
}
