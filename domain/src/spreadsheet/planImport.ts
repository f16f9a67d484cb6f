import { groupBy } from 'es-toolkit/array/groupBy'
import { sortBy } from 'es-toolkit/array/sortBy'
import { uniqBy } from 'es-toolkit/array/uniqBy'
import { pick } from 'es-toolkit/object/pick'
import { idIn } from '../archive'
import { DETAILS, type SheetKind } from './columns'
import { addressKey } from './findHives'
import { newRows, type Held, type NewRow } from './newRows'
import { newYards, type ImportOptions, type New } from './newYards'
import { Fault, type Problem } from './problems'
import type { NumberedRow } from './readSheet'

export const EVENT_KIND_OF = {
  treatments: 'treatment',
  feedings: 'feeding',
  harvests: 'harvest',
} as const

export interface ImportPlan {
  records: { [T in 'apiary' | 'hive' | 'inspection' | 'event']: New<T>[] }
  /** The rows that will be added, oldest first. */
  rows: NumberedRow[]
  alreadyThere: number
  problems: Problem[]
}

/** A row with no apiary gets the chosen one, or the one that other rows give its hive. */
function withApiaries(rows: NumberedRow[], chosen?: string): NumberedRow[] {
  const addresses = uniqBy(
    rows.filter(({ apiary }) => apiary),
    addressKey,
  )
  const addressesOf = groupBy(addresses, ({ hive }) => addressKey({ hive }))
  return rows.map((row) => {
    if (row.apiary) return row
    const [only, another] = addressesOf[addressKey(row)] ?? []
    return { ...row, apiary: chosen ?? (another ? undefined : only?.apiary) }
  })
}

/** Works out all that an import would add. Nothing is written. */
export function planImport(
  kind: SheetKind,
  rows: NumberedRow[],
  held: Held,
  options: ImportOptions,
): ImportPlan {
  const { apiaries, hives, hiveFor } = newYards(held.apiaries, options)
  const records: ImportPlan['records'] = {
    apiary: apiaries,
    hive: hives,
    inspection: [],
    event: [],
  }

  function add(fresh: NewRow): 'added' | 'known' | 'unclear' {
    const { row, at, lineage, standing, movedAway } = fresh
    const [hive, another] = standing.length > 0 ? standing : movedAway
    const id = idIn(lineage, options.newId())
    if (kind === 'hives') {
      if (hive) return 'known'
      return hiveFor(fresh, id) === id ? 'added' : 'unclear'
    }
    if (another) return 'unclear'

    const hiveId = hive?.id ?? hiveFor(fresh, options.newId())
    const record = { ...pick(row, DETAILS[kind]), id, at, hiveId }
    if (kind === 'inspections') records.inspection.push(record)
    else records.event.push({ ...record, kind: EVENT_KIND_OF[kind] })
    return 'added'
  }

  const fresh = newRows(kind, withApiaries(rows, options.apiary), held, options.now)
  const { added = [], unclear = [] } = groupBy(fresh, add)
  const fault = new Fault('hive', 'severalHives')
  return {
    records,
    rows: sortBy(added, ['at']).map(({ row }) => row),
    problems: unclear.map(({ row }) => ({ fault, line: row.line, text: row.hive })),
    alreadyThere: rows.length - added.length - unclear.length,
  }
}
