import { wordsOf } from '@broodbook/domain/assistant'
import type { Language } from '@broodbook/domain/language'
import { PHRASES } from '@broodbook/server/locales/index'
import { intersection, memoize, union } from 'es-toolkit'
import MiniSearch from 'minisearch'
import type { Cue } from './cues'

/** Too many unrelated words share a shorter stem, or part, or differ by one letter. */
const SHORTEST_STEM = 4
const SHORTEST_MISSPELLING = 7
const LONGEST_WORD = 40

/** A filler's cues are `[]`, and those of an unknown word are undefined. */
export interface Lexicon {
  listed(words: string[]): Cue[] | undefined
  /** For a word that is not listed: by its stem, by its two parts, or as a slip of one letter. */
  guessed(word: string): Cue[] | undefined
  stem(word: string): string
}

/** "how-many/much" stands for "how many" and "how much". */
function phrasesIn(list: string): string[] {
  const entries = list.split(/\s+/).filter(Boolean)
  return entries.flatMap((entry) =>
    entry
      .split('-')
      .map((slot) => slot.split('/'))
      .reduce((starts, slot) => starts.flatMap((start) => slot.map((word) => `${start} ${word}`))),
  )
}

/** Words of one stem give it what they have in common. If that is nothing, it cannot be told. */
function shared(one: Cue[], other: Cue[]): Cue[] {
  const both = intersection(one, other)
  return both.length === 0 && one.length + other.length > 0 ? ['lookalike'] : both
}

function build(language: Language): Lexicon {
  const { subjects, kinds, asking, times, fillers, grammar } = PHRASES[language]
  // Without their accents, some endings come off only at the second go.
  const stem = (word: string): string => grammar.stem(grammar.stem(word))

  const listed = new Map<string, Cue[]>()
  function add(list: string, cues: Cue[]): void {
    for (const phrase of phrasesIn(list)) {
      const key = wordsOf(phrase).map(grammar.fold).join(' ')
      listed.set(key, union(listed.get(key) ?? [], cues))
    }
  }
  add(fillers, [])
  for (const [cue, list] of Object.entries({ ...subjects, ...kinds, ...asking, ...times })) {
    add(list, [cue as Cue])
  }

  const single = [...listed].filter(([phrase]) => !phrase.includes(' '))
  const stems = new Map<string, Cue[]>()
  for (const [word, cues] of single) {
    const key = stem(word)
    if (key.length >= SHORTEST_STEM) stems.set(key, shared(stems.get(key) ?? cues, cues))
  }
  const spellings = new MiniSearch({ fields: ['id'] })
  const ofSubjects = single.filter(([, cues]) =>
    cues.some((cue) => cue in subjects || cue in kinds),
  )
  spellings.addAll(ofSubjects.map(([id]) => ({ id })))

  const known = (word: string): Cue[] | undefined => listed.get(word) ?? stems.get(stem(word))

  function compound(word: string): Cue[] | undefined {
    for (let cut = word.length - SHORTEST_STEM; cut >= SHORTEST_STEM; cut--) {
      const [start, end] = [known(word.slice(0, cut)), known(word.slice(cut))]
      if (start && end) return union(start, end)
    }
    return undefined
  }

  function misspelt(word: string): Cue[] | undefined {
    if (word.length < SHORTEST_MISSPELLING) return undefined
    const near = spellings.search(word, { fuzzy: 1 }).filter(({ id }) => id[0] === word[0])
    return near.length > 0 ? near.map(({ id }) => listed.get(id) ?? []).reduce(shared) : undefined
  }

  return {
    stem,
    listed: (words) => listed.get(words.map(grammar.fold).join(' ')),
    guessed(typed) {
      if (typed.length > LONGEST_WORD) return undefined
      const word = grammar.fold(typed)
      return known(word) ?? (grammar.joinsWords ? compound(word) : undefined) ?? misspelt(word)
    },
  }
}

export const lexiconOf = memoize(build)
