import { isSyrup, type FeedAmount, type Syrup } from '../feeding'
import type { Hive } from '../records'
import { toLitres } from '../units'

// All of these lean low, since an overestimate starves a colony.

/** Bees, brood and pollen. */
export const COLONY_KG = 4

const FULL_FRAME_KG: Partial<Record<Hive['type'], number>> = {
  national: 2,
  wbc: 2,
  zander: 2,
  deutschNormal: 1.8,
  langstroth: 2.7,
  dadant: 3.5,
  warre: 1.5,
  layens: 3.3,
}

export const STORED_FROM_SYRUP: Record<Syrup, { perLitre: number; perKg: number }> = {
  lightSyrup: { perLitre: 0.55, perKg: 0.45 },
  mediumSyrup: { perLitre: 0.7, perKg: 0.55 },
  heavySyrup: { perLitre: 0.85, perKg: 0.65 },
  invertSyrup: { perLitre: 0.9, perKg: 0.65 },
}

export const STORED_PER_KG_OF_FONDANT = 0.9

/** The stores in a full brood frame. Null for a type whose frames vary, until the keeper says. */
export function fullFrameKg({ type, frameKg }: Pick<Hive, 'type' | 'frameKg'>): number | null {
  return frameKg ?? FULL_FRAME_KG[type] ?? null
}

/** The stores that bees make of a feed. Null for a feed that has no figure. */
export function storedKg({ feedType, amountKg, volume, volumeUnit }: FeedAmount): number | null {
  if (feedType === 'fondant') return (amountKg ?? 0) * STORED_PER_KG_OF_FONDANT
  if (!isSyrup(feedType)) return null
  const { perLitre, perKg } = STORED_FROM_SYRUP[feedType]
  if (volume === null || volumeUnit === null) return (amountKg ?? 0) * perKg
  return toLitres(volume, volumeUnit) * perLitre
}
