import { round } from 'es-toolkit/math/round'
import type { Formats } from '../language'
import { fromLitres, type VolumeUnit } from '../units'
import type { FeedAmount } from './amounts'

/** "2.5 L", "3 qt" or "2.25 kg", as it was typed. */
export function feedAmountText(
  { amountKg, volume, volumeUnit }: FeedAmount,
  format: Formats,
): string {
  if (volume === null || volumeUnit === null) return format.typedWeight(amountKg ?? 0)
  return format.typedAmount(volume, volumeUnit)
}

/** "40.5 gal", for a volume that was worked out. */
export function volumeText(litres: number, unit: VolumeUnit, format: Formats): string {
  return format.typedAmount(round(fromLitres(litres, unit), 1), unit)
}
