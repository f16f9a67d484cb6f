import { wordsOf } from '@broodbook/domain/assistant'
import { LANGUAGES, type Language } from '@broodbook/domain/language'
import { PHRASES } from '@broodbook/server/locales/index'
import { minBy } from 'es-toolkit'
import { means, type Token } from './cues'
import { lexiconOf } from './lexicon'

const LONGEST_PHRASE = 7
/** In choosing the language, a word that is not understood counts for so many that are guessed. */
const COST_OF_UNKNOWN = 3

export interface Sentence {
  language: Language
  /** Without the fillers. */
  tokens: Token[]
}

/** Keeps decimals and signs through the split into words. */
export function withSignsSpelt(question: string): string {
  return question
    .replace(/(?<![\p{L}\d])(\d+)[.,](\d{1,2})(?![\d.,]\d)(?!\d)/gu, '$1p$2')
    .replace(/(?<!\p{L}\d*)(\d)(kg|lbs?)\b/giu, '$1 $2')
    .replaceAll('%', ' percent ')
    .replaceAll('>', ' gt ')
    .replaceAll('<', ' lt ')
}

function numberIn(word: string, numbers: string[][]): number | undefined {
  if (/^\d+(p\d+)?$/.test(word)) return Number(word.replace('p', '.'))
  const index = numbers.findIndex((spellings) => spellings.includes(word))
  return index < 0 ? undefined : index + 2
}

function readIn(language: Language, all: string[]): Sentence & { doubt: number } {
  const lexicon = lexiconOf(language)
  const numbers = PHRASES[language].grammar.numbers.split(' ').map(wordsOf)
  const tokens: Token[] = []
  let doubt = 0
  for (let start = 0; start < all.length;) {
    const words = all.slice(start, start + LONGEST_PHRASE)
    while (words.length > 1 && !lexicon.listed(words)) words.pop()
    start += words.length

    const [word = ''] = words
    const number = words.length === 1 ? numberIn(word, numbers) : undefined
    const listed = number === undefined ? lexicon.listed(words) : []
    const cues = listed ?? lexicon.guessed(word)
    if (!listed) doubt += cues ? 1 : COST_OF_UNKNOWN
    if (!cues || cues.includes('lookalike')) tokens.push({ words, cues: [] })
    else if (cues.length > 0 || number !== undefined) tokens.push({ words, cues, number })
  }
  return { language, tokens, doubt }
}

/** "A" and "one" are numbers only in "more than one" and "a month". */
function withOnes(tokens: Token[]): Token[] {
  return tokens.flatMap((token, index) => {
    if (!means(token, 'one')) return token
    const before = tokens[index - 1]
    const isCompared =
      means(before, 'more', 'less', 'than', 'over', 'under', 'atLeast', 'atMost', 'only') &&
      !means(before, 'superlative')
    const counts = isCompared || means(tokens[index + 1], 'week', 'fortnight', 'month', 'year')
    return counts ? { ...token, cues: [], number: 1 } : []
  })
}

/** French and Spanish say "than" with a word that mostly means something else. */
function withoutIdleThan(tokens: Token[]): Token[] {
  const compares = tokens.findIndex(
    (token) => means(token, 'more', 'less', 'best', 'worst') && !means(token, 'superlative'),
  )
  return tokens.flatMap((token, index) => {
    if (!means(token, 'than') || (compares >= 0 && index > compares)) return token
    const cues = token.cues.filter((cue) => cue !== 'than')
    return cues.length > 0 ? { ...token, cues } : []
  })
}

/** Reads the words in the language that knows them best, which is the keeper's in case of doubt. */
export function sentenceOf(words: string[], locale: Language): Sentence {
  const others = LANGUAGES.filter((language) => language !== locale)
  const { language, tokens } = minBy(
    [readIn(locale, words), ...others.map((other) => readIn(other, words))],
    ({ doubt }) => doubt,
  )
  return { language, tokens: withOnes(withoutIdleThan(tokens)) }
}
