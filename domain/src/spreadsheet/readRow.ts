import { dayOf, shiftDay } from '../dates'
import type { Hive, HiveEvent, Inspection } from '../records'
import { withdrawalEnd, withdrawalEndToStore } from '../treatments'
import { REQUIRED, type Column, type SheetKind } from './columns'
import { Fault } from './problems'
import { readCell, type Spelling, type Value } from './readCell'

type AnyField = Hive & Inspection & HiveEvent
type Details = { [C in Column & keyof AnyField]?: NonNullable<AnyField[C]> }

/** What a row says, with weights in kg. `at` has a time and a zone only where the file gives them. */
export type SheetRow = { apiary?: string; hive: string } & Details

export interface MatchedColumn {
  column: Column
  place: number
  /** What its header has in brackets. */
  remark: string
}

function withTreatmentDays(row: SheetRow, durationDays?: number): SheetRow | Fault {
  const { at = '', withdrawalDays = null, withdrawalEndsOn = null } = row
  const firstDay = dayOf(at)
  const lastDayOn = row.lastDayOn ?? (durationDays ? shiftDay(firstDay, durationDays - 1) : null)
  const days = { at: firstDay, lastDayOn, withdrawalDays, withdrawalEndsOn }

  if (lastDayOn && lastDayOn < firstDay) return new Fault('lastDayOn', 'disagrees')
  if (
    withdrawalEndsOn &&
    (withdrawalEndsOn < firstDay || withdrawalEndsOn !== withdrawalEnd(days))
  ) {
    return new Fault('withdrawalEndsOn', 'disagrees')
  }
  return {
    ...row,
    lastDayOn: lastDayOn ?? undefined,
    withdrawalEndsOn: withdrawalEndToStore(days) ?? undefined,
  }
}

/** A bare 50 under "Dose (ml)" would lose its unit. */
function textOf(cells: string[], { column, place, remark }: MatchedColumn): string {
  const text = cells[place] ?? ''
  const lacksUnit = (column === 'dose' || column === 'quantity') && /^[\d.,]+$/.test(text)
  return lacksUnit && remark ? `${text} ${remark}` : text
}

export function readRow(
  kind: SheetKind,
  cells: string[],
  columns: MatchedColumn[],
  spelling: Spelling,
): SheetRow | Fault {
  const values: Partial<Record<Column, Value>> = {}
  for (const matched of columns) {
    const { column } = matched
    const value = readCell(column, textOf(cells, matched), spelling, values.feedType)
    if (value instanceof Fault) return value
    if (value !== undefined) values[column] = value
    else if (REQUIRED[kind].includes(column)) return new Fault(column, 'empty')
  }

  const { time, durationDays, ...row } = values as SheetRow & {
    time?: string
    durationDays?: number
  }
  if (time && row.at) row.at = `${dayOf(row.at)}T${time}`
  return kind === 'treatments' ? withTreatmentDays(row, durationDays) : row
}
