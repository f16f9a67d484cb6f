import { lookUp, suggestedLookup, suggestionFor, type Answer } from '@broodbook/domain/assistant'
import type { Asked } from '../asked'
import { declineWithSuggestions } from '../declines'
import { matchLookup } from './matchLookup'
import { matchNotes } from './notes'

export function answerBySearch(asked: Asked): Answer {
  const { question, scope, facts } = asked
  const suggestion = suggestionFor(question)
  const lookup = suggestion
    ? suggestedLookup(suggestion, facts.today)
    : matchLookup(scope, facts.today)
  if (lookup) return lookUp(facts, lookup)
  return matchNotes(asked) ?? declineWithSuggestions(facts, 'unclear')
}
