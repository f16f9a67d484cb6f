import { millisecondsInDay } from 'date-fns/constants'
import { groupBy } from 'es-toolkit/array/groupBy'
import { meanBy } from 'es-toolkit/math/meanBy'
import type { LucideIcon } from 'lucide-react-native'
import type { Status } from '@/core/theme'

/** The chart library slows down, and Android's canvas breaks, with many more. */
const MOST_POINTS = 200

export const DASHES = { dashed: [7, 4], dotted: [2, 3] }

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
  /** Tells apart the lines of one chart, since colour is kept for status. */
  stroke?: keyof typeof DASHES
  status?: Status
}

export interface Threshold {
  label: string
  /** Oldest first. Each value holds until the next, and the last to the end of the chart. */
  steps: TimePoint[]
  status: Status
}

/** Something that went on for a while, such as a treatment. */
export interface Span {
  from: Date
  to: Date
  /** Its kind, for the legend. */
  label: string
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
  if (points.length <= MOST_POINTS) return stretches
  const stepMs = stepFor(stretches.flat())
  return stretches.map((stretch) => thinned(stretch, stepMs))
}

/** Means over half a day would zigzag between day and night, so a long step is whole days. */
function stepFor(points: Plotted[]): number {
  const stepMs = ((points.at(-1)?.time ?? 0) - (points[0]?.time ?? 0)) / MOST_POINTS
  const days = stepMs / millisecondsInDay
  return days > 0.25 ? Math.ceil(days) * millisecondsInDay : stepMs
}

/** Its two ends stay where they are, or a gap beside it would seem wider than it was. */
function thinned(stretch: Plotted[], stepMs: number): Plotted[] {
  if (stretch.length < 3) return stretch
  const between = groupBy(stretch.slice(1, -1), ({ time }) => Math.floor(time / stepMs))
  return [stretch.slice(0, 1), ...Object.values(between), stretch.slice(-1)].map((group) => ({
    time: meanBy(group, ({ time }) => time),
    value: meanBy(group, ({ value }) => value),
  }))
}
