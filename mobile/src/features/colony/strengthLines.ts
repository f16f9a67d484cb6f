import type { TimePoint } from '@/core/charts'
import type { Strength } from './queries'

export const STRENGTH_LINES = [
  { name: 'framesOfBees', stroke: undefined },
  { name: 'framesOfBrood', stroke: 'dashed' },
  { name: 'framesOfStores', stroke: 'dotted' },
] as const

type Name = (typeof STRENGTH_LINES)[number]['name']

/** A line passes over a visit that did not count, and breaks where the hive got new bees. */
export function pointsOf({ counted, restocks }: Strength, name: Name): TimePoint[] {
  const points = counted.flatMap(({ at, [name]: value }) => (value === null ? [] : { at, value }))
  return points.map((point, index) => {
    const last = points[index - 1] ?? point
    return { ...point, afterGap: restocks.some((at) => last.at < at && at <= point.at) }
  })
}
