import {
  BULLET,
  factsOf,
  suggestedQuery,
  SUGGESTIONS,
  titleOf,
  type Answer,
  type Facts,
  type Query,
  type Reading,
} from '@broodbook/domain/assistant'
import { differenceBy } from 'es-toolkit'
import type { Asked } from './asked'

const OFFERS = 4

export function decline({ t }: Facts, text: string, reading?: Partial<Reading>): Answer {
  return {
    text,
    citations: [],
    basis: t('basis.nothing'),
    reading: { query: null, offers: [], next: null, ...reading },
  }
}

/** Release 1.0 makes buttons only of suggested questions, so there is always one among them. */
export function declineWithOffers(
  { extract, facts }: Asked,
  reason: 'unclear' | 'advice' | 'notSent',
  nearest: Query[] = [],
): Answer {
  const { t, today, keeper } = facts
  const near = nearest
    .slice(0, OFFERS - 1)
    .map((query) => ({ query, label: titleOf(factsOf(extract, query, keeper), query) }))
  const usual = SUGGESTIONS.map((name) => ({
    query: suggestedQuery(name, today),
    label: t(`ask.${name}`),
  }))
  const others = differenceBy(usual, near, ({ query }) => query.measure)
  const offers = [...near, ...others].slice(0, OFFERS)
  const lines = offers.map(({ label }) => BULLET + label)
  return decline(facts, [t(`decline.${reason}`), ...lines].join('\n'), { offers })
}

export function declineName(facts: Facts, name: string): Answer {
  const everyHive: Query = { measure: 'hives', operation: 'with' }
  const offers = [{ query: everyHive, label: facts.measureName('hives.name') }]
  return decline(facts, facts.t('decline.unknownName', { name }), { offers })
}
