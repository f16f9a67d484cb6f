import {
  answerQuery,
  factsOf,
  isTally,
  measureOf,
  type Answer,
  type Query,
} from '@broodbook/domain/assistant'
import { isEqual } from 'es-toolkit'
import type { Asked, Understanding } from './asked'
import { decline, declineName, declineWithOffers } from './declines'
import { asksForDose } from './doses'
import type { LanguageModel } from './languageModel'
import { readByModel } from './model/readByModel'
import { readQuestion } from './reading/readQuestion'
import { unknownHive } from './unknownNames'

/** Whether the phone holds something for this query that its summary lacks. */
function needsPhone({ chat, facts, scope }: Asked, query: Query): boolean {
  const isPastChosenHive =
    Boolean(chat?.hiveId) && scope.hiveIds.length === 0 && !isEqual(query.hiveIds, [chat?.hiveId])
  const reachesBack = query.from !== undefined && query.from < facts.knownFrom
  const measure = measureOf(query.measure)
  // A summary has only the hives that stand in an apiary now.
  const countsMovedAway = Boolean(query.apiaryIds?.length) && isTally(measure, query)
  return (
    Boolean(measure.onPhone ?? facts.leftOut) || reachesBack || isPastChosenHive || countsMovedAway
  )
}

function answerTo(asked: Asked, understood: Understanding): Answer {
  const { chat, extract, facts } = asked
  if ('reason' in understood) return declineWithOffers(asked, understood.reason, understood.nearest)

  const { query, lacksHive } = understood
  if (lacksHive) return decline(facts, facts.t('decline.whichHive'), { query, next: 'chooseHive' })
  if (chat && needsPhone(asked, query)) {
    const reading = { query, offers: [], next: 'answerOnPhone' as const }
    return { ...declineWithOffers(asked, 'notSent'), reading }
  }
  if (measureOf(query.measure).onPhone === 'only') return declineWithOffers(asked, 'notSent')
  return answerQuery(factsOf(extract, query, facts.keeper), query)
}

export async function answer(asked: Asked, model: LanguageModel | null): Promise<Answer> {
  const { question, facts, scope, extract } = asked
  if (asksForDose(scope.otherWords)) return decline(facts, facts.t('decline.dose'))
  const unknown = unknownHive(question, extract.records)
  if (unknown) return declineName(facts, unknown)
  const read = model ? await readByModel(asked, model) : readQuestion(asked)
  return 'text' in read ? read : answerTo(asked, read)
}
