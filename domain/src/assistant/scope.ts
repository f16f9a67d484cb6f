import { groupBy } from 'es-toolkit/array/groupBy'
import { sameName } from '../hives'
import { PHRASES } from '../locales'
import type { Apiary, Hive } from '../records'
import { suggestionFor } from './suggestions'
import { wordsOf } from './words'

export interface Places {
  apiary: Pick<Apiary, 'id' | 'name'>[]
  hive: Pick<Hive, 'id' | 'name' | 'apiaryId'>[]
}

/** What a question names. With no hive and no apiary, it is about all. */
export interface Scope {
  hiveIds: string[]
  apiaryIds: string[]
  /** The question's words, less those names. */
  otherWords: string[]
}

const QUESTION_WORDS = Object.values(PHRASES).map(({ questionWords }) => questionWords)

/** "Hive" and "apiary", in every language. */
export const PLACE_WORDS = QUESTION_WORDS.flatMap(({ places }) => wordsOf(places))

export function isEverywhere({ hiveIds = [], apiaryIds = [] }: Partial<Scope>): boolean {
  return hiveIds.length + apiaryIds.length === 0
}

const AND_WORDS = QUESTION_WORDS.flatMap(({ and }) => wordsOf(and))
/** A number before one of these is an amount, and no name. */
export const UNIT_WORDS = QUESTION_WORDS.flatMap(({ units }) => wordsOf(units))
const TERSE_NAME = /^(\d+|.)$/

/** "2" and "A" are names in "hives 1 and 2" and "hive A", but not in "the last 2" or "a queen". */
function isIntroduced(words: string[], index: number): boolean {
  const before = words[index - 1] ?? ''
  const continuesList = AND_WORDS.includes(before) || TERSE_NAME.test(before)
  return continuesList ? isIntroduced(words, index - 1) : PLACE_WORDS.includes(before)
}

/** The first of `names` that starts at a word. Whole words compare, so H1 is never H10. */
function nameAt(words: string[], start: number, names: string[][]): string[] | undefined {
  return names.find(
    (name) =>
      name.every((word, offset) => words[start + offset] === word) &&
      (!TERSE_NAME.test(name.join(' ')) || isIntroduced(words, start)),
  )
}

/** Keepers also call H3 "hive 3" and "H 3". */
function withFullNames(words: string[], { hive }: Places): string[] {
  const names = new Set(hive.map(({ name }) => wordsOf(name).join(' ')))
  const byNumber = groupBy([...names], (name) => /^\p{L}{1,2} ?0*(\d+)$/u.exec(name)?.[1] ?? '')
  const isSpacedName = (index: number): boolean =>
    /^\d/.test(words[index + 1] ?? '') &&
    names.has(`${words[index]}${words[index + 1]}`) &&
    !UNIT_WORDS.includes(words[index + 2] ?? '')
  return words.flatMap((word, index) => {
    if (isSpacedName(index)) return []
    if (isSpacedName(index - 1)) return `${words[index - 1]}${word}`
    if (!/^\d+$/.test(word) || names.has(word) || UNIT_WORDS.includes(words[index + 1] ?? ''))
      return word
    const [name, another] = byNumber[word] ?? []
    return name && !another && isIntroduced(words, index) ? name.split(' ') : word
  })
}

function takeNames(words: string[], places: Places): { names: string[]; otherWords: string[] } {
  const known = [...places.hive, ...places.apiary]
    .map(({ name }) => wordsOf(name))
    .filter((name) => name.length > 0)
    .sort((a, b) => b.length - a.length)
  const names: string[] = []
  const otherWords: string[] = []
  for (let start = 0; start < words.length;) {
    const name = nameAt(words, start, known)
    if (name) names.push(name.join(' '))
    else otherWords.push(...words.slice(start, start + 1))
    start += name?.length ?? 1
  }
  return { names, otherWords }
}

export function scopeOf(question: string, places: Places): Scope {
  const words = wordsOf(question)
  // A suggested question is about all hives, even for a keeper who calls one "Swarm".
  if (suggestionFor(question)) return { hiveIds: [], apiaryIds: [], otherWords: words }

  const { names, otherWords } = takeNames(withFullNames(words, places), places)
  const isNamed = ({ name }: { name: string }): boolean => names.includes(wordsOf(name).join(' '))
  const hives = places.hive.filter(isNamed)
  const apiaryIds = places.apiary.filter(isNamed).map(({ id }) => id)
  // In "H1 at North Field", the apiary only says which H1 is meant.
  const placed = hives.filter((hive) => apiaryIds.includes(hive.apiaryId))
  const unplaced = hives.filter((hive) => !placed.some(({ name }) => sameName(name, hive.name)))
  return {
    hiveIds: [...placed, ...unplaced].map(({ id }) => id),
    apiaryIds: apiaryIds.filter((id) => !placed.some((hive) => hive.apiaryId === id)),
    otherWords,
  }
}
