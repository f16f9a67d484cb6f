import { round } from 'es-toolkit/math/round'
import type { Hive } from '../records'
import { northernMonth, type Hemisphere } from '../season/seasons'
import { STORED_FROM_SYRUP, STORED_PER_KG_OF_FONDANT } from './yields'

export const USUAL_WINTER_TARGET_KG = 20

const SYRUP_MONTHS = [3, 4, 5, 6, 7, 8, 9, 10]
const MONTHS_BEFORE_WINTER = [8, 9, 10, 11]

export type Target = Pick<Hive, 'winterTargetKg'>

export function winterTargetKg(hive: Target, apiary: Target): number {
  return hive.winterTargetKg ?? apiary.winterTargetKg ?? USUAL_WINTER_TARGET_KG
}

/** From late summer until the colony lives on its stores, when the target no longer holds. */
export function isBeforeWinter(today: string, hemisphere: Hemisphere): boolean {
  return MONTHS_BEFORE_WINTER.includes(northernMonth(today, hemisphere))
}

export function shortfallKg(storesKg: number, targetKg: number): number {
  return Math.max(round(targetKg - storesKg, 2), 0)
}

/** What makes up a shortfall: 2:1 syrup, or fondant once it is too cold for bees to dry syrup. */
export function feedFor(
  shortKg: number,
  today: string,
  hemisphere: Hemisphere,
): { syrupLitres: number } | { fondantKg: number } {
  return SYRUP_MONTHS.includes(northernMonth(today, hemisphere))
    ? { syrupLitres: shortKg / STORED_FROM_SYRUP.heavySyrup.perLitre }
    : { fondantKg: shortKg / STORED_PER_KG_OF_FONDANT }
}
