import { northernMonth, type Hemisphere } from '../season/seasons'

/** A board gives mites a day, and a wash gives mites per 100 bees. The two never compare. */
export type CountType = 'varroaCount' | 'miteWash'

/** Rules of thumb for temperate climates, from a northern January to December. */
const LIMITS: Record<CountType, number[]> = {
  varroaCount: [0.5, 0.5, 3, 3, 3, 8, 10, 10, 10, 1, 1, 0.5],
  miteWash: [1, 1, 1, 1, 1, 2, 2, 2, 2, 2, 2, 1],
}

/** The most that a colony should show in the month of this day. */
export function limitOn(type: CountType, day: string, hemisphere: Hemisphere): number {
  return LIMITS[type][northernMonth(day, hemisphere) - 1] ?? 0
}
