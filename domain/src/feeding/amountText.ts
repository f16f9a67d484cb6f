import type { Formats } from '../language'
import type { FeedAmount } from './amounts'

/** "2.5 L", "3 qt" or "2.25 kg", as it was typed. */
export function feedAmountText(
  { amountKg, volume, volumeUnit }: FeedAmount,
  format: Formats,
): string {
  if (volume === null || volumeUnit === null) return format.typedWeight(amountKg ?? 0)
  return format.typedAmount(volume, volumeUnit)
}
