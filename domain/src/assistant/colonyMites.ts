import { wallTime } from '../dates'
import { isRestock } from '../hives'
import { levelsOf, type MiteLevel } from '../mites'
import type { HiveEvent } from '../records'
import { coursesOf, type Course } from '../treatments'
import type { Colony } from './colonies'
import type { Keeper } from './facts'

/** All of a hive's treatments, a series as one, oldest first. Their times are the keeper's. */
export function coursesIn(hive: Colony, { timeZone }: Keeper): Course<HiveEvent>[] {
  const treatments = hive.events.filter(({ kind }) => kind === 'treatment')
  return coursesOf(
    treatments.map((event) => ({ ...event, at: wallTime(event.at, timeZone) })),
    hive.plannedPasses.map((task) => ({ ...task, dueAt: wallTime(task.dueAt, timeZone) })),
  )
}

/** What the rules in `mites` take, for a hive's present colony. */
export function mitesIn(
  hive: Colony,
  keeper: Keeper,
): { levels: MiteLevel[]; courses: Course<HiveEvent>[] } {
  const restockedAt = hive.events.find(isRestock)?.at ?? ''
  const events = hive.events.filter(({ at }) => at >= restockedAt)
  const courses = coursesIn({ ...hive, events }, keeper)
  const counts = [...hive.counts, ...hive.washes].map((count) => ({
    ...count,
    at: wallTime(count.at, keeper.timeZone),
  }))
  const setting = { courses, hemisphere: hive.hemisphere, miteLimits: keeper.miteLimits }
  return { levels: levelsOf(counts, setting), courses }
}
