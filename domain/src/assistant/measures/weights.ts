import { scaleDays, signedWeight, weightChange, type ScaleDay } from '@broodbook/domain/devices'
import { dotted } from '@broodbook/domain/language'
import type { HiveWeighing, Inspection, RecordType } from '@broodbook/domain/records'
import { orderBy } from 'es-toolkit/array/orderBy'
import { uniqBy } from 'es-toolkit/array/uniqBy'
import type { Colony } from '../colonies'
import type { Facts } from '../facts'
import { cite, describePeriod, gap } from '../finding'
import type { Change, Entry, HiveMeasure } from '../measure'
import { fallsIn, type Period } from '../period'
import { SUMMARY_DAYS } from '../summary'

type Weight = Entry & { at: string; value: number }

function weightOf({ formats }: Facts, weight: Omit<Weight, 'text'>, how?: string): Weight {
  return { ...weight, text: dotted(formats.weight(weight.value), formats.date(weight.at), how) }
}

function byHand({ inspections, weighings }: Colony, facts: Facts): Weight[] {
  const weightsIn = (type: RecordType, records: (Inspection | HiveWeighing)[]): Weight[] =>
    records.flatMap(({ id, at, weightKg: value }) =>
      value === null ? [] : weightOf(facts, { at, value, citations: cite(type, { id }) }),
    )
  const all = [...weightsIn('inspection', inspections), ...weightsIn('weighing', weighings)]
  return orderBy(all, ['at'], ['desc'])
}

/** The phone finds the steps in finer readings than these. Release 1.0 does not name them. */
function daysOf({ weights }: Colony): ScaleDay[] {
  // More than two years' worth would be slow to search for steps.
  const sent = weights.slice(0, 2 * SUMMARY_DAYS).reverse()
  const judged = sent.flatMap(({ stepsKg, ...day }) =>
    stepsKg === undefined ? [] : { ...day, stepsKg },
  )
  return judged.length === sent.length ? judged : scaleDays(sent)
}

/** A calibrated scale's gain, as Monitoring shows it, or else from one weighing to another. */
function gainOf(hive: Colony, facts: Facts, period: Period): Change | null {
  const isAsked = (one: { at: string }): boolean => fallsIn(period, one, facts.keeper.timeZone)
  const told = (kg: number, days: Period, how: 'scale' | 'byHand'): string =>
    dotted(signedWeight(facts.formats, kg), describePeriod(facts, days), facts.t(`gain.${how}`))

  const gain = weightChange(daysOf(hive).filter(isAsked))
  if (gain)
    return { value: gain.kg, text: told(gain.kg, gain, 'scale'), citations: cite('hive', hive) }

  const [last, ...earlier] = byHand(hive, facts).filter(isAsked)
  const first = earlier.at(-1)
  if (!first || !last) return null
  const value = last.value - first.value
  const text = told(value, { from: first.at, to: last.at }, 'byHand')
  return { value, text, citations: [...first.citations, ...last.citations] }
}

export const weight: HiveMeasure = {
  shape: 'level',
  source: 'weights',
  onPhone: 'better',
  unit: 'weight',
  amount: (kg, { formats }) => formats.weight(kg),
  change: gainOf,
  remarks(facts) {
    const onEmptyScale = facts.current.filter(({ id }) => facts.onPhone.emptyScales?.has(id))
    return gap(facts, 'emptyScale', onEmptyScale)
  },
  entries(hive, facts) {
    const shown = facts.onPhone.figures?.get(hive.id)?.weightKg
    const days = daysOf(hive).map(({ at, weightKg }) => ({ at, value: weightKg }))
    const read = [...(shown ? [shown] : []), ...days].map((figure) => {
      // One from before the records at hand may as well have been typed.
      const how = figure.at >= facts.knownFrom ? facts.t('onScale') : undefined
      return weightOf(facts, { ...figure, citations: cite('hive', hive) }, how)
    })
    const all = uniqBy([...byHand(hive, facts), ...read], ({ at }) => at)
    return orderBy(all, ['at'], ['desc'])
  },
}

export const weighing: HiveMeasure = { shape: 'deed', source: 'weights', entries: byHand }

function sensed(name: 'tempC' | 'humidityPct', format: 'temperature' | 'percent'): HiveMeasure {
  return {
    shape: 'gauge',
    source: 'sensors',
    onPhone: 'only',
    amount: (value, { formats }) => formats[format](value),
    entries(hive, { onPhone, formats }) {
      const reading = onPhone[name]?.get(hive.id)
      if (!reading) return []
      const { at, value } = reading
      const text = dotted(formats[format](value), formats.date(at), formats.time(at))
      return [{ at, value, text, citations: cite('hive', hive) }]
    },
  }
}

export const temperature: HiveMeasure = { ...sensed('tempC', 'temperature'), unit: 'temperature' }
export const humidity = sensed('humidityPct', 'percent')
