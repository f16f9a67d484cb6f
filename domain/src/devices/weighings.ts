import { millisecondsInHour } from 'date-fns/constants'

export interface Weighing {
  at: string
  weightKg: number
}

/** Foragers, dew and rain move a scale by less. */
export const NOTICEABLE_KG = 1
/** An empty super weighs more. */
const ALWAYS_SUDDEN_KG = 3
const LIGHTEST_HIVE_KG = 1

export function hoursBetween(earlier: { at: string }, later: { at: string }): number {
  return (Date.parse(later.at) - Date.parse(earlier.at)) / millisecondsInHour
}

export function kgBetween(earlier: Weighing, later: Weighing): number {
  return later.weightKg - earlier.weightKg
}

/** More than bees usually carry in that time. */
export function isSudden(earlier: Weighing, later: Weighing): boolean {
  const kg = Math.abs(kgBetween(earlier, later))
  if (kg < NOTICEABLE_KG) return false
  return kg >= Math.min(NOTICEABLE_KG + hoursBetween(earlier, later) / 2, ALWAYS_SUDDEN_KG)
}

/** The hive has fallen or is gone, or the scale is broken. */
export function isEmptyScale(weightKg: number | null | undefined): boolean {
  return (weightKg ?? Infinity) < LIGHTEST_HIVE_KG
}
