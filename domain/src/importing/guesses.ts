import { omit } from 'es-toolkit/object/omit'

/** Something that a file leaves open, with what the app takes it for. */
export interface Guess {
  key: string
  topic: 'file' | 'columns' | 'words'
  sheet?: string
  question: string
  hint?: string
  options: { value: string; label: string }[]
  /** Lets the keeper type a name, pick a day, or tick several options, which commas then join. */
  input?: 'name' | 'day' | 'several'
  /** The keeper's answer, or else the preselected one. Nothing is read while a guess has neither. */
  value?: string
  /** The keeper must confirm it. */
  doubtful?: boolean
}

/** By the keys of their guesses, the latest last. */
export type Answers = Record<string, string>

/** Takes a guess with its preselected value, and returns the value to go on with. */
export type Ask = (guess: Guess) => string | undefined

/** Keeps each guess that is asked in `guesses`, once, for the keeper to see. */
export function askingInto(guesses: Map<string, Guess>, answers: Answers): Ask {
  return (guess) => {
    const answer = answers[guess.key]
    const fits = guess.input !== undefined || guess.options.some(({ value }) => value === answer)
    const value = fits ? (answer ?? guess.value) : guess.value
    const doubtful = guess.doubtful || guess.value === undefined
    if (!guesses.has(guess.key)) guesses.set(guess.key, { ...guess, value, doubtful })
    return value?.trim() || undefined
  }
}

export function hasNoValue({ value }: Guess): boolean {
  return !value?.trim()
}

/** The guesses that the keeper has yet to answer or confirm. */
export function openGuesses(guesses: Guess[], answers: Answers): Guess[] {
  return guesses.filter(
    (one) => hasNoValue(one) || (one.doubtful && answers[one.key] !== one.value),
  )
}

export function withAnswers(answers: Answers, given: Pick<Guess, 'key' | 'value'>[]): Answers {
  const latest = Object.fromEntries(given.map(({ key, value = '' }) => [key, value]))
  return { ...omit(answers, Object.keys(latest)), ...latest }
}
