import { changeIn, type BoxStep } from '../boxes'
import { formatsFor, terms, type FormatOptions } from '../language'
import type { Inspection } from '../records'
import { findingPhrases } from './phrases'

export const FINDINGS = [
  'queenSeen',
  'eggsSeen',
  'framesOfBees',
  'framesOfBrood',
  'framesOfStores',
  'broodPattern',
  'temperament',
  'broodBoxes',
  'supers',
  'weightKg',
] as const

export type FindingName = (typeof FINDINGS)[number]

/** An inspection, with the boxes that the records up to it come to. */
export interface Visit {
  inspection: Inspection
  boxes: BoxStep
}

interface Shown {
  text: string
  /** For what a card marks with a tick or a cross. */
  seen?: boolean
  /** "+1" */
  change?: string
}

export interface FindingCell extends Shown {
  name: FindingName
  label: string
}

function shown(
  { inspection, boxes }: Visit,
  name: FindingName,
  options: FormatOptions,
): Shown | null {
  const t = findingPhrases[options.locale]
  const format = formatsFor(options)
  if (name === 'broodBoxes' || name === 'supers') {
    const count = boxes.after[name]
    return count === null ? null : { text: format.number(count), change: changeIn(boxes, name) }
  }

  const value = inspection[name]
  if (value === null) return null
  if (value === 'unknown') return { text: t('seen.unknown') }
  if (typeof value !== 'number') {
    const seen = value === true || value === 'yes'
    return { text: t(seen ? 'seen.yes' : 'seen.no'), seen }
  }
  if (name === 'weightKg') return { text: format.typedWeight(value) }
  if (name === 'broodPattern' || name === 'temperament') return { text: `${value}/5` }
  return { text: format.number(value, { max: 2 }) }
}

/** A cell for each thing that was checked, and for the boxes that were carried forward. */
export function findingCells(visit: Visit, options: FormatOptions): FindingCell[] {
  return FINDINGS.flatMap((name) => {
    const cell = shown(visit, name, options)
    return cell ? { ...cell, name, label: terms[options.locale](`figure.${name}`) } : []
  })
}
