import { range } from 'es-toolkit/math/range'

const SECTIONS = 4
const STEPS_BELOW = 0.25

export interface ValueAxis {
  lowest: number
  highest: number
  /** Round values, from the lowest to the highest. */
  ticks: number[]
}

/** An axis of round numbers that holds every value, and is at least `leastSpan` long. */
export function valueAxis(values: number[], leastSpan: number): ValueAxis {
  const least = values.length > 0 ? Math.min(...values) : 0
  const most = Math.max(least + leastSpan, ...values)
  const step = roundStep((most - least) / SECTIONS)
  // A dot on the foot of the axis would be cut in half. That is no reason to go below zero.
  const first = Math.max(Math.floor(least / step - STEPS_BELOW), least < 0 ? -Infinity : 0)
  const last = Math.ceil(most / step)
  return {
    lowest: first * step,
    highest: last * step,
    ticks: range(first, last + 1).map((index) => index * step),
  }
}

function roundStep(atLeast: number): number {
  const power = 10 ** Math.floor(Math.log10(atLeast))
  return power * ([1, 2, 5].find((factor) => factor * power >= atLeast) ?? 10)
}
