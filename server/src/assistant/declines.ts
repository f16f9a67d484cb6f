import { BULLET, SUGGESTIONS, type Answer, type Facts } from '@broodbook/domain/assistant'

const OFFERED = SUGGESTIONS.slice(0, 4)

export function decline({ t }: Facts, text: string): Answer {
  return { text, citations: [], basis: t('basis.nothing') }
}

export function declineWithSuggestions(facts: Facts, reason: 'unclear' | 'advice'): Answer {
  const offers = OFFERED.map((name) => BULLET + facts.t(`${name}.ask`))
  return decline(facts, [facts.t(`decline.${reason}`), ...offers].join('\n'))
}

export function declineName(facts: Facts, name: string): Answer {
  return decline(facts, facts.t('decline.unknownName', { name }))
}
