import { maxBy } from 'es-toolkit/array/maxBy'
import type { Readings } from '../spreadsheet'

/** What a file's texts say about its convention, such as day first or month first. */
export interface Evidence {
  /** A text that the conventions read differently. */
  example: string
  unclear: number
  /** The convention that reads more of the texts than any other. */
  leader?: string
  /** How many more. */
  lead: number
  /** Some texts can be read only by another convention. */
  isMixed: boolean
}

export function isUnclear<Value>(readings: Readings<Value>): boolean {
  return new Set(Object.values(readings)).size > 1
}

/** Undefined if no text is unclear. 14/05/2026 is a sign that 01/02/2026 is in February. */
export function weigh<Value>(
  texts: string[],
  readingsOf: (text: string) => Readings<Value>,
): Evidence | undefined {
  const unclear = texts.filter((text) => isUnclear(readingsOf(text)))
  const example = maxBy(unclear, (text) => Object.keys(readingsOf(text)).length)
  if (!example) return

  const readable = texts
    .map((text) => Object.keys(readingsOf(text)))
    .filter(({ length }) => length > 0)
  const [first, second] = Object.keys(readingsOf(example))
    .map((name) => ({ name, reads: readable.filter((names) => names.includes(name)).length }))
    .sort((a, b) => b.reads - a.reads)
  const lead = (first?.reads ?? 0) - (second?.reads ?? 0)
  const isMixed = first?.reads !== readable.length
  return {
    example,
    unclear: unclear.length,
    leader: lead > 0 ? first?.name : undefined,
    lead,
    isMixed,
  }
}

/** A text that can mean only one thing is read so, whatever the file's convention. */
export function readBy<Value>(readings: Readings<Value>, convention = ''): Value | undefined {
  return readings[convention] ?? (isUnclear(readings) ? undefined : Object.values(readings)[0])
}
