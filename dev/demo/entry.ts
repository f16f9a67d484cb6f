import { dayOf } from '@broodbook/domain/dates'
import type { NewFields, RecordType } from '@broodbook/domain/records'
import type { Change } from '@broodbook/domain/sync'
import { addDays, addMinutes, startOfToday } from 'date-fns'
import { v5 } from 'uuid'

/** The id of a demo record, from its name: `H2`, `North Field`, `H2 inspection 0`. */
export function demoId(name: string): string {
  return v5(name, v5.URL)
}

export function entry<T extends RecordType>(type: T, name: string, fields: NewFields<T>): Change {
  return { type, id: demoId(name), updatedAt: new Date().toISOString(), fields }
}

/** An hour of a day counted from today. Negative days are in the past. */
export function at(days: number, hour = 11): string {
  return addMinutes(addDays(startOfToday(), days), hour * 60).toISOString()
}

export function on(days: number): string {
  return dayOf(at(days))
}
