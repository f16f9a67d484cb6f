import { memoize } from 'es-toolkit/function/memoize'
import { idIn } from '../archive'
import { nameKey, nextFreeName } from '../hives'
import type { AnyFields, Hive } from '../records'
import { sheetPhrases } from '../spreadsheet'
import { lineageOfKey, type ApiaryMaker } from './apiaryMaker'
import { hiveFinder } from './findHives'
import { yardsIn } from './held'
import type { Incoming } from './identify'
import { addRecord, type Planning } from './plan'

/** What a hive is made with when no file has said. */
export const UNSAID = { type: 'other', origin: 'unknown', status: 'active', flag: 'none' } as const

export interface HiveMaker {
  /** The hives of the journal that an entry can mean. */
  findHeld(incoming: Incoming): Hive[]
  findMade(incoming: Incoming): Hive | undefined
  make(incoming: Incoming, fields?: AnyFields): Hive
  /** The new hive for a record. Unless a file says otherwise, it dates from its first record. */
  findOrMake(incoming: Incoming): Hive
}

export function hiveMaker(
  { held, plan, preferences, newId }: Planning,
  apiaries: ApiaryMaker,
): HiveMaker {
  const byAddress = hiveFinder(yardsIn(held))
  const byKey = memoize((key: string) => {
    const lineage = lineageOfKey('hive', key)
    return held.hive.filter(({ id }) => id.startsWith(lineage))
  })
  const made = new Map<string, Hive>()
  const undated = new Set<Hive>()
  const keyOf = ({ entry }: Incoming): string =>
    entry.hiveKey ?? `${apiaries.find(entry)?.id} ${nameKey(entry.hive ?? '')}`

  function findHeld({ entry, instant }: Incoming): Hive[] {
    const known = entry.hiveKey ? byKey(entry.hiveKey) : []
    if (known.length > 0 || !entry.hive) return known
    const apiary = entry.apiaryKey ? (apiaries.find(entry)?.name ?? entry.apiaryKey) : entry.apiary
    return byAddress({ apiary, hive: entry.hive }, instant)
  }

  function numberedName(): string {
    const taken = [...held.hive, ...plan.records.hive].map(({ name }) => name)
    return nextFreeName(`${sheetPhrases[preferences.locale]('column.hive')} 0`, taken)
  }

  function make(incoming: Incoming, fields?: AnyFields): Hive {
    const { entry, day } = incoming
    const hive = addRecord(plan, 'hive', {
      ...UNSAID,
      establishedOn: day,
      ...fields,
      id: entry.hiveKey
        ? idIn(lineageOfKey('hive', entry.hiveKey), newId())
        : (fields?.id ?? newId()),
      apiaryId: (apiaries.find(entry) ?? apiaries.make(entry)).id,
      name: entry.hive ?? numberedName(),
    })
    made.set(keyOf(incoming), hive)
    if (!fields?.establishedOn) undated.add(hive)
    return hive
  }

  function findOrMake(incoming: Incoming): Hive {
    const hive = made.get(keyOf(incoming)) ?? make(incoming)
    if (undated.has(hive) && incoming.day < hive.establishedOn) hive.establishedOn = incoming.day
    return hive
  }

  return { findHeld, findMade: (incoming) => made.get(keyOf(incoming)), make, findOrMake }
}
