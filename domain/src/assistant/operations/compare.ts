import { groupBy } from 'es-toolkit/array/groupBy'
import { orderBy } from 'es-toolkit/array/orderBy'
import { round } from 'es-toolkit/math/round'
import type { Operation } from '../details'
import { gap, lineOf, type Finding, type Line } from '../finding'
import type { Entry } from '../measure'
import { hasPeriod } from '../period'
import { counted, unrecorded, valueOf, type Row, type Study } from './study'
import { summed } from './totals'

const USUAL_TOP = 3

/** The signs of the difference from the amount that each comparison lets through. */
const SIGNS: Partial<Record<Operation, number[]>> = {
  above: [1],
  atLeast: [1, 0],
  exactly: [0],
  atMost: [0, -1],
  below: [-1],
}

/** A hive's sum of deeds, or its figures in the period, or else its latest figure. */
function figuresOf(study: Study, { entries }: Row): Entry[] {
  const { measure, asked } = study
  if (entries.length === 0) return []
  if (measure.shape === 'deed') return [summed(study, entries)]
  const isRanked = asked.operation === 'most' || asked.operation === 'least'
  const looksBack = isRanked ? asked.hiveIds?.length === 1 : asked.count !== undefined
  return hasPeriod(asked) || looksBack ? entries : entries.slice(0, 1)
}

/** Each hive's furthest figure of those wanted, the furthest first. */
function furthest(study: Study, isWanted: (entry: Entry) => boolean): (Entry & Line)[] {
  const isDownward = ['least', 'below', 'atMost'].includes(study.asked.operation)
  const ordered = <T extends Entry>(all: T[]): T[] =>
    orderBy(all, [valueOf], [isDownward ? 'asc' : 'desc'])
  return ordered(
    study.rows.flatMap((row) => {
      const [entry] = ordered(figuresOf(study, row).filter(isWanted))
      return entry ? { ...entry, ...lineOf(row.hive, entry) } : []
    }),
  )
}

/** The first few, and any that tie with the last of them. Kinds that do not compare rank apart. */
export function rank(study: Study): Finding {
  const { measure, asked } = study
  const all = furthest(study, () => true)
  const fields = groupBy(all, ({ kinds }) => (measure.usualKind ? String(kinds) : ''))
  const lines = Object.values(fields).flatMap((field) => {
    const top = field.slice(0, asked.count ?? USUAL_TOP)
    return field.filter((one) => top.includes(one) || one.value === top.at(-1)?.value)
  })
  return { lines, remarks: lines.length > 0 ? unrecorded(study) : [] }
}

function belowTarget({ facts, measure, asked, rows }: Study): string[] {
  if (!measure.isTarget || asked.operation !== 'above' || asked.amount !== undefined) return []
  const short = rows.filter(({ entries }) => entries[0]?.side === 'below').map(({ hive }) => hive)
  return gap(facts, 'belowTarget', short)
}

export function compare(study: Study): Finding {
  const { operation, amount } = study.asked
  function isWanted(entry: Entry): boolean {
    if (amount === undefined) return entry.side === operation
    // Pounds that were turned into kilograms differ in their last digits.
    const sign = Math.sign(round(valueOf(entry) - amount, 6))
    return SIGNS[operation]?.includes(sign) === true
  }
  return counted(study, furthest(study, isWanted), [...belowTarget(study), ...unrecorded(study)])
}
