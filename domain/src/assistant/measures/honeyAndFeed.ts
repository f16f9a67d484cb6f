import { feedAmountText, feedName, isSyrup } from '@broodbook/domain/feeding'
import { describeHoney, honeyTotal } from '@broodbook/domain/honey'
import { FRESH_FOR_DAYS } from '@broodbook/domain/figures'
import { dated } from '../finding'
import type { HiveMeasure } from '../measure'

const WEIGHED = {
  shape: 'deed',
  unit: 'weight',
  // The honey of a colony that has since died was still taken, and its feed still given.
  countsGone: true,
  amount: (kg, { formats }) => formats.weight(kg),
} satisfies Partial<HiveMeasure>

export const harvest: HiveMeasure = {
  ...WEIGHED,
  source: 'harvests',
  onPhone: 'better',
  sum: (entries, { keeper }) =>
    describeHoney(honeyTotal(entries.flatMap(({ portion }) => portion ?? [])), keeper),
  entries: ({ portions }, facts) =>
    portions.map((portion) => ({
      ...dated(facts, portion.type, portion, describeHoney(honeyTotal([portion]), facts.keeper)),
      value: portion.kg,
      portion,
    })),
}

export const feeding: HiveMeasure = {
  ...WEIGHED,
  source: 'feedings',
  hasKinds: true,
  usualDays: () => FRESH_FOR_DAYS,
  entries: ({ events }, facts) =>
    events
      .filter(({ kind }) => kind === 'feeding')
      .map((feed) => {
        const name = feed.feedType && feedName(feed.feedType, facts.term)
        return {
          ...dated(facts, 'event', feed, name, feedAmountText(feed, facts.formats)),
          value: feed.amountKg ?? 0,
          kinds: [isSyrup(feed.feedType) ? 'syrup' : (feed.feedType ?? '')],
        }
      }),
}
