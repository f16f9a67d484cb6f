import { range } from 'es-toolkit'

/** It shares a case with the humidity sensor, and may hang outside. */
export const AIR_SENSOR = 't'

/** A base calls its probe `t_i`, or numbers them if it has several. */
export const THERMOMETERS = ['t_i', ...range(10).map((probe) => `t_${probe}`), AIR_SENSOR]

interface Known {
  /** Where the keeper has told BEEP that each sensor is. Most say nothing. */
  places: Record<string, { inside: boolean | null }>
  withData: string[]
  lastUsed: string | null
}

/** One thermometer stands for the hive, so that its dropout is a gap and not a fall of 20 degrees. */
export function chooseThermometer({ places, withData, lastUsed }: Known): string | null {
  const inside = THERMOMETERS.filter((name) => places[name]?.inside)
  const notOutside = THERMOMETERS.filter((name) => places[name]?.inside !== false)
  const candidates = inside.length > 0 ? inside : notOutside

  const kept = candidates.find((name) => name === lastUsed)
  if (kept && kept !== AIR_SENSOR) return kept
  return candidates.find((name) => withData.includes(name)) ?? kept ?? null
}
