import { groupBy } from 'es-toolkit/array/groupBy'
import { sortBy } from 'es-toolkit/array/sortBy'
import { isLiving, nameKey } from '../hives'
import { LIMITS, type Apiary, type Hive } from '../records'
import type { WholeJournal } from './wholeJournal'

/** From an archived record's id to the id that it has in the journal. */
export type Ids = Map<string, string>

function pair<T extends Apiary | Hive>(
  archived: T[],
  present: T[],
  held: Ids,
  keyOf: (one: T) => string,
): [string, string][] {
  const claimed = new Set(held.values())
  const free = groupBy(
    present.filter(({ id }) => !claimed.has(id)),
    keyOf,
  )
  return archived.flatMap((one) => {
    const namesake = !held.has(one.id) && free[keyOf(one)]?.shift()
    return namesake ? [[one.id, namesake.id]] : []
  })
}

/** The archived apiaries and hives that the journal lacks, though it has one of that name there. */
export function findNamesakes(archived: WholeJournal, present: WholeJournal, held: Ids): Ids {
  const apiaries = pair(archived.apiary, present.apiary, held, ({ name }) => `/${nameKey(name)}`)
  const apiaryIds = new Map(apiaries)
  const livingFirst = (hives: Hive[]): Hive[] => sortBy(hives, [({ status }) => !isLiving(status)])
  const addressOf = ({ apiaryId, name }: Hive): string =>
    `${held.get(apiaryId) ?? apiaryIds.get(apiaryId) ?? apiaryId}/${nameKey(name)}`
  const hives = pair(livingFirst(archived.hive), livingFirst(present.hive), held, addressOf)
  return new Map([...apiaries, ...hives])
}

/** Such as "North Field (2)". */
export function secondName(name: string, taken: Set<string>): string {
  const start = name.slice(0, LIMITS.name - ' (999)'.length).replace(/\p{Surrogate}$/u, '')
  let number = 2
  while (taken.has(nameKey(`${start} (${number})`))) number += 1
  return `${start} (${number})`
}
