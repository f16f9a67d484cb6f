import { range } from 'es-toolkit/math/range'
import type { Season } from './seasons'

/** This season's, and that of the season before. */
export interface Both<T> {
  now: T
  before: T
}

export interface Share<T> extends Both<number> {
  key: string
  /** One of the amounts that were added up, to name the share by. */
  of: T
  amounts: Both<T[]>
}

/** Adds up kilograms by key, most first. */
export function sharesBy<T extends { kg: number }>(
  amounts: Both<T[]>,
  keyOf: (amount: T) => string,
): Share<T>[] {
  const shares = new Map<string, Share<T>>()
  for (const when of ['now', 'before'] as const) {
    for (const amount of amounts[when]) {
      const key = keyOf(amount)
      const share: Share<T> = shares.get(key) ?? {
        key,
        of: amount,
        amounts: { now: [], before: [] },
        now: 0,
        before: 0,
      }
      share[when] += amount.kg
      share.amounts[when].push(amount)
      shares.set(key, share)
    }
  }
  return [...shares.values()].sort((a, b) => b.now - a.now || b.before - a.before)
}

export interface MonthShare extends Both<number> {
  /** From 1 to 12. */
  month: number
}

/** The season's months in order, from the first to the last that has anything. */
export function sharesByMonth(
  amounts: Both<{ day: string; kg: number }[]>,
  season: Season,
): MonthShare[] {
  const monthOf = (day: string): number => Number(day.slice(5, 7))
  const shares = sharesBy(amounts, ({ day }) => String(monthOf(day)))
  const months = range(12).map((offset) => {
    const month = ((monthOf(season.from) - 1 + offset) % 12) + 1
    const { now = 0, before = 0 } = shares.find(({ key }) => key === String(month)) ?? {}
    return { month, now, before }
  })
  const filled = months.map(({ now, before }) => now + before > 0)
  return months.slice(filled.indexOf(true), filled.lastIndexOf(true) + 1)
}
