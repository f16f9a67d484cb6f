import type { WeightUnit } from '../units'
import { columnsOf, isWeight, type SheetKind } from './columns'
import { likeliestKind, matchColumns, splitHeader, type Matching } from './headers'
import type { Table } from './readTable'
import { unitNamed, type SheetUnit } from './units'

/** All that the keeper can change about how a file is read. */
export interface Choices {
  kind: SheetKind
  matching: Matching
  /** Null while a header names a unit that we do not know. */
  unit: SheetUnit | null
  /** The answers to the file's doubts: each is a key of the doubt's `readings`. */
  dates?: string
  numbers?: string
}

export function weightHeader(
  headers: string[],
  { kind, matching }: Pick<Choices, 'kind' | 'matching'>,
): string | undefined {
  const column = columnsOf(kind).find(isWeight)
  return column && headers[matching[column] ?? -1]
}

/** A weight is in the unit that its header names, and in the keeper's own where it names none. */
export function suggestChoices(
  headers: string[],
  usualUnit: WeightUnit,
  kind = likeliestKind(headers),
  matching = matchColumns(kind, headers),
): Choices {
  const { name, remark } = splitHeader(weightHeader(headers, { kind, matching }) ?? '')
  return { kind, matching, unit: unitNamed(remark || name) ?? (remark ? null : usualUnit) }
}

/** The places of the columns that hold something and are not read. */
export function unreadColumns({ headers, rows }: Table, { matching }: Choices): number[] {
  const read = new Set(Object.values(matching))
  return [...headers.keys()].filter(
    (place) => !read.has(place) && rows.some(({ cells }) => cells[place]),
  )
}
