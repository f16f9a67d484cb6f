import { groupBy } from 'es-toolkit/array/groupBy'
import { sortBy } from 'es-toolkit/array/sortBy'
import { journalOf } from '../archive'
import { dayOf, latestOf } from '../dates'
import {
  endingOf,
  ENDINGS,
  isLiving,
  isRestock,
  lifeOn,
  startsOrEndsLife,
  type Life,
} from '../hives'
import type { Hive, HiveEvent, Queen } from '../records'
import { livesIn } from './held'
import type { Planning } from './plan'

/** A hive with all that the journal and the import say of it, oldest first. */
interface History {
  lives: Life[]
  changes: HiveEvent[]
  queens: Queen[]
}

/** A queen reigns until the next one comes or her colony is gone, whichever is first. */
function endOf(queen: Queen, { lives, changes, queens }: History): Partial<Queen> | undefined {
  const next = queens[queens.indexOf(queen) + 1]
  const end = lifeOn(lives, queen.startedOn)?.end
  if (next && (!end || next.startedOn <= end.on)) {
    return { endedOn: next.startedOn, endReason: queen.endReason ?? 'replaced' }
  }
  // A file can say how she ended without saying when.
  if (!end) return queen.endReason ? { endedOn: queen.startedOn } : undefined
  const ending = changes.find((change) => endingOf(change) && dayOf(change.at) === end.on)
  const endReason = queen.endReason ?? ENDINGS[end.as].endReason
  return { endedOn: end.on, endReason, endActId: ending?.actId ?? null }
}

function settleQueens({ plan }: Planning, history: History): void {
  const ownActs = history.changes.flatMap((one) =>
    one.importId === plan.importId ? one.actId : [],
  )
  for (const queen of history.queens) {
    const isNew = queen.importId === plan.importId
    const end = queen.endedOn === null ? endOf(queen, history) : undefined
    const restock = history.changes.find((one) => isRestock(one) && dayOf(one.at) > queen.startedOn)
    const restockActId = queen.restockActId ?? restock?.actId ?? null
    // The journal's own queens change only through an act, so that undoing it brings them back.
    const fields = {
      ...((isNew || ownActs.includes(end?.endActId ?? '')) && end),
      ...((isNew || ownActs.includes(restockActId)) && { restockActId }),
    }
    if (isNew) Object.assign(queen, fields)
    else if (Object.keys(fields).length > 0)
      plan.edits.push({ type: 'queen', record: queen, fields })
  }
}

/** The hive with the status that its last change gives it, if that change is the import's. */
function settleStatus({ plan }: Planning, hive: Hive, last?: HiveEvent, lastSeenOn = ''): Hive {
  if (last?.importId !== plan.importId) return hive
  const status = endingOf(last) ?? 'active'
  // Bees that were seen there afterwards are another colony.
  const gotNewBees = status !== 'active' && lastSeenOn > dayOf(last.at)
  if (gotNewBees) return hive
  if (hive.importId === plan.importId) {
    if (status !== 'active') last.formerStatus = 'active'
    return status === 'active' ? hive : Object.assign(hive, { status })
  }
  if (isLiving(hive.status) === isLiving(status)) return hive
  last.formerStatus = hive.status
  plan.edits.push({ type: 'hive', record: hive, fields: { status } })
  return { ...hive, status }
}

/** Makes statuses and queens agree with the deaths, sales, new bees and queens of an import. */
export function followLives(planning: Planning): void {
  const { held, plan, newId } = planning
  const newChanges = plan.records.event.filter(startsOrEndsLife)
  const hiveIds = new Set([...newChanges, ...plan.records.queen].map(({ hiveId }) => hiveId))
  if (hiveIds.size === 0) return
  // Each is an act of its own, as if the keeper had entered it.
  for (const change of newChanges) change.actId = newId()

  const all = journalOf((type) => [...held[type], ...plan.records[type]])
  const byHive = ({ hiveId }: { hiveId: string }): string => hiveId
  const changesOf = groupBy(sortBy(all.event.filter(startsOrEndsLife), ['at']), byHive)
  const queensOf = groupBy(
    sortBy(all.queen, ['startedOn', ({ endedOn }) => endedOn === null]),
    byHive,
  )
  const visitsOf = groupBy(sortBy(all.inspection, ['at']), byHive)
  const livesOf = livesIn(all)

  for (const hive of all.hive.filter(({ id }) => hiveIds.has(id))) {
    const [changes = [], queens = []] = [changesOf[hive.id], queensOf[hive.id]]
    const lastVisit = visitsOf[hive.id]?.at(-1)
    const lastSeenOn = latestOf([lastVisit && dayOf(lastVisit.at), queens.at(-1)?.startedOn])
    const lives = livesOf(settleStatus(planning, hive, changes.at(-1), lastSeenOn))
    settleQueens(planning, { lives, changes, queens })
  }
}
