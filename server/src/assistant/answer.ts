import type { Answer } from '@broodbook/domain/assistant'
import type { Asked } from './asked'
import { decline, declineName } from './declines'
import { asksForDose } from './doses'
import type { LanguageModel } from './languageModel'
import { answerByModel } from './model/answerByModel'
import { answerBySearch } from './search/answerBySearch'
import { unknownHive } from './unknownNames'

export async function answer(asked: Asked, model: LanguageModel | null): Promise<Answer> {
  const { question, facts, scope, places } = asked
  if (asksForDose(scope.otherWords)) return decline(facts, facts.t('decline.dose'))
  const unknown = unknownHive(question, places)
  if (unknown) return declineName(facts, unknown)
  return model ? answerByModel(asked, model) : answerBySearch(asked)
}
