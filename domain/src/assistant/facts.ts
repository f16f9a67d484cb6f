import { groupBy } from 'es-toolkit/array/groupBy'
import { partition } from 'es-toolkit/array/partition'
import { sortBy } from 'es-toolkit/array/sortBy'
import { memoize } from 'es-toolkit/function/memoize'
import type { Preferences } from '../accounts'
import { dayOf, shiftDay, startOf } from '../dates'
import { cutoffsFor, isLiving, type Cutoffs } from '../hives'
import { formatsFor, terms, type Formats, type Terms } from '../language'
import type { Apiary, Task } from '../records'
import { coloniesOf, type Colony } from './colonies'
import type { Extract, OnPhone } from './extract'
import { assistantPhrases, measureNames } from './phrases'
import { isEverywhere, type Scope } from './scope'
import { SUMMARY_DAYS, type LeftOut } from './summary'

export interface Keeper extends Preferences {
  now: Date
  timeZone?: string
  hour12?: boolean
}

/** A task, with the name of its hive or apiary. */
export type LabelledTask = Task & { label: string }

/** All that a measure may know, and the keeper's language to say it in. */
export interface Facts {
  /** The hives asked about, whatever became of them. */
  colonies: Colony[]
  /** Those that are living, or that the question names. */
  current: Colony[]
  /** Those that have left an apiary asked about. */
  movedAway: Colony[]
  apiaries: Apiary[]
  /** Soonest first. */
  openTasks: LabelledTask[]
  /** By hive id. */
  openTasksOf: Record<string, Task[]>
  doneTasks: LabelledTask[]
  onPhone: OnPhone
  /** The hives and apiaries that the question names. */
  named: string[]
  today: string
  cutoffsOn(day: string): Cutoffs
  /** From this day on, no record is missing. */
  knownFrom: string
  leftOut: LeftOut | null
  keeper: Keeper
  t: typeof assistantPhrases.en
  measureName: typeof measureNames.en
  term: Terms
  formats: Formats
}

function tasksOf(
  tasks: Task[],
  places: { id: string; label: string }[],
): Pick<Facts, 'openTasks' | 'openTasksOf' | 'doneTasks'> {
  const labels = new Map<string | null, string>(places.map(({ id, label }) => [id, label]))
  const labelled = sortBy(tasks, ['dueAt']).flatMap((task) => {
    const label = labels.get(task.hiveId ?? task.apiaryId)
    return label ? { ...task, label } : []
  })
  const undoneIds = new Set<string | null>(
    tasks.filter(({ doneAt }) => !doneAt).map(({ id }) => id),
  )
  // A repeat stays hidden while the task before it is open.
  const openTasks = labelled.filter((task) => !task.doneAt && !undoneIds.has(task.previousTaskId))
  return {
    openTasks,
    openTasksOf: groupBy(openTasks, ({ hiveId }) => hiveId ?? ''),
    doneTasks: labelled.filter(({ doneAt }) => doneAt),
  }
}

function knownFrom(today: string, { leftOut, onPhone }: Extract): string {
  const start = onPhone?.since ?? shiftDay(today, -SUMMARY_DAYS)
  return leftOut?.through && leftOut.through >= start ? shiftDay(leftOut.through, 1) : start
}

export function factsOf(extract: Extract, scope: Partial<Scope>, keeper: Keeper): Facts {
  const { hiveIds = [], apiaryIds = [] } = scope
  const { inspectionIntervalDays, timeZone } = keeper
  const term = terms[keeper.locale]
  const everywhere = isEverywhere(scope)
  const isNamed = ({ id }: Colony): boolean => hiveIds.includes(id)
  const covers = (apiaryId: string): boolean => everywhere || apiaryIds.includes(apiaryId)
  // Wherever a colony that is gone is named, its label says so.
  const labelled = (hive: Colony): Colony =>
    isLiving(hive.status)
      ? hive
      : { ...hive, label: `${hive.label} (${term(`hiveStatus.${hive.status}`)})` }
  const [colonies, others] = partition(
    coloniesOf(extract, timeZone).map(labelled),
    (hive) => isNamed(hive) || covers(hive.apiaryId),
  )
  const apiaries = extract.records.apiary.filter(({ id }) => covers(id))
  const yards = apiaries.map(({ id, name }) => ({ id, label: name }))
  const today = dayOf(keeper.now, timeZone)
  const formats = formatsFor(keeper)
  return {
    colonies,
    current: colonies.filter((hive) => isLiving(hive.status) || isNamed(hive)),
    movedAway: others.filter(({ events }) =>
      events.some(({ fromApiaryId }) => fromApiaryId && covers(fromApiaryId)),
    ),
    apiaries,
    ...tasksOf(extract.records.task, [...colonies, ...yards]),
    onPhone: extract.onPhone ?? {},
    named: everywhere ? [] : [...colonies.filter(isNamed), ...yards].map(({ label }) => label),
    today,
    cutoffsOn: memoize((day: string) =>
      cutoffsFor(inspectionIntervalDays, startOf(day, timeZone), timeZone),
    ),
    knownFrom: knownFrom(today, extract),
    leftOut: extract.leftOut,
    keeper,
    t: assistantPhrases[keeper.locale],
    measureName: measureNames[keeper.locale],
    term,
    // Work on a whole apiary gives many records one date.
    formats: { ...formats, date: memoize(formats.date) },
  }
}
