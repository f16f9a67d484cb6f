import type { Weighing } from '@broodbook/domain/devices'
import { addMinutes } from 'date-fns'
import { meanBy, range } from 'es-toolkit'

export interface Means {
  start: string
  days: number
  minutes: number
}

/** A scale's means, as a provider gives them. `kgAt` takes the hours since the start. */
export function meansOf(
  kgAt: (hour: number) => number,
  { start, days, minutes }: Means,
): (Weighing & { minutes: number })[] {
  return range(0, days * 1440 + 1, minutes).map((minute) => ({
    at: addMinutes(start, minute).toISOString(),
    minutes,
    weightKg: meanBy(range(minute, minute + minutes, 10), (sampled) => kgAt(sampled / 60)),
  }))
}

/** What a flow has brought by an hour. The bees carry from 9:00 to 18:00. */
export function flow(kgPerDay: number, hour: number): number {
  return kgPerDay * (Math.floor(hour / 24) + Math.min(1, Math.max(0, (hour % 24) - 9) / 9))
}
