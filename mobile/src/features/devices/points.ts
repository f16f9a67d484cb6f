import { gapsBefore, type Reading } from '@broodbook/domain/devices'
import type { TimePoint } from '@/core/charts'

export type Measure = 'weightKg' | 'tempC' | 'humidityPct'

/** A reading without the measure is a gap in its chart, never a zero. */
export function pointsOf(readings: Reading[], measure: Measure): TimePoint[] {
  const measured = readings.flatMap(({ at, minutes, [measure]: value }) =>
    value === null ? [] : { at, minutes, value },
  )
  const gaps = gapsBefore(measured)
  return measured.map(({ at, value }, index) => ({ at, value, afterGap: gaps[index] }))
}

export function converted(points: TimePoint[], convert: (value: number) => number): TimePoint[] {
  return points.map((point) => ({ ...point, value: convert(point.value) }))
}
