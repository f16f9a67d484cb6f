import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import type { Device, Reading } from './contract'

/** Many devices report only hourly, and one lost message is no outage. */
const USUAL_PAUSE_MINUTES = 180
const SILENT_AFTER_MINUTES = 24 * 60

type Span = Pick<Reading, 'at' | 'minutes'>

export function hasGapBetween(earlier: Span, later: Span): boolean {
  const usual = Math.max(USUAL_PAUSE_MINUTES, earlier.minutes, later.minutes)
  return differenceInMinutes(later.at, earlier.at) > usual
}

/** An old reading is shown with its age. */
export function isOld(at: string, now: Date): boolean {
  return differenceInMinutes(now, at) > USUAL_PAUSE_MINUTES
}

export function isSilent({ lastReadingAt }: Pick<Device, 'lastReadingAt'>, now: Date): boolean {
  return lastReadingAt !== null && differenceInMinutes(now, lastReadingAt) >= SILENT_AFTER_MINUTES
}
