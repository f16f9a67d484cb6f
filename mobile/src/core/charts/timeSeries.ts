import { chunk } from 'es-toolkit/array/chunk'
import { meanBy } from 'es-toolkit/math/meanBy'
import type { LucideIcon } from 'lucide-react-native'
import type { Status } from '@/core/theme'

/** The chart library slows down, and Android's canvas breaks, with many more. */
const MOST_POINTS = 200

export interface TimePoint {
  /** An ISO instant. */
  at: string
  /** In the unit that the keeper reads. */
  value: number
  /** It is not joined to the point before. */
  afterGap?: boolean
}

export interface TimeSeries {
  label: string
  /** Oldest first. */
  points: TimePoint[]
  /** A plain line suits a sensor. Dots suit what is recorded now and then. */
  look: 'line' | 'dots' | 'joinedDots'
  status?: Status
}

export interface Threshold {
  label: string
  value: number
  status: Status
}

/** Something that happened, such as a feed. */
export interface Mark {
  at: string
  icon: LucideIcon
  /** Its kind, for the legend. */
  label: string
}

export interface Plotted {
  time: number
  value: number
}

/** The unbroken stretches, averaged down to as many points as a phone can draw. */
export function stretchesOf(points: TimePoint[]): Plotted[][] {
  const stretches: Plotted[][] = []
  for (const { at, value, afterGap } of points) {
    if (afterGap || stretches.length === 0) stretches.push([])
    stretches.at(-1)?.push({ time: Date.parse(at), value })
  }
  return stretches.map((stretch) => thinned(stretch, Math.ceil(points.length / MOST_POINTS)))
}

/** Its two ends stay where they are, or a gap beside it would seem wider than it was. */
function thinned(stretch: Plotted[], groupSize: number): Plotted[] {
  if (stretch.length < 3) return stretch
  const groups = [stretch.slice(0, 1), ...chunk(stretch.slice(1, -1), groupSize), stretch.slice(-1)]
  return groups.map((group) => ({
    time: meanBy(group, ({ time }) => time),
    value: meanBy(group, ({ value }) => value),
  }))
}
