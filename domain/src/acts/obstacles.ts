import { groupBy } from 'es-toolkit/array/groupBy'
import { endingOf, isRestock } from '../hives'
import type { HiveEvent, Queen, RecordRef } from '../records'
import type { Act, Setting } from './act'
import { buildOnEachOther } from './order'
import { formerSelfOf } from './undoQueens'

/** Whether a later change of the hive would make no sense without this one. */
function restsOn(change: HiveEvent, later: HiveEvent): boolean {
  if (isRestock(change)) return buildOnEachOther(change, later)
  return endingOf(change) !== null && isRestock(later)
}

function laterChangeOn(change: HiveEvent, ofHive: HiveEvent[] = []): HiveEvent | undefined {
  const later = ofHive.filter(({ at }) => at > change.at)
  const nextMove = later.find(({ toApiaryId }) => toApiaryId !== null)
  // That would be left as a move from an apiary to itself.
  const movesBack = nextMove?.toApiaryId === change.fromApiaryId
  return movesBack ? nextMove : later.find((one) => restsOn(change, one))
}

/** The entry at which a queen's end can be undone. */
function endOf(queen: Queen, { changes, queens }: Setting): RecordRef {
  const endedHer = ({ actId }: HiveEvent | Queen): boolean =>
    actId !== null && actId === queen.endActId
  const change = changes.find(endedHer)
  return change
    ? { type: 'event', id: change.id }
    : { type: 'queen', id: (queens.find(endedHer) ?? queen).id }
}

/** A later entry that has to be undone first. `left` is the setting without the act's records. */
export function obstacleTo(act: Act, left: Setting): RecordRef | null {
  const changesOf = groupBy(left.changes, ({ hiveId }) => hiveId)
  const [change] = act.made.event.flatMap((one) => laterChangeOn(one, changesOf[one.hiveId]) ?? [])
  if (change) return { type: 'event', id: change.id }

  const restocked = act.made.event.filter(isRestock).map(({ hiveId }) => hiveId)
  const newQueen = left.queens.find(
    (queen) => restocked.includes(queen.hiveId) && !queen.restockActId,
  )
  if (newQueen) return { type: 'queen', id: newQueen.id }

  const goneOn = act.made.queen.find(
    (queen) => queen.movedToHiveId ?? (queen.endedOn && formerSelfOf(queen, act)),
  )
  return goneOn ? endOf(goneOn, left) : null
}
