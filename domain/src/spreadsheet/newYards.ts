import { pick } from 'es-toolkit/object/pick'
import { dayOf } from '../dates'
import { nameKey } from '../hives'
import type { Apiary, NewFields, RecordType } from '../records'
import { DETAILS } from './columns'
import { addressKey } from './findHives'
import type { NewRow } from './newRows'

export type New<T extends RecordType> = NewFields<T> & { id: string }

export interface ImportOptions {
  /** The apiary of rows that name none. Without it, their hives are found by name alone. */
  apiary?: string
  /** Where a new hive goes when nothing says where it stands, unless there is only one apiary. */
  apiaryForStrays: string
  now: string
  newId(): string
}

/** The apiaries and hives that an import has to make. */
export interface NewYards {
  apiaries: New<'apiary'>[]
  hives: New<'hive'>[]
  /** The id of a row's hive, which is `id` unless an earlier row has made it. */
  hiveFor(row: NewRow, id: string): string
}

export function newYards(held: Apiary[], { apiaryForStrays, now, newId }: ImportOptions): NewYards {
  const apiaries: NewYards['apiaries'] = []
  const hives: NewYards['hives'] = []
  const apiaryIds = new Map(held.map(({ name, id }) => [nameKey(name), id]))
  const made = new Map<string, New<'hive'>>()
  const onlyApiary = held.length === 1 ? held[0] : undefined

  function apiaryNamed(name: string): string {
    const known = apiaryIds.get(nameKey(name))
    if (known) return known
    const id = newId()
    apiaries.push({ id, name, createdAt: now })
    apiaryIds.set(nameKey(name), id)
    return id
  }

  function hiveFor({ row, at }: NewRow, id: string): string {
    const apiary = row.apiary ?? onlyApiary?.name ?? apiaryForStrays
    const key = addressKey({ apiary, hive: row.hive })
    const day = dayOf(at)
    const known = made.get(key)
    if (known) {
      if (row.at && day < known.establishedOn) known.establishedOn = day
      return known.id
    }

    const hive: New<'hive'> = {
      id,
      apiaryId: apiaryNamed(apiary),
      name: row.hive,
      type: 'other',
      origin: 'nucleus',
      establishedOn: day,
      status: 'active',
      ...pick(row, DETAILS.hives),
    }
    hives.push(hive)
    made.set(key, hive)
    return id
  }

  return { apiaries, hives, hiveFor }
}
