import { sortBy } from 'es-toolkit/array/sortBy'
import { dayOf } from '../dates'
import type { Hive, HiveEvent, HiveStatus } from '../records'
import { endingOf, isEnding, isRestock, startsOrEndsLife, type Ending } from './changes'

/** One colony's time in a hive. */
export interface Life {
  startedOn: string
  origin: Hive['origin'] | null
  end: { on: string; as: Ending; cause: HiveEvent['deathCause'] } | null
}

export interface HiveHistory extends Pick<Hive, 'status' | 'establishedOn' | 'origin'> {
  changes: Pick<
    HiveEvent,
    'at' | 'change' | 'direction' | 'formerStatus' | 'deathCause' | 'origin'
  >[]
  /** When its records are from. The first, the last and those next to each change are enough. */
  recordTimes: string[]
}

/**
 * A hive's colonies, oldest first. Release 1.0 could end or revive a colony with no entry, so an
 * end that has none is dated by the last record before it, and a start by the first one after it.
 */
export function livesOf(hive: HiveHistory): Life[] {
  const changes = sortBy(hive.changes.filter(startsOrEndsLife), ['at'])
  const times = [...hive.recordTimes, ...changes.map(({ at }) => at)].sort()
  const firstRecordOn = dayOf(times[0] ?? hive.establishedOn)
  const startedOn = firstRecordOn < hive.establishedOn ? firstRecordOn : hive.establishedOn

  const past: Life[] = []
  let life: Life = { startedOn, origin: hive.origin, end: null }
  let lastChangeAt = ''

  function begin(at: string, origin: Life['origin']): void {
    past.push(life)
    life = { startedOn: dayOf(at), origin, end: null }
  }

  function endUndated(status: HiveStatus | null, lastRecordAt = life.startedOn): void {
    if (isEnding(status)) life.end ??= { on: dayOf(lastRecordAt), as: status, cause: null }
  }

  for (const change of changes) {
    const between = times.filter((at) => lastChangeAt < at && at < change.at)
    const repeatsTheLast = lastChangeAt !== '' && isRestock(change) === (life.end === null)
    lastChangeAt = change.at
    // Two phones can each enter the same death, or the same new bees.
    if (repeatsTheLast && between.length === 0) continue

    const ending = endingOf(change)
    if (ending) {
      if (life.end) begin(between[0] ?? change.at, null)
      life.end = { on: dayOf(change.at), as: ending, cause: change.deathCause }
    } else {
      endUndated(change.formerStatus, between.at(-1))
      begin(change.at, change.origin)
    }
  }

  if (isEnding(hive.status)) endUndated(hive.status, times.at(-1))
  else if (life.end) begin(times.find((at) => at > lastChangeAt) ?? lastChangeAt, null)
  return [...past, life]
}

/** Whether each end and new start has its one entry, so that `livesOf` need date none by records. */
export function hasEveryEntry(hive: Pick<HiveHistory, 'status' | 'changes'>): boolean {
  const changes = sortBy(hive.changes.filter(startsOrEndsLife), ['at'])
  const takeTurns = changes.every((change, place) => isRestock(change) === (place % 2 === 1))
  return takeTurns && isEnding(hive.status) === (changes.length % 2 === 1)
}

/** The colony that was in the hive on a day. Its first and last days count. */
export function lifeOn(lives: Life[], day: string): Life | undefined {
  const life = lives.filter(({ startedOn }) => startedOn <= day).at(-1)
  return life?.end && life.end.on < day ? undefined : life
}
