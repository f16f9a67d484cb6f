import { toLitres, type VolumeUnit } from '../units'
import { isSyrup, syrupKg, SYRUPS } from './syrup'

/** Feed is stored in kg. Syrup that was measured by volume also keeps that, as it was typed. */
export interface FeedAmount {
  feedType: string | null
  amountKg: number | null
  volume: number | null
  volumeUnit: VolumeUnit | null
}

export const NO_VOLUME = { volume: null, volumeUnit: null }

/** Null unless it is a syrup with a volume. */
export function kgOfVolume({
  feedType,
  volume,
  volumeUnit,
}: Omit<FeedAmount, 'amountKg'>): number | null {
  if (volume === null || volumeUnit === null || !isSyrup(feedType)) return null
  return syrupKg(toLitres(volume, volumeUnit), feedType)
}

/**
 * What makes weight and volume agree again after a merge. The weight follows a change of syrup.
 * Any other weight was typed in an app that knows no volumes, and so replaces the volume.
 */
export function reconcileAmount(feed: FeedAmount): Partial<FeedAmount> {
  const kg = kgOfVolume(feed)
  if (feed.volume === null || kg === feed.amountKg) return {}
  const isOfVolume = SYRUPS.some((feedType) => kgOfVolume({ ...feed, feedType }) === feed.amountKg)
  return kg !== null && isOfVolume ? { amountKg: kg } : NO_VOLUME
}
