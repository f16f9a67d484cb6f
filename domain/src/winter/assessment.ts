import { round } from 'es-toolkit/math/round'
import type { Figures } from '../figures'
import { fromKg, type WeightUnit } from '../units'
import { shortfallKg, winterTargetKg, type Target } from './shortfall'
import { isEstimate, storesOf, type Lack, type Stores, type StoresFacts } from './stores'

/** A hive's stores against its target. */
export interface Assessment {
  stores: Stores | Lack
  targetKg: number
  /** Also 0 when its stores are not known. */
  shortKg: number
  /** Supers may yet come off, so a weight that includes them gives no comfort. */
  countsSupers: boolean
}

export function assessStores(
  hive: StoresFacts & Target & Pick<Figures, 'supers'>,
  apiary: Target,
  today: string,
): Assessment {
  const stores = storesOf(hive, today)
  const targetKg = winterTargetKg(hive, apiary)
  if (!isEstimate(stores)) return { stores, targetKg, shortKg: 0, countsSupers: false }
  const countsSupers = stores.basis === 'weightKg' && (hive.supers?.value ?? 0) > 0
  return { stores, targetKg, shortKg: shortfallKg(stores.kg, targetKg), countsSupers }
}

export function isAtTarget({ stores, shortKg, countsSupers }: Assessment): boolean {
  return isEstimate(stores) && shortKg === 0 && !countsSupers
}

/**
 * Whole kilograms or pounds, in which stores and shortfall add up to the target. Stores are rounded
 * down, since an overestimate starves a colony.
 */
export function inWholeUnits(
  { stores, targetKg, shortKg }: Assessment,
  unit: WeightUnit,
): Record<'has' | 'target' | 'short', number> {
  const target = Math.round(fromKg(targetKg, unit))
  const has = isEstimate(stores) ? Math.floor(round(fromKg(stores.kg, unit), 2)) : 0
  if (shortKg === 0) return { has, target, short: 0 }
  const short = Math.max(target - has, 1)
  return { has: Math.max(target - short, 0), target, short }
}
