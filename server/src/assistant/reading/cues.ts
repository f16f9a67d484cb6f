import type { Phrases } from '@broodbook/server/locales/index'

/** A word of one of these changes what is asked, so a reading must account for each. */
export type Subject = keyof Phrases['subjects']
export type Kind = keyof Phrases['kinds']

/** What follows from the whole question, and not from one word. */
type Circumstance = 'named' | 'dated' | 'soon' | 'whichHives' | 'amount' | 'sinceEvent'

/** What a word can mean. The word lists in `locales` have one entry for each. */
export type Cue = Subject | Kind | keyof Phrases['asking'] | keyof Phrases['times'] | Circumstance

/** A word or a set phrase. One with no cue and no number is not understood. */
export interface Token {
  words: string[]
  cues: Cue[]
  number?: number
}

export function means(token: Token | undefined, ...cues: Cue[]): boolean {
  return token?.cues.some((cue) => cues.includes(cue)) === true
}

export function says(tokens: Token[], ...cues: Cue[]): boolean {
  return tokens.some((token) => means(token, ...cues))
}

export function isUnknown({ cues, number }: Token): boolean {
  return cues.length === 0 && number === undefined
}
