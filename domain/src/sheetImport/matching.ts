import { difference } from 'es-toolkit/array/difference'
import { sortBy } from 'es-toolkit/array/sortBy'
import { range } from 'es-toolkit/math/range'
import {
  columnsOf,
  isDated,
  isMeasureOf,
  isNumber,
  isWeight,
  looksLikeDate,
  MAX_COLUMNS,
  namesOf,
  splitHeader,
  vagueNamesOf,
  type Column,
  type SheetKind,
  type Table,
} from '../spreadsheet'
import type { Matching } from './reading'
import { scaleNamedIn } from './scales'

const SAMPLES = 3

export interface FileColumn {
  place: number
  name: string
  remark: string
  /** Its first different texts. An empty column has none. */
  samples: string[]
}

export interface Suggestion {
  matching: Matching
  /** The columns whose header may mean something else. */
  vague: Column[]
  /** How many were matched by their header. A vague one counts half. */
  named: number
}

function samplesAt(place: number, { rows }: Table): string[] {
  const samples = new Set<string>()
  for (const { cells } of rows) {
    const text = cells[place]
    if (text && samples.add(text).size === SAMPLES) break
  }
  return [...samples]
}

export function fileColumnsOf(table: Table): FileColumn[] {
  return range(Math.min(table.headers.length, MAX_COLUMNS)).map((place) => ({
    ...splitHeader(table.headers[place] ?? ''),
    place,
    samples: samplesAt(place, table),
  }))
}

/** "Stores (kg)" is not frames, and "Temperament (1–10)" does not say which end is calm. */
function measuresTheSame(column: Column, remark: string): boolean {
  if (!isNumber(column) || isWeight(column)) return true
  return isMeasureOf(column, remark) || scaleNamedIn(column, remark) !== undefined
}

export function suggestMatching(kind: SheetKind, fileColumns: FileColumn[]): Suggestion {
  const free = new Set(fileColumns)
  const matching: Matching = {}

  function take(column: Column, [best]: FileColumn[]): boolean {
    if (!best || column in matching) return false
    matching[column] = best.place
    return free.delete(best)
  }

  function takeByName(column: Column, names: string[]): boolean {
    const fitting = [...free].filter(
      ({ name, remark }) => names.includes(name) && measuresTheSame(column, remark),
    )
    // "Remarks" is as much a note as "Notes" is, but "Hive id" gives way to "Hive name".
    const rank = ({ name }: FileColumn): number => (column === 'note' ? 0 : names.indexOf(name))
    return take(column, sortBy(fitting, [({ samples }) => samples.length === 0, rank]))
  }

  const plainNames = (column: Column): string[] => difference(namesOf(column), vagueNamesOf(column))
  const plain = columnsOf(kind).filter((column) => takeByName(column, plainNames(column)))
  const vague = columnsOf(kind).filter((column) => takeByName(column, vagueNamesOf(column)))
  const named = plain.length + vague.length / 2

  const ofDates = [...free].filter(({ samples }) => samples[0] && samples.every(looksLikeDate))
  if (isDated(kind) && take('at', ofDates)) vague.push('at')
  return { matching, vague, named }
}
