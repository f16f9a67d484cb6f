import { groupBy } from 'es-toolkit/array/groupBy'
import { endingOf, isLiving, lastEnding, startsOrEndsLife } from '../hives'
import type { Fields, Hive, HiveEvent } from '../records'
import type { Act, RecordEdit, Setting } from './act'

/** Whether the hive has its status for another reason than this change. */
function statusStands(change: HiveEvent, hive: Hive, others: HiveEvent[]): boolean {
  if (!startsOrEndsLife(change)) return !isLiving(hive.status)
  // Two phones each entered the colony's end, and the other entry is still there.
  return endingOf(change) !== null && Boolean(lastEnding(others)?.actId)
}

/**
 * Puts back the name, place and status that a change replaced. Where a later change has replaced
 * one again, the hive stays as it is, and that change now starts from the earlier value.
 */
function undoChange(
  change: HiveEvent,
  hive: Hive,
  others: HiveEvent[],
  { apiaries }: Setting,
): RecordEdit[] {
  const { formerName, formerStatus, fromApiaryId, fromApiaryName } = change
  const edits: RecordEdit[] = []
  const ofHive: Partial<Fields<'hive'>> = {}

  function handOn(field: keyof HiveEvent, fields: Partial<Fields<'event'>>): boolean {
    const next = others.find((other) => other.at > change.at && other[field] !== null)
    if (next) edits.push({ type: 'event', record: next, fields })
    return next !== undefined
  }

  if (formerName && !handOn('formerName', { formerName })) ofHive.name = formerName
  if (fromApiaryId && !handOn('fromApiaryId', { fromApiaryId, fromApiaryName })) {
    if (apiaries.some(({ id }) => id === fromApiaryId)) ofHive.apiaryId = fromApiaryId
  }
  if (formerStatus && !handOn('formerStatus', { formerStatus })) {
    if (!statusStands(change, hive, others)) ofHive.status = formerStatus
  }
  return [...edits, { type: 'hive', record: hive, fields: ofHive }]
}

/** `left` is the setting without the act's own records. */
export function undoHives(act: Act, left: Setting): RecordEdit[] {
  const hives = new Map(left.hives.map((hive) => [hive.id, hive]))
  const changesOf = groupBy(left.changes, ({ hiveId }) => hiveId)
  return act.made.event.flatMap((event) => {
    const hive = event.change && hives.get(event.hiveId)
    return hive ? undoChange(event, hive, changesOf[hive.id] ?? [], left) : []
  })
}
