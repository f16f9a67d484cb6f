import { lightFormat } from 'date-fns/lightFormat'
import { groupBy } from 'es-toolkit/array/groupBy'
import { sortBy } from 'es-toolkit/array/sortBy'
import type { Address } from '../importing'
import type { AnyFields } from '../records'
import { add, addNote } from './add'
import type { Gathering } from './gathering'
import { fieldLinesOf, linesOf } from './noteLines'
import { dayIn, isWhen } from './values'

/** What was measured on a hive that stayed shut. */
export interface Reading {
  id: string
  at: string
  /** Of the whole hive. */
  weightKg?: unknown
  rest: AnyFields
}

/** A sensor reads many times a day, so a day's readings are one record, with its last weight. */
export function addReadings(gathering: Gathering, where: Address, readings: Reading[]): void {
  function lineOf({ at, weightKg, rest }: Reading): string {
    const time = isWhen(at) && at.includes('T') ? [lightFormat(at, 'HH:mm')] : []
    const weight = weightKg === undefined ? [] : fieldLinesOf({ weightKg }, gathering.preferences)
    return [...time, ...weight, ...linesOf(rest)].join(', ')
  }

  const byDay = groupBy(sortBy(readings, ['at']), ({ at }) => dayIn(at) ?? '')
  for (const ofDay of Object.values(byDay)) {
    const { id, at, weightKg, rest } = ofDay.reduce((last, one) =>
      one.weightKg === undefined ? last : one,
    )
    const item = { id, where, at, ...(ofDay.length > 1 ? { texts: ofDay.map(lineOf) } : { rest }) }
    if (weightKg === undefined) addNote(gathering, item)
    else add(gathering, 'weighing', item, { weightKg })
  }
}
