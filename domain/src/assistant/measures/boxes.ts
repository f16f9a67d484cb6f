import { describeBoxes, UNKNOWN_BOXES, type BoxKind } from '@broodbook/domain/boxes'
import { NO_FIGURES } from '@broodbook/domain/figures'
import { dotted } from '@broodbook/domain/language'
import { packingList } from '@broodbook/domain/needs'
import {
  assessStores,
  inWholeUnits,
  isAtTarget,
  isBeforeWinter,
  isEstimate,
} from '@broodbook/domain/winter'
import { superChangesIn } from '../colonySupers'
import { cite, dated } from '../finding'
import type { HiveMeasure } from '../measure'

const OF_BOXES = { source: 'boxes', onPhone: 'only' } as const

function boxCount(kind: BoxKind): HiveMeasure {
  return {
    ...OF_BOXES,
    shape: 'gauge',
    addsUp: true,
    amount: (count, { formats }) => formats.number(count, { max: 1 }),
    entries(hive, { onPhone, formats, keeper }) {
      const figure = onPhone.figures?.get(hive.id)?.[kind]
      if (!figure) return []
      const boxes = describeBoxes({ ...UNKNOWN_BOXES, [kind]: figure.value }, keeper.locale)
      const text = dotted(boxes, formats.date(figure.at))
      return [{ ...figure, text, citations: cite('hive', hive) }]
    },
  }
}

export const supers = boxCount('supers')
export const broodBoxes = boxCount('broodBoxes')

export const superChange: HiveMeasure = {
  ...OF_BOXES,
  shape: 'deed',
  hasKinds: true,
  entries: (hive, facts) =>
    superChangesIn(hive).map(({ added, ...record }) => {
      const what = describeBoxes({ ...UNKNOWN_BOXES, supersAdded: added }, facts.keeper.locale)
      return {
        ...dated(facts, record.type, record, what),
        kinds: [added > 0 ? 'putOn' : 'takenOff'],
      }
    }),
}

export const bring: HiveMeasure = {
  ...OF_BOXES,
  shape: 'state',
  entries(hive, facts) {
    const [visit] = hive.inspections
    if (!visit) return []
    const broughtAt = {
      super: superChangesIn(hive).find(({ added }) => added > 0)?.at,
      feed: hive.events.find(({ kind }) => kind === 'feeding')?.at,
      nucBox: hive.events.find(({ change, direction }) => change === 'split' && direction === 'to')
        ?.at,
    }
    const things = packingList([{ ...visit, broughtAt }]).map(({ thing }) =>
      facts.term(`bring.${thing}`),
    )
    return things.length > 0 ? [dated(facts, 'inspection', visit, things.join(', '))] : []
  },
}

export const winterStores: HiveMeasure = {
  shape: 'gauge',
  source: 'stores',
  onPhone: 'only',
  unit: 'weight',
  hasLimit: true,
  isTarget: true,
  amount: (kg, { formats }) => formats.weight(kg),
  entries(hive, { onPhone, today, t, formats, keeper: { unitWeight } }) {
    const figures = onPhone.figures?.get(hive.id) ?? NO_FIGURES
    const records = { ...hive, ...figures, superChanges: superChangesIn(hive) }
    const assessment = assessStores(records, hive.apiary ?? hive, today)
    const { stores, countsSupers } = assessment
    if (!isEstimate(stores)) return []
    const { has, target, short } = inWholeUnits(assessment, unitWeight)
    const weight = (amount: number): string => formats.typedAmount(amount, unitWeight)
    const canBeMadeUp = short > 0 && isBeforeWinter(today, hive.hemisphere)
    const text = dotted(
      t('winter.has', { amount: weight(has) }),
      t('winter.target', { amount: weight(target) }),
      canBeMadeUp && t('winter.short', { amount: weight(short) }),
      countsSupers && t('winter.withSupers'),
      formats.date(stores.figure.at),
    )
    const unlessShort = isAtTarget(assessment) ? 'above' : undefined
    const side = short > 0 ? 'below' : unlessShort
    return [{ value: stores.kg, side, text, citations: cite('hive', hive) }]
  },
}
