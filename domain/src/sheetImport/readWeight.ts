import { once } from 'es-toolkit/function/once'
import {
  kilogramsOf,
  SHEET_UNITS,
  SHEET_WEIGHTS,
  splitHeader,
  unitNamed,
  type Column,
  type SheetUnit,
} from '../spreadsheet'
import type { VolumeUnit } from '../units'
import { headerOf, labelled, type CellResult, type Reading } from './reading'
import { checked } from './rules'

const LITRES_PER_IMPERIAL = { qt: 1.1365225, gal: 4.54609 }

/** A weight is in the unit that its header names, and in the keeper's own where it names none. */
function guessUnit(column: Column, reading: Reading): SheetUnit | undefined {
  const { ask, t, preferences } = reading
  const header = headerOf(column, reading)
  const { name, remark } = splitHeader(header)
  const units: readonly SheetUnit[] = column === 'amountKg' ? SHEET_UNITS : SHEET_WEIGHTS
  const named = units.find((unit) => unit === unitNamed(remark || name))
  const answer = ask({
    key: `unit ${header}`,
    topic: 'file',
    question: t('ask.unit', { column: header }),
    options: [...labelled(units, String), { value: 'other', label: t('otherUnit') }],
    value: named ?? (remark ? undefined : preferences.unitWeight),
  })
  return units.find((unit) => unit === answer)
}

function isImperial({ ask, t }: Reading): boolean {
  const options = labelled(['us', 'imperial'], (one) => t(`gallon.${one}`))
  const question = t('ask.gallon')
  return (
    ask({ key: 'gallon', topic: 'file', question, options, value: 'us', doubtful: true }) ===
    'imperial'
  )
}

function asVolume(amount: number, volumeUnit: VolumeUnit): CellResult {
  const { values, fault } = checked('volume', amount)
  return { values: values && { ...values, volumeUnit }, fault }
}

/** `word` is the unit beside the number, if there is one. Feed may be a volume. */
export function weightReader(
  column: Column,
  reading: Reading,
): (amount: number, word: string) => CellResult {
  const usualUnit = once(() => guessUnit(column, reading))
  return (amount, word) => {
    const unit = unitNamed(word) ?? usualUnit()
    if (unit && unit !== 'l' && unit !== 'qt' && unit !== 'gal') {
      return checked(column, kilogramsOf(amount, unit))
    }
    if (!unit || column !== 'amountKg') return { fault: { cause: 'unread' } }
    if (unit === 'l') return asVolume(amount, 'L')
    if (!isImperial(reading)) return asVolume(amount, unit)
    return { ...asVolume(amount * LITRES_PER_IMPERIAL[unit], 'L'), keep: true }
  }
}
