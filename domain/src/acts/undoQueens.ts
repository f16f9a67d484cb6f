import { sortBy } from 'es-toolkit/array/sortBy'
import { union } from 'es-toolkit/array/union'
import { pick } from 'es-toolkit/object/pick'
import { dayOf } from '../dates'
import { endingOf, ENDINGS, isLiving, lastEnding } from '../hives'
import { profileOf } from '../queens'
import type { Queen } from '../records'
import type { Act, RecordEdit, Setting } from './act'

type End = Pick<Queen, 'endedOn' | 'endReason' | 'endActId'>

/** Her profile in the hive that the act took her from. */
export function formerSelfOf(queen: Queen, act: Act): Queen | undefined {
  return act.changed.queen.find(({ movedToHiveId }) => movedToHiveId === queen.hiveId)
}

function endByNextQueen(queen: Queen, { queens }: Setting): End | undefined {
  const leftOn = queen.endedOn ?? ''
  const next = sortBy(queens, ['startedOn']).find(
    ({ hiveId, startedOn, endedOn }) =>
      hiveId === queen.hiveId && startedOn >= leftOn && endedOn !== leftOn,
  )
  const isSameColony = next?.restockActId === queen.restockActId
  return isSameColony
    ? { endedOn: next.startedOn, endReason: 'replaced', endActId: next.actId }
    : undefined
}

function endWithColony(queen: Queen, { changes, hives }: Setting): End | undefined {
  const ofHive = changes.filter(({ hiveId, actId }) => hiveId === queen.hiveId && actId)
  const restock = ofHive.find(({ actId }) => actId === queen.restockActId)
  if (!restock && hives.some(({ id, status }) => id === queen.hiveId && isLiving(status))) return
  const last = lastEnding(ofHive.filter(({ at }) => !restock || at < restock.at))
  const ending = last && endingOf(last)
  if (!ending || dayOf(last.at) < queen.startedOn) return
  return { endedOn: dayOf(last.at), endReason: ENDINGS[ending].endReason, endActId: last.actId }
}

/** A queen whose end is undone reigns until whatever has ended her hive's queen since. */
export function laterEndOf(queen: Queen, act: Act, left: Setting): End | undefined {
  const successor = act.made.queen.find(({ hiveId }) => hiveId === queen.hiveId)
  if (successor?.endedOn) return pick(successor, ['endedOn', 'endReason', 'endActId'])
  return endByNextQueen(queen, left) ?? endWithColony(queen, left)
}

/** What she has gained in the hive that the act took her to, such as a mark or a photo. */
export function profileOnReturn(queen: Queen, act: Act): Partial<Queen> | undefined {
  const there = act.made.queen.find(({ hiveId }) => hiveId === queen.movedToHiveId)
  return there && { ...profileOf(there), photoKeys: union(queen.photoKeys, there.photoKeys) }
}

/** What was seen of a queen whom the act brought was seen of the one who comes back. */
export function handObservationsBack(act: Act, { children }: Setting): RecordEdit[] {
  return act.made.queen.flatMap((queen) => {
    const heir =
      formerSelfOf(queen, act) ?? act.changed.queen.find(({ hiveId }) => hiveId === queen.hiveId)
    if (!heir) return []
    return children.queenObservation
      .filter(({ queenId }) => queenId === queen.id)
      .map((record) => ({ type: 'queenObservation', record, fields: { queenId: heir.id } }))
  })
}
