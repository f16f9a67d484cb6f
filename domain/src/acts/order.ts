import { groupBy } from 'es-toolkit/array/groupBy'
import { dayOf } from '../dates'
import { changesPlaceOrName, isRestock, joinsTwoHives, startsOrEndsLife } from '../hives'
import type { HiveEvent, Queen } from '../records'
import type { Chronicle } from './act'

/** Sorts after every date. */
const NEVER = '9'

export type Disorder =
  'out_of_order' | 'before_queen' | 'after_queen' | 'two_queens' | 'before_bees'

/** Whether the later of two changes of a hive starts from what the earlier one left. */
export function buildOnEachOther(a: HiveEvent, b: HiveEvent): boolean {
  const both = [a, b]
  if (both.every(changesPlaceOrName) || both.every(({ formerStatus }) => formerStatus)) return true
  return (
    both.some(startsOrEndsLife) && both.every((one) => startsOrEndsLife(one) || joinsTwoHives(one))
  )
}

function changesSwapped(before: HiveEvent[], after: HiveEvent[]): boolean {
  const times = new Map(before.map(({ id, at }) => [id, at]))
  const wasAt = ({ id }: HiveEvent): string => times.get(id) ?? NEVER
  const swapped = (a: HiveEvent, b: HiveEvent): boolean =>
    wasAt(a) < wasAt(b) ? a.at >= b.at : a.at <= b.at
  const ofHive = groupBy(after, ({ hiveId }) => hiveId)
  return after
    .filter((one) => one.at !== wasAt(one))
    .some((a) => ofHive[a.hiveId]?.some((b) => a !== b && buildOnEachOther(a, b) && swapped(a, b)))
}

function overlap(a: Queen, b: Queen): boolean {
  return a.startedOn < (b.endedOn ?? NEVER) && b.startedOn < (a.endedOn ?? NEVER)
}

function pairsAtOnce({ queens }: Chronicle): string[] {
  const ofHive = groupBy(queens, ({ hiveId }) => hiveId)
  return queens.flatMap((a) =>
    (ofHive[a.hiveId] ?? []).filter((b) => a !== b && overlap(a, b)).map((b) => a.id + b.id),
  )
}

function aheadOfTheirBees({ queens, changes }: Chronicle): string[] {
  const restockedOn = new Map(
    changes.filter(isRestock).map(({ hiveId, at }) => [hiveId, dayOf(at)]),
  )
  return queens
    .filter(
      (queen) => !queen.restockActId && queen.startedOn < (restockedOn.get(queen.hiveId) ?? ''),
    )
    .map(({ id }) => id)
}

function endedBeforeArriving({ queens }: Chronicle): string[] {
  return queens
    .filter(({ startedOn, endedOn }) => (endedOn ?? NEVER) < startedOn)
    .map(({ id }) => id)
}

/** What a write made impossible in a history. What was wrong already does not stop it. */
export function newDisorder(before: Chronicle, after: Chronicle): Disorder | null {
  function firstNew(find: (chronicle: Chronicle) => string[]): string | undefined {
    const known = new Set(find(before))
    return find(after).find((found) => !known.has(found))
  }
  const backwards = firstNew(endedBeforeArriving)
  if (backwards) {
    const [was, is] = [before, after].map(({ queens }) => queens.find(({ id }) => id === backwards))
    return was?.startedOn === is?.startedOn ? 'before_queen' : 'after_queen'
  }
  if (changesSwapped(before.changes, after.changes)) return 'out_of_order'
  if (firstNew(pairsAtOnce)) return 'two_queens'
  return firstNew(aheadOfTheirBees) ? 'before_bees' : null
}
