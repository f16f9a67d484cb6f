import { dayOf, daysBetween, shiftDay, startOf } from '@broodbook/domain/dates'
import { range } from 'es-toolkit/math/range'

/** Up to `most` evenly spaced midnights between two times. */
export function dayTicks(from: number, to: number, most: number): Date[] {
  const first = shiftDay(dayOf(new Date(from - 1)), 1)
  const days = daysBetween(first, dayOf(new Date(to))) + 1
  const step = Math.max(1, Math.ceil(days / most))
  const spare = (days - 1) % step
  return range(Math.floor(spare / 2), days, step).map((ahead) => startOf(shiftDay(first, ahead)))
}
