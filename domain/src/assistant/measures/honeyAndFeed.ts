import {
  feedAmountText,
  feedName,
  isSyrup,
  syrupLitres,
  volumeText,
} from '@broodbook/domain/feeding'
import { describeHoney, honeyTotal } from '@broodbook/domain/honey'
import { FRESH_FOR_DAYS } from '@broodbook/domain/figures'
import { dotted } from '@broodbook/domain/language'
import { sumBy } from 'es-toolkit/math/sumBy'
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
  sum(entries, { t, formats, keeper }) {
    const litres = sumBy(entries, (entry) => entry.syrupLitres ?? 0)
    return dotted(
      formats.weight(sumBy(entries, ({ value }) => value ?? 0)),
      litres > 0 && t('syrupVolume', { volume: volumeText(litres, keeper.unitVolume, formats) }),
    )
  },
  entries: ({ events }, facts) =>
    events
      .filter(({ kind }) => kind === 'feeding')
      .map((feed) => {
        const name = feed.feedType && feedName(feed.feedType, facts.term)
        const kg = feed.amountKg ?? 0
        return {
          ...dated(facts, 'event', feed, name, feedAmountText(feed, facts.formats)),
          value: kg,
          syrupLitres: syrupLitres([{ feedType: feed.feedType, kg }]),
          kinds: [isSyrup(feed.feedType) ? 'syrup' : (feed.feedType ?? '')],
        }
      }),
}
