import { dayOf } from '../dates'
import { joinsTwoHives } from '../hives/changes'
import type { HiveEvent, Inspection, Queen } from '../records'

/** The later of two checks, and when the earlier was. */
export type NoEggs = Pick<Inspection, 'id' | 'at'> & { firstAt: string }

interface ColonyRecords {
  /** Newest first. One that did not look for eggs is no check. */
  inspections: Pick<Inspection, 'id' | 'at' | 'eggsSeen'>[]
  queens: Pick<Queen, 'origin' | 'startedOn' | 'actId'>[]
  events: Pick<HiveEvent, 'change' | 'actId'>[]
}

/** She was bought, or came with a split or a merge. */
function gotQueenSince(day: string, { queens, events }: ColonyRecords): boolean {
  const joinings = events.filter(joinsTwoHives).map(({ actId }) => actId)
  return queens
    .filter(({ startedOn }) => startedOn >= day)
    .some(({ origin, actId }) => origin === 'purchased' || (actId && joinings.includes(actId)))
}

/** A check made before a queen came from elsewhere says nothing about her. */
export function noEggsTwice(colony: ColonyRecords, timeZone?: string): NoEggs | null {
  const [last, before] = colony.inspections.filter(({ eggsSeen }) => eggsSeen !== null)
  if (!last || !before || last.eggsSeen || before.eggsSeen) return null
  if (gotQueenSince(dayOf(before.at, timeZone), colony)) return null
  return { id: last.id, at: last.at, firstAt: before.at }
}
