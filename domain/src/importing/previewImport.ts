import { sortBy } from 'es-toolkit/array/sortBy'
import { memoize } from 'es-toolkit/function/memoize'
import { lineageOfText, type WholeJournal } from '../archive'
import type { Entry } from './entry'
import { askingInto, hasNoValue, type Answers, type Ask, type Guess } from './guesses'
import { importPhrases } from './phrases'
import type { ImportOptions, ImportPlan } from './plan'
import { planImport } from './planImport'
import { OUTCOMES, type Problem } from './problems'

/** What a source may go by, besides its file. */
export interface Surroundings extends Pick<ImportOptions, 'preferences' | 'now'> {
  held: WholeJournal
  answers: Answers
  ask: Ask
}

/** Turns an opened file into entries. It is run again after each answer of the keeper's. */
export type Source = (surroundings: Surroundings) => { entries: Entry[]; problems: Problem[] }

export interface Preview {
  guesses: Guess[]
  /** Empty while a guess has no value. */
  entries: Entry[]
  options: ImportOptions
  plan: ImportPlan
  problems: Problem[]
}

const SAME_TIME = 'same time'

export function previewImport(
  source: Source,
  held: WholeJournal,
  answers: Answers,
  given: ImportOptions,
): Preview {
  const t = importPhrases[given.preferences.locale]
  const guesses = new Map<string, Guess>()
  const ask = askingInto(guesses, answers)
  const read = source({ ...given, held, answers, ask })
  const { entries, problems } = [...guesses.values()].some(hasNoValue)
    ? { entries: [], problems: [] }
    : read

  const options = {
    ...given,
    addsAgain: answers[SAME_TIME] === 'add',
    hash: memoize(lineageOfText),
  }
  const plan = planImport(entries, held, options)
  if (plan.atSameTime > 0) {
    ask({
      key: SAME_TIME,
      topic: 'file',
      question: t('sameTime.ask', { count: plan.atSameTime }),
      options: (['fill', 'add'] as const).map((value) => ({
        value,
        label: t(`sameTime.${value}`),
      })),
      value: 'fill',
      doubtful: true,
    })
  }

  const gravestFirst = ({ outcome }: Problem): number => OUTCOMES.indexOf(outcome)
  const listed = sortBy([...problems, ...plan.problems], [gravestFirst, 'sheet', 'line'])
  return { guesses: [...guesses.values()], entries, options, plan, problems: listed }
}
