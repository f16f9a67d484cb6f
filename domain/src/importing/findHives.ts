import { groupBy } from 'es-toolkit/array/groupBy'
import { uniq } from 'es-toolkit/array/uniq'
import { nameKey, staysIn, type Yards } from '../hives'
import type { Hive } from '../records'
import type { Address } from './entry'

export function addressKey({ apiary = '', hive = '' }: Address): string {
  return `${nameKey(apiary)}\n${nameKey(hive)}`
}

/**
 * The hives that an address can mean: those that stand there, or else those that did at the time.
 * With no apiary, that is any hive of its name.
 */
export function hiveFinder(yards: Yards): (address: Address, at: string) => Hive[] {
  const byName = groupBy(yards.hives, ({ name }) => addressKey({ hive: name }))
  // A file may call a hive by the name that it had then, or by today's.
  const underEachName = staysIn(yards).flatMap((stay) =>
    stay.hiveName === stay.hive.name ? stay : [stay, { ...stay, hiveName: stay.hive.name }],
  )
  const byAddress = groupBy(underEachName, ({ hiveName, place }) =>
    addressKey({ apiary: place.name, hive: hiveName }),
  )
  return (address, at) => {
    if (!address.apiary) return byName[addressKey(address)] ?? []
    const stays = byAddress[addressKey(address)] ?? []
    const present = stays.filter(({ until }) => until === null)
    const earlier = stays.filter(({ until }) => until !== null && at < until)
    return uniq((present.length > 0 ? present : earlier).map(({ hive }) => hive))
  }
}
