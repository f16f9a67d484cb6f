import { differenceInHours } from 'date-fns/differenceInHours'
import { dayOf, shiftDay, startOf, yearOf } from '../dates'
import { markColorOf } from '../queens'
import type { EndReason, Inspection, LeftWith, Queen } from '../records'

/** An egg hatches in three days. From the fourth, none can be that of a queen who has gone. */
export const DAYS_UNTIL_EGGS_ARE_NEW = 4

export type Sighting = Pick<Inspection, 'id' | 'at'> & { of: 'queen' | 'eggs' }

export function showsNewEggs(
  seen: Pick<Inspection, 'at' | 'eggsSeen'>,
  queenLeftAt: string,
): boolean {
  const hours = differenceInHours(seen.at, queenLeftAt)
  return seen.eggsSeen === true && hours >= DAYS_UNTIL_EGGS_ARE_NEW * 24
}

/** A queen's end has only a day. She had gone by the time it was entered, or else by midnight. */
export function goneBy(endedOn: string, enteredAt: string): string {
  return dayOf(enteredAt) === endedOn ? enteredAt : startOf(shiftDay(endedOn, 1)).toISOString()
}

/**
 * What says that a queenless hive has a queen after all. `check` is its last inspection that saw a
 * queen or looked for eggs, and `queenLeftAt` is null if no record says since when it has had none.
 */
export function sightingIn(
  check: Pick<Inspection, 'id' | 'at' | 'queenSeen' | 'eggsSeen'>,
  queenLeftAt: string | null,
): Sighting | null {
  const { id, at } = check
  if (check.queenSeen === 'yes' && at > (queenLeftAt ?? '')) return { id, at, of: 'queen' }
  const hasEggs = queenLeftAt ? showsNewEggs(check, queenLeftAt) : check.eggsSeen
  return hasEggs ? { id, at, of: 'eggs' } : null
}

/** The likeliest profile of a queen who has turned up, from how the last one went. */
export function profileOfSighted(
  { at }: Sighting,
  { leftWith, endReason }: { leftWith?: LeftWith; endReason?: EndReason | null },
): Pick<Queen, 'year' | 'origin' | 'markColor' | 'startedOn'> {
  const startedOn = dayOf(at)
  const year = yearOf(startedOn)
  const ifTheirOwn = endReason === 'superseded' ? 'supersedure' : 'ownRearing'
  const origin = leftWith === 'cagedQueen' ? 'purchased' : ifTheirOwn
  // Nobody has yet marked a queen who emerged in the hive.
  const markColor = origin === 'purchased' ? markColorOf(year) : 'none'
  return { year, origin, markColor, startedOn }
}
