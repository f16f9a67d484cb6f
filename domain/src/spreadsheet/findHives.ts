import { groupBy } from 'es-toolkit/array/groupBy'
import { nameKey, staysIn, type Yards } from '../hives'
import type { Hive } from '../records'

export interface Address {
  apiary?: string
  hive: string
}

/** The hives that a row can mean. With no apiary, that is any hive of its name. */
export interface Namesakes {
  standing: Hive[]
  /** Those that stood there at the row's time, and have been moved since. */
  movedAway: Hive[]
}

export function addressKey({ apiary = '', hive }: Address): string {
  return `${nameKey(apiary)}\n${nameKey(hive)}`
}

export function hiveFinder(yards: Yards): (address: Address, at: string) => Namesakes {
  const byName = groupBy(yards.hives, ({ name }) => addressKey({ hive: name }))
  // A file may call a hive by the name that it had then, or by today's.
  const underEachName = staysIn(yards).flatMap((stay) =>
    stay.hiveName === stay.hive.name ? stay : [stay, { ...stay, hiveName: stay.hive.name }],
  )
  const byAddress = groupBy(underEachName, ({ hiveName, place }) =>
    addressKey({ apiary: place.name, hive: hiveName }),
  )
  return (address, at) => {
    if (!address.apiary) return { standing: byName[addressKey(address)] ?? [], movedAway: [] }
    const stays = byAddress[addressKey(address)] ?? []
    const earlier = stays.filter(({ until }) => until !== null && at < until)
    return {
      standing: stays.filter(({ until }) => until === null).map(({ hive }) => hive),
      movedAway: [...new Set(earlier.map(({ hive }) => hive))],
    }
  }
}
