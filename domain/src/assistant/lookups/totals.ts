import { dotted } from '@broodbook/domain/language'
import { orderBy } from 'es-toolkit/array/orderBy'
import { sumBy } from 'es-toolkit/math/sumBy'
import type { Facts } from '../facts'
import { cite, type Finding } from '../finding'
import type { Period } from '../period'
import { inKnownPart } from './wording'

const TOTALS = {
  harvest: { kind: 'harvest', amount: 'honeyKg' },
  feed: { kind: 'feeding', amount: 'amountKg' },
} as const

/** Counts hives that have since died or been sold: their honey was still taken. */
function total(facts: Facts, asked: Period, name: keyof typeof TOTALS): Finding {
  const { t, formats, colonies } = facts
  const { kind, amount } = TOTALS[name]
  return inKnownPart(facts, asked, ({ period, covers }) => {
    const lines = colonies.flatMap(({ label, events }) => {
      const counted = events.filter((event) => event.kind === kind && covers(event))
      const [latest] = counted
      if (!latest) return []
      const kg = sumBy(counted, (event) => event[amount] ?? 0)
      const when = t('times', { count: counted.length, date: formats.date(latest.at) })
      return {
        label,
        text: dotted(formats.weight(kg), when),
        citations: cite('event', ...counted),
        kg,
      }
    })
    const weight = formats.weight(sumBy(lines, ({ kg }) => kg))
    return {
      heading: t(`${name}.heading`, { period, weight }),
      none: t(`${name}.none`, { period }),
      lines: orderBy(lines, ['kg'], ['desc']),
    }
  })
}

export function harvest(facts: Facts, asked: Period): Finding {
  return total(facts, asked, 'harvest')
}

export function feed(facts: Facts, asked: Period): Finding {
  return total(facts, asked, 'feed')
}
