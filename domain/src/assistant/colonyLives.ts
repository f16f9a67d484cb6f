import { wallTime } from '../dates'
import { livesOf, type Life } from '../hives'
import type { Colony } from './colonies'
import type { Facts } from './facts'

/** A hive's colonies, oldest first. Only the phone knows of changes before the summary's year. */
export function livesIn(hive: Colony, { keeper, onPhone }: Facts): Life[] {
  const known = onPhone.lives?.get(hive.id)
  if (known) return known
  const onKeepersClock = (at: string): string => wallTime(at, keeper.timeZone)
  const changes = hive.events.map((event) => ({ ...event, at: onKeepersClock(event.at) }))
  const visits = [...hive.inspections, ...hive.counts].map(({ at }) => onKeepersClock(at))
  return livesOf({ ...hive, changes, recordTimes: [...visits, ...changes.map(({ at }) => at)] })
}
