import {
  asTyped,
  lookUp,
  PLACE_WORDS,
  wordsInNotes,
  wordsOf,
  type Answer,
} from '@broodbook/domain/assistant'
import { sameName } from '@broodbook/domain/hives'
import { field } from '@broodbook/domain/records'
import { difference, isSubset } from 'es-toolkit'
import type { Asked } from '../asked'
import { declineName, declineWithSuggestions } from '../declines'
import type { LanguageModel } from '../languageModel'
import { MAX_NOTE_WORDS, searchNotes } from '../search/notes'
import { openAnswer } from './openAnswer'
import { parametersOf, planPrompt, type Plan } from './plan'

const noteWords = field.name.array().min(1).max(MAX_NOTE_WORDS)

/** A name that the model read in the question, and that code matched to no hive or apiary. */
function unmatchedName({ names }: Plan, { question, scope }: Asked): string | undefined {
  const words = names
    .map((name) => difference(wordsOf(name), PLACE_WORDS))
    .find((name) => name.length > 0 && isSubset(scope.otherWords, name))
  return words && asTyped(question, words).join(' ')
}

/** Null when no lookup fits the plan. */
function answerByCode(plan: Plan, asked: Asked): Answer | null {
  const { facts, places } = asked
  const { lookup } = plan
  if (lookup === 'advice' || lookup === 'unclear') return declineWithSuggestions(facts, lookup)

  const unmatched = unmatchedName(plan, asked)
  if (unmatched) {
    const exists = [...places.hive, ...places.apiary].some(({ name }) => sameName(name, unmatched))
    return exists ? declineWithSuggestions(facts, 'unclear') : declineName(facts, unmatched)
  }

  const parameters = parametersOf(plan)
  if (lookup === 'open' || !parameters) return null
  if (lookup !== 'notes') return lookUp(facts, { name: lookup, ...parameters })
  const words = noteWords.safeParse(plan.words).data
  return words ? wordsInNotes(facts, words, searchNotes) : null
}

/** The model that picks the lookup sees only the question, so no note can sway its choice. */
export async function answerByModel(asked: Asked, model: LanguageModel): Promise<Answer> {
  const signal = AbortSignal.timeout(model.timeoutMs)
  const plan = await model.complete(planPrompt(asked.question, asked.facts.today), signal)
  return answerByCode(plan, asked) ?? openAnswer(asked, model, signal)
}
