import { minutesInDay } from 'date-fns/constants'
import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { median } from 'es-toolkit/math/median'
import type { Device, Reading } from './contract'

/** Many devices report only hourly, and one lost message is no outage. */
const USUAL_PAUSE_MINUTES = 180
const NEIGHBOURS = 3
/** A device's clock drifts, and so do the buckets that its readings fall in. */
const LEEWAY = 1.5

type Span = Pick<Reading, 'at' | 'minutes'>

/**
 * For each reading, whether a gap comes before it. A pause like those around it is no gap, since a
 * device may report as seldom as once a day.
 */
export function gapsBefore(series: Span[]): boolean[] {
  const pauses = series.map((one, index) =>
    differenceInMinutes(one.at, (series[index - 1] ?? one).at),
  )
  return pauses.map((pause, index) => {
    const means = series.slice(index - 1, index + 1).map(({ minutes }) => minutes)
    if (pause <= Math.max(USUAL_PAUSE_MINUTES, ...means)) return false
    const around = [
      ...pauses.slice(Math.max(1, index - NEIGHBOURS), index),
      ...pauses.slice(index + 1, index + 1 + NEIGHBOURS),
    ]
    return around.length === 0 || pause > LEEWAY * Math.min(median(around), minutesInDay)
  })
}

/** Conclusions are drawn only from weights that a scale read while it was calibrated. */
export function wasCalibrated(
  device: Pick<Device, 'calibration' | 'calibratedAt'>,
  at: string,
): boolean {
  return device.calibration === 'calibrated' && at > (device.calibratedAt ?? '')
}

/** An old reading is shown with its age. */
export function isOld(at: string, now: Date): boolean {
  return differenceInMinutes(now, at) > USUAL_PAUSE_MINUTES
}

/** It has sent nothing for a day, and has missed more than one report. */
export function isSilent(
  { lastReadingAt, intervalMinutes }: Pick<Device, 'lastReadingAt' | 'intervalMinutes'>,
  now: Date,
): boolean {
  const patience = Math.max(minutesInDay, 2 * (intervalMinutes ?? 0))
  return lastReadingAt !== null && differenceInMinutes(now, lastReadingAt) >= patience
}
