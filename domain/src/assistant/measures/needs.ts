import { dayOf, shiftDay } from '@broodbook/domain/dates'
import { ATTENTION_REASONS, isLiving } from '@broodbook/domain/hives'
import { dotted } from '@broodbook/domain/language'
import { explainReason, reasonsIn } from '../colonyReasons'
import { cite } from '../finding'
import type { HiveMeasure } from '../measure'
import { stores } from './figures'

export const attention: HiveMeasure = {
  shape: 'state',
  source: 'overview',
  entries(hive, facts) {
    const reasons = reasonsIn(hive, facts)
    if (!reasons[0]) return []
    const explained = reasons.map((reason) => explainReason(hive, facts, reason))
    return [
      {
        value: -ATTENTION_REASONS.indexOf(reasons[0]),
        text: dotted(...explained.map(({ text }) => text)),
        citations: explained.flatMap(({ citations }) => citations),
      },
    ]
  },
}

export const flag: HiveMeasure = {
  shape: 'state',
  source: 'hives',
  hasKinds: true,
  entries: (hive, facts) =>
    hive.flag === 'none' ? [] : [{ ...explainReason(hive, facts, 'flag'), kinds: [hive.flag] }],
}

/** A hive that is not low shows its last count, which may be old or have been fed since. */
export const lowStores: HiveMeasure = {
  shape: 'state',
  source: 'overview',
  entries(hive, facts, asked) {
    const holds = reasonsIn(hive, facts).includes('lowStores')
    const verdict = facts.measureName(`lowStores.${holds ? 'name' : 'lack'}`)
    const [count] = isLiving(hive.status) ? stores.entries(hive, facts, asked) : []
    if (!count) return []
    return [{ ...count, holds, value: -(count.value ?? 0), text: dotted(verdict, count.text) }]
  },
}

export const inspectionDue: HiveMeasure = {
  shape: 'state',
  source: 'overview',
  looksAhead: true,
  entries(hive, facts, { to }) {
    const { t, formats, keeper, today } = facts
    const [visit] = hive.inspections
    if (reasonsIn(hive, facts, to).includes('inspectionDue')) {
      const value = -Date.parse(visit?.at ?? hive.establishedOn)
      return [{ ...explainReason(hive, facts, 'inspectionDue'), value }]
    }
    if (!visit || !isLiving(hive.status)) return []
    const dueOn = shiftDay(dayOf(visit.at, keeper.timeZone), keeper.inspectionIntervalDays + 1)
    const reason = facts.measureName('inspectionDue.lack')
    const text = dotted(
      t('lastInspected', { reason, date: formats.date(visit.at) }),
      dueOn > today &&
        reasonsIn(hive, facts, dueOn).includes('inspectionDue') &&
        t('dueOn', { date: formats.date(dueOn) }),
    )
    return [{ holds: false, text, citations: cite('inspection', visit) }]
  },
}
