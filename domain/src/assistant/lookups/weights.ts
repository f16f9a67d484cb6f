import { weightChange as changeOnScale } from '@broodbook/domain/devices'
import { orderBy } from 'es-toolkit/array/orderBy'
import type { Colony } from '../colonies'
import type { Facts } from '../facts'
import { cite, dotted, type Finding, type Line } from '../finding'
import { lastDays, type Period } from '../period'
import { describePeriod, inKnownPart, type KnownPeriod } from './wording'

const USUAL_DAYS = 30

interface Change extends Period, Omit<Line, 'text'> {
  kg: number
  method: 'scale' | 'byHand'
}

function onScale(hive: Colony, { covers }: KnownPeriod): Change | null {
  const weighings = hive.weights.filter(covers).reverse()
  const change = changeOnScale(weighings)
  if (!change) return null
  return {
    label: hive.label,
    kg: change.kg,
    from: weighings[0]?.at,
    to: weighings.at(-1)?.at,
    method: 'scale',
    citations: cite('hive', hive),
  }
}

function byHand({ label, inspections }: Colony, { covers }: KnownPeriod): Change | null {
  const [last, ...earlier] = inspections
    .filter(covers)
    .flatMap(({ id, at, weightKg }) => (weightKg === null ? [] : { id, at, weightKg }))
  const first = earlier.at(-1)
  if (!first || !last) return null
  return {
    label,
    kg: last.weightKg - first.weightKg,
    from: first.at,
    to: last.at,
    method: 'byHand',
    citations: cite('inspection', first, last),
  }
}

function describe(facts: Facts, change: Change): string {
  const amount = (change.kg > 0 ? '+' : '') + facts.formats.weight(change.kg)
  return dotted(amount, describePeriod(facts, change), facts.t(`weightChange.${change.method}`))
}

export function weightChange(facts: Facts, asked: Period): Finding {
  const period = asked.from || asked.to ? asked : lastDays(USUAL_DAYS, facts.today)
  return inKnownPart(facts, period, (known) => {
    const changes = facts.current.flatMap(
      (hive) => onScale(hive, known) ?? byHand(hive, known) ?? [],
    )
    return {
      heading: facts.t('weightChange.heading', { period: known.period }),
      none: facts.t('weightChange.none', { period: known.period }),
      lines: orderBy(changes, ['kg'], ['desc']).map((change) => ({
        ...change,
        text: describe(facts, change),
      })),
    }
  })
}
