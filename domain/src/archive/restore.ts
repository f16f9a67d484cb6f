import { groupBy } from 'es-toolkit/array/groupBy'
import { mapValues } from 'es-toolkit/object/mapValues'
import { nameKey } from '../hives'
import {
  kindOfField,
  RECORD_TYPES,
  type AnyFields,
  type Apiary,
  type Citation,
  type Hive,
} from '../records'
import { idIn, lineageOf } from './lineage'
import { findNamesakes, secondName } from './namesakes'
import { journalOf, type AnyRecord, type WholeJournal } from './wholeJournal'

/** Maps each archived record that the journal still holds to the id that it has there. */
function findHeld(archived: AnyRecord[], present: AnyRecord[]): Map<string, string> {
  const unclaimed = new Set(present.map(({ id }) => id))
  const held = new Map<string, string>()
  for (const { id } of archived) if (unclaimed.delete(id)) held.set(id, id)
  if (unclaimed.size === 0) return held

  const copies = groupBy([...unclaimed], lineageOf)
  for (const { id } of archived) {
    const copy = !held.has(id) && copies[lineageOf(id)]?.pop()
    if (copy) held.set(id, copy)
  }
  return held
}

function relinked(record: AnyRecord, ids: Map<string, string>): AnyRecord {
  const follow = (id: string): string => ids.get(id) ?? id
  return mapValues(record as AnyFields, (value, name) => {
    const kind = name === 'id' ? 'link' : kindOfField(name)
    if (kind === 'citation') {
      return (value as Citation[]).map((cited) => ({ ...cited, recordId: follow(cited.recordId) }))
    }
    if (kind === 'link' && Array.isArray(value)) return value.map(follow)
    return kind === 'link' && typeof value === 'string' ? follow(value) : value
  }) as AnyRecord
}

/** Whether an apiary or hive with the name of one in the journal is that one, or another. */
export const NAMESAKE_WAYS = ['same', 'apart'] as const

export type NamesakeWay = (typeof NAMESAKE_WAYS)[number]

export interface Restore {
  /** The archived records that the journal lacks, under new ids that their links follow. */
  records: WholeJournal
  /** What the keeper is asked about. An apiary stands for its hives. */
  namesakes: (Apiary | Hive)[]
}

export function planRestore(
  archived: WholeJournal,
  present: WholeJournal,
  newId: () => string,
  way: NamesakeWay = 'same',
): Restore {
  const ids = new Map(RECORD_TYPES.flatMap((type) => [...findHeld(archived[type], present[type])]))
  const paired = findNamesakes(archived, present, ids)
  const namesakes = [
    ...archived.apiary.filter(({ id }) => paired.has(id)),
    ...archived.hive.filter(({ id, apiaryId }) => paired.has(id) && !paired.has(apiaryId)),
  ]
  if (way === 'same') paired.forEach((presentId, id) => ids.set(id, presentId))

  const taken = new Set([...present.apiary, ...present.hive].map(({ name }) => nameKey(name)))
  const renamed = new Map(
    namesakes.map((one) => [one.id, { ...one, name: secondName(one.name, taken) }]),
  )
  const missing = journalOf((type) => archived[type].filter(({ id }) => !ids.has(id)))
  for (const type of RECORD_TYPES) {
    for (const { id } of missing[type]) ids.set(id, idIn(lineageOf(id), newId()))
  }
  const records = journalOf((type) =>
    missing[type].map((record) => relinked(renamed.get(record.id) ?? record, ids)),
  )
  return { records, namesakes }
}
