import { orderBy } from 'es-toolkit/array/orderBy'
import { sortBy } from 'es-toolkit/array/sortBy'
import type { BoxChange } from '../records'

export const BOX_KINDS = ['broodBoxes', 'supers'] as const

export type BoxKind = (typeof BOX_KINDS)[number]

/** Null until a record has given that count. */
export type Boxes = Record<BoxKind, number | null>

export const UNKNOWN_BOXES: Boxes = { broodBoxes: null, supers: null }

/** A hive's boxes as a record found them, and as it left them. */
export interface BoxStep {
  before: Boxes
  after: Boxes
}

/** An inspection or a box change, or the day that the hive got new bees. */
export interface BoxRecord extends Partial<Pick<BoxChange, BoxKind | 'supersAdded'>> {
  id: string
  at: string
  startsColony?: boolean
}

/** Supers put on a hive with no count are its first. Taking some off it says nothing of the rest. */
export function addSupers(supers: number | null, added: number): number | null {
  if (supers === null && added <= 0) return null
  return Math.max(0, (supers ?? 0) + added)
}

/** A count stands whatever came before it, since the keeper made it at the hive. */
export function boxesAfter(before: Boxes, record: Omit<BoxRecord, 'id' | 'at'>): Boxes {
  if (record.startsColony) return UNKNOWN_BOXES
  return {
    broodBoxes: record.broodBoxes ?? before.broodBoxes,
    supers: record.supers ?? addSupers(before.supers, record.supersAdded ?? 0),
  }
}

/** A count is of the hive as it was left, so it comes last among the records of one moment. */
function turnOf({ startsColony, broodBoxes = null, supers = null }: BoxRecord): number {
  if (startsColony) return 0
  return broodBoxes === null && supers === null ? 1 : 2
}

/** Each record's step by its id. It follows the records' dates, in whatever order they were made. */
export function carryBoxes(start: Boxes, records: BoxRecord[]): Map<string, BoxStep> {
  const steps = new Map<string, BoxStep>()
  let before = start
  for (const record of sortBy(records, ['at', turnOf, 'id'])) {
    const after = boxesAfter(before, record)
    steps.set(record.id, { before, after })
    before = after
  }
  return steps
}

/** The records that put supers on or took them off, newest first. Taking off is negative. */
export function superChanges<R extends BoxRecord>(
  start: Boxes,
  records: R[],
): (R & { added: number })[] {
  const steps = carryBoxes(start, records)
  return orderBy(records, ['at'], ['desc']).flatMap((record) => {
    const step = steps.get(record.id)
    const after = step?.after.supers ?? 0
    const added = record.supersAdded ?? after - (step?.before.supers ?? after)
    return added === 0 ? [] : [{ ...record, added }]
  })
}
