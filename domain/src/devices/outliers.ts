import {
  hoursBetween,
  isEmptyScale,
  isSudden,
  kgBetween,
  NOTICEABLE_KG,
  type Weighing,
} from './weighings'

const BLIP_LENGTHS = [1, 2, 3, 4]
const LONGEST_BLIP_HOURS = 2
/** Readings further apart say nothing about each other. */
const NEAR_HOURS = 72

function isNear(one: Weighing, other: Weighing): boolean {
  return Math.abs(hoursBetween(one, other)) <= NEAR_HOURS
}

/** The mean beside an empty reading is partly of an empty scale too. */
function hasHiveOn(weighing: Weighing, index: number, series: Weighing[]): boolean {
  return !series
    .slice(Math.max(0, index - 1), index + 2)
    .some((other) => isEmptyScale(other.weightKg) && isNear(weighing, other))
}

/** The scale jumps away for a reading or a few, and is then back where it was. */
function isBlip(before: Weighing, run: Weighing[], after?: Weighing): boolean {
  const [first, last] = [run[0], run.at(-1)]
  if (!first || !last || !after) return false
  const awayKg = Math.min(...run.map((one) => Math.abs(kgBetween(before, one))))
  return (
    Math.abs(kgBetween(before, after)) < awayKg / 3 &&
    (isSudden(before, first) || isSudden(last, after)) &&
    hoursBetween(first, last) <= LONGEST_BLIP_HOURS &&
    isNear(before, after)
  )
}

/** How many readings from this one on are a blip. */
function blipLength(series: Weighing[], start: number, before?: Weighing): number {
  const first = series[start]
  if (!before || !first || Math.abs(kgBetween(before, first)) < NOTICEABLE_KG) return 0
  const length = BLIP_LENGTHS.find((count) =>
    isBlip(before, series.slice(start, start + count), series[start + count]),
  )
  return length ?? 0
}

/** One scale's readings, oldest first, less those that cannot be the hive's weight. */
export function withoutOutliers<T extends Weighing>(series: T[]): T[] {
  const kept: T[] = []
  let resumeAt = 0
  series.filter(hasHiveOn).forEach((weighing, index, onHive) => {
    if (index < resumeAt) return
    resumeAt = index + blipLength(onHive, index, kept.at(-1))
    if (resumeAt === index) kept.push(weighing)
  })
  return kept
}
