import {
  scaleDays,
  signedWeight,
  weightChange as changeOnScale,
  type ScaleDay,
} from '@broodbook/domain/devices'
import { dotted } from '@broodbook/domain/language'
import { orderBy } from 'es-toolkit/array/orderBy'
import type { Colony } from '../colonies'
import { SUMMARY_DAYS } from '../contract'
import type { Facts } from '../facts'
import { cite, type Finding, type Line } from '../finding'
import { lastDays, type Period } from '../period'
import { describePeriod, gap, inKnownPart, type KnownPeriod } from './wording'

const USUAL_DAYS = 30

interface Change extends Period, Omit<Line, 'text'> {
  kg: number
  method: 'scale' | 'byHand'
}

/** The phone finds the steps in finer readings than it sends. A summary need not name them. */
function daysOf({ weights }: Colony): ScaleDay[] {
  // More than a year's worth is no honest summary, and would be slow to search for steps.
  const sent = weights.slice(0, 2 * SUMMARY_DAYS).reverse()
  const judged = sent.flatMap(({ stepsKg, ...day }) =>
    stepsKg === undefined ? [] : { ...day, stepsKg },
  )
  return judged.length === sent.length ? judged : scaleDays(sent)
}

function onScale(hive: Colony, { covers }: KnownPeriod): Change | null {
  const change = changeOnScale(daysOf(hive).filter(covers))
  return change && { ...change, label: hive.label, method: 'scale', citations: cite('hive', hive) }
}

function byHand({ label, inspections, weighings }: Colony, { covers }: KnownPeriod): Change | null {
  const weights = [
    ...inspections.flatMap(({ id, at, weightKg }) =>
      weightKg === null ? [] : { type: 'inspection' as const, id, at, weightKg },
    ),
    ...weighings.map((one) => ({ ...one, type: 'weighing' as const })),
  ]
  const [last, ...earlier] = orderBy(weights.filter(covers), ['at'], ['desc'])
  const first = earlier.at(-1)
  if (!first || !last) return null
  return {
    label,
    kg: last.weightKg - first.weightKg,
    from: first.at,
    to: last.at,
    method: 'byHand',
    citations: [first, last].flatMap((one) => cite(one.type, one)),
  }
}

function changeOf(hive: Colony, known: KnownPeriod): Change | null {
  return onScale(hive, known) ?? byHand(hive, known)
}

function lineOf(facts: Facts, change: Change): Line {
  const amount = signedWeight(facts.formats, change.kg)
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
