import { asTyped, PLACE_WORDS, settle, wordsOf, type Answer } from '@broodbook/domain/assistant'
import { sameName } from '@broodbook/domain/hives'
import { difference, isSubset } from 'es-toolkit'
import type { Asked, Understanding } from '../asked'
import { declineName } from '../declines'
import type { LanguageModel } from '../languageModel'
import { hivesMeant } from '../reading/chat'
import { says } from '../reading/cues'
import { readQuestion, sentenceIn } from '../reading/readQuestion'
import { openAnswer } from './openAnswer'
import { planPrompt, queryOf, type Plan } from './plan'

/** A name that the model read in the question, and that code matched to no hive or apiary. */
function unmatchedName({ names }: Plan, { question, scope }: Asked): string | undefined {
  const words = names
    .map((name) => difference(wordsOf(name), PLACE_WORDS))
    .find((name) => name.length > 0 && isSubset(scope.otherWords, name))
  return words && asTyped(question, words).join(' ')
}

function unsure(asked: Asked, reason: 'advice' | 'unclear'): Understanding {
  const byWords = readQuestion(asked)
  return { reason, nearest: 'query' in byWords ? [byWords.query] : byWords.nearest }
}

/** The model that fills in the query sees no record, so no note can sway it. */
export async function readByModel(
  asked: Asked,
  model: LanguageModel,
): Promise<Understanding | Answer> {
  const { facts, extract } = asked
  const signal = AbortSignal.timeout(model.timeoutMs)
  const plan = await model.complete(planPrompt(asked), signal)
  if (plan.measure === 'advice' || plan.measure === 'unclear') return unsure(asked, plan.measure)

  const unmatched = unmatchedName(plan, asked)
  if (unmatched) {
    const { hive, apiary } = extract.records
    const exists = [...hive, ...apiary].some(({ name }) => sameName(name, unmatched))
    return exists ? unsure(asked, 'unclear') : declineName(facts, unmatched)
  }

  const { tokens } = sentenceIn(asked)
  const hives = hivesMeant(asked, tokens)
  const filled = queryOf(plan)
  const query = filled && settle({ ...filled, ...hives }, facts.today)
  if (!query) return openAnswer(asked, model, signal)
  return { query, lacksHive: says(tokens, 'thisHive') && hives.hiveIds.length === 0 }
}
