import { millisecondsInHour } from 'date-fns/constants'
import { partition } from 'es-toolkit/array/partition'
import { sumBy } from 'es-toolkit/math/sumBy'

export interface Weighing {
  at: string
  weightKg: number
}

export interface WeightChange {
  kg: number
  /** From the first weighing to the last. */
  days: number
  /** Whether a sudden step was left out. */
  hasSteps: boolean
}

function hoursBetween(earlier: Weighing, later: Weighing): number {
  return (Date.parse(later.at) - Date.parse(earlier.at)) / millisecondsInHour
}

/** More than bees carry in that time. Past 4 kg, a flow cannot be told from a super put on. */
function isStep({ kg, hours }: { kg: number; hours: number }): boolean {
  return Math.abs(kg) > Math.min(1 + hours / 2, 4)
}

/** What the colony itself gained or lost on one scale. Null with less than a day to go by. */
export function weightChange(weighings: Weighing[]): WeightChange | null {
  const moves = weighings.map((weighing, index) => {
    const before = weighings[index - 1] ?? weighing
    return { kg: weighing.weightKg - before.weightKg, hours: hoursBetween(before, weighing) }
  })
  const days = sumBy(moves, ({ hours }) => hours) / 24
  if (days < 1) return null

  const [steps, gradual] = partition(moves, isStep)
  return { kg: sumBy(gradual, ({ kg }) => kg), days: Math.round(days), hasSteps: steps.length > 0 }
}

/** The newer of a hive's last weighed inspection and its calibrated scale's last reading. */
export function latestWeight(
  inspected: Weighing | null,
  onScale: Weighing | null,
): Weighing | null {
  if (!inspected || !onScale) return inspected ?? onScale
  return onScale.at > inspected.at ? onScale : inspected
}
