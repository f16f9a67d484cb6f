import type { Work } from '@/core/data'

/** One hive's even share of a total. Whole frames that are left over go to the first hives. */
export function shareOf(total: Work, index: number, hives: number): Work {
  const divide = (amount: number | null): number | null => amount && amount / hives
  return {
    ...total,
    amountKg: divide(total.amountKg),
    volume: divide(total.volume),
    honeyKg: divide(total.honeyKg),
    frames: total.frames && Math.floor((total.frames + hives - 1 - index) / hives),
  }
}
