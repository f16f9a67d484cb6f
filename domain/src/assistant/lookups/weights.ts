import { weightChange as changeOnScale } from '@broodbook/domain/devices'
import { dotted } from '@broodbook/domain/language'
import { orderBy } from 'es-toolkit/array/orderBy'
import type { Colony } from '../colonies'
import type { Facts } from '../facts'
import { cite, type Finding, type Line } from '../finding'
import { lastDays, type Period } from '../period'
import { describePeriod, gap, inKnownPart, type KnownPeriod } from './wording'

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

function changeOf(hive: Colony, known: KnownPeriod): Change | null {
  return onScale(hive, known) ?? byHand(hive, known)
}

function lineOf(facts: Facts, change: Change): Line {
  const amount = (change.kg > 0 ? '+' : '') + facts.formats.weight(change.kg)
  const method = facts.t(`weightChange.${change.method}`)
  return { ...change, text: dotted(amount, describePeriod(facts, change), method) }
}

function periodOrUsual({ today }: Facts, asked: Period): Period {
  return asked.from || asked.to ? asked : lastDays(USUAL_DAYS, today)
}

export function weightChange(facts: Facts, asked: Period): Finding {
  const { t, current } = facts
  return inKnownPart(facts, periodOrUsual(facts, asked), (known) => {
    const changes = current.flatMap((hive) => changeOf(hive, known) ?? [])
    return {
      heading: t('weightChange.heading', { period: known.period }),
      none: t('weightChange.none', { period: known.period }),
      lines: orderBy(changes, ['kg'], ['desc']).map((change) => lineOf(facts, change)),
    }
  })
}

const SIGNS = { weightGain: 1, weightLoss: -1 }

function changedOneWay(facts: Facts, asked: Period, name: keyof typeof SIGNS): Finding {
  const { t, current } = facts
  return inKnownPart(facts, periodOrUsual(facts, asked), (known) => {
    const changes = current
      .flatMap((hive) => changeOf(hive, known) ?? [])
      .filter(({ kg }) => Math.sign(kg) === SIGNS[name])
    const unweighed = current.filter((hive) => !changeOf(hive, known))
    return {
      heading: t(`${name}.heading`, { period: known.period }),
      none: t(`${name}.none`, { period: known.period }),
      lines: orderBy(changes, [({ kg }) => Math.abs(kg)], ['desc']).map((one) =>
        lineOf(facts, one),
      ),
      remarks: gap(facts, 'notWeighed', unweighed),
    }
  })
}

export function weightGain(facts: Facts, asked: Period): Finding {
  return changedOneWay(facts, asked, 'weightGain')
}

export function weightLoss(facts: Facts, asked: Period): Finding {
  return changedOneWay(facts, asked, 'weightLoss')
}
