import { sortBy } from 'es-toolkit/array/sortBy'
import { pick } from 'es-toolkit/object/pick'
import { idIn } from '../archive'
import { dayOf } from '../dates'
import { nameKey } from '../hives'
import type { NewFields, RecordType } from '../records'
import { DETAILS, type SheetKind } from './columns'
import { addressKey } from './findHives'
import { newRows, type Held, type NewRow } from './newRows'
import { Fault, type Problem } from './problems'
import type { NumberedRow } from './readSheet'

export const EVENT_KIND_OF = {
  treatments: 'treatment',
  feedings: 'feeding',
  harvests: 'harvest',
} as const

type New<T extends RecordType> = NewFields<T> & { id: string }

export interface ImportPlan {
  records: { [T in 'apiary' | 'hive' | 'inspection' | 'event']: New<T>[] }
  /** The rows that will be added, oldest first. */
  rows: NumberedRow[]
  alreadyThere: number
  problems: Problem[]
}

export interface ImportOptions {
  /** The apiary of rows that name none. Without it, their hives are found by name alone. */
  apiary?: string
  /** Where a new hive goes when nothing says where it stands, unless there is only one apiary. */
  apiaryForStrays: string
  now: string
  newId(): string
}

/** Finds a row's hive, adding it and its apiary to `records` if the journal lacks them. */
function hiveMaker(
  records: ImportPlan['records'],
  held: Held,
  { apiaryForStrays, now, newId }: ImportOptions,
): (row: NewRow, id?: string) => string {
  const apiaryIds = new Map(held.apiaries.map(({ name, id }) => [nameKey(name), id]))
  const made = new Map<string, New<'hive'>>()
  const onlyApiary = held.apiaries.length === 1 ? held.apiaries[0] : undefined

  function apiaryNamed(name: string): string {
    const id = apiaryIds.get(nameKey(name)) ?? newId()
    if (!apiaryIds.has(nameKey(name))) records.apiary.push({ id, name, createdAt: now })
    apiaryIds.set(nameKey(name), id)
    return id
  }

  return ({ row, at }, givenId) => {
    const apiary = row.apiary ?? onlyApiary?.name ?? apiaryForStrays
    const key = addressKey({ apiary, hive: row.hive })
    const day = dayOf(at)
    const hive = made.get(key) ?? {
      id: givenId ?? newId(),
      apiaryId: apiaryNamed(apiary),
      name: row.hive,
      type: 'other',
      origin: 'nucleus',
      establishedOn: day,
      status: 'active',
      ...pick(row, DETAILS.hives),
    }
    if (!made.has(key)) records.hive.push(hive)
    made.set(key, hive)
    if (row.at && day < hive.establishedOn) hive.establishedOn = day
    return hive.id
  }
}

/** Works out all that an import would add. Nothing is written. */
export function planImport(
  kind: SheetKind,
  rows: NumberedRow[],
  held: Held,
  options: ImportOptions,
): ImportPlan {
  const records: ImportPlan['records'] = { apiary: [], hive: [], inspection: [], event: [] }
  const makeHive = hiveMaker(records, held, options)
  const added: NumberedRow[] = []
  const problems: Problem[] = []

  const addressed = rows.map((row) => ({ ...row, apiary: row.apiary ?? options.apiary }))
  for (const fresh of newRows(kind, addressed, held, options.now)) {
    const { row, at, lineage, standing, movedAway } = fresh
    const [hive, another] = standing.length > 0 ? standing : movedAway
    const id = idIn(lineage, options.newId())

    if (kind === 'hives' && hive) continue
    const nameIsShared = kind === 'hives' ? makeHive(fresh, id) !== id : another !== undefined
    if (nameIsShared) {
      problems.push({ fault: new Fault('hive', 'severalHives'), line: row.line, text: row.hive })
      continue
    }

    added.push(row)
    if (kind === 'hives') continue
    const record = { ...pick(row, DETAILS[kind]), id, at, hiveId: hive?.id ?? makeHive(fresh) }
    if (kind === 'inspections') records.inspection.push(record)
    else records.event.push({ ...record, kind: EVENT_KIND_OF[kind] })
  }
  return {
    records,
    rows: sortBy(added, ['at']),
    problems,
    alreadyThere: rows.length - added.length - problems.length,
  }
}
