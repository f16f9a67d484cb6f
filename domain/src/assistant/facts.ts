import { sortBy } from 'es-toolkit/array/sortBy'
import type { Preferences } from '../accounts'
import { dayOf, shiftDay } from '../dates'
import { isLiving } from '../hives'
import { formatsFor, terms, type Formats, type Terms } from '../language'
import type { Task } from '../records'
import { coloniesOf, type Colony } from './colonies'
import { SUMMARY_DAYS, type LeftOut } from './contract'
import type { Extract } from './extract'
import { assistantPhrases } from './phrases'
import { isEverywhere, type Scope } from './scope'

export interface Keeper extends Preferences {
  now: Date
  timeZone?: string
}

/** All that a lookup may know, and the keeper's language to say it in. */
export interface Facts {
  /** The hives asked about, whatever became of them. */
  colonies: Colony[]
  /** Those that are living, or that the question names. */
  current: Colony[]
  /** Soonest first, each with the name of its hive or apiary. */
  openTasks: (Task & { label: string })[]
  /** The hives and apiaries that the question names. */
  named: string[]
  today: string
  /** From this day on, no record is missing. */
  knownFrom: string
  leftOut: LeftOut | null
  keeper: Keeper
  t: typeof assistantPhrases.en
  term: Terms
  formats: Formats
}

function openTasksOf(tasks: Task[], places: { id: string; label: string }[]): Facts['openTasks'] {
  const labels = new Map<string | null, string>(places.map(({ id, label }) => [id, label]))
  const undone = tasks.filter(({ doneAt }) => doneAt === null)
  const undoneIds = new Set<string | null>(undone.map(({ id }) => id))
  return sortBy(undone, ['dueAt']).flatMap((task) => {
    const label = labels.get(task.hiveId ?? task.apiaryId)
    // A repeat stays hidden while the task before it is open.
    return label && !undoneIds.has(task.previousTaskId) ? { ...task, label } : []
  })
}

function knownFrom(today: string, leftOut: LeftOut | null): string {
  const start = shiftDay(today, -SUMMARY_DAYS)
  return leftOut?.through && leftOut.through >= start ? shiftDay(leftOut.through, 1) : start
}

export function factsOf(extract: Extract, scope: Scope, keeper: Keeper): Facts {
  const everywhere = isEverywhere(scope)
  const isNamed = ({ id }: Colony): boolean => scope.hiveIds.includes(id)
  const covers = (apiaryId: string): boolean => everywhere || scope.apiaryIds.includes(apiaryId)
  const colonies = coloniesOf(extract, keeper.timeZone).filter(
    (hive) => isNamed(hive) || covers(hive.apiaryId),
  )
  const apiaries = extract.records.apiary
    .filter(({ id }) => covers(id))
    .map(({ id, name }) => ({ id, label: name }))
  const today = dayOf(keeper.now, keeper.timeZone)
  return {
    colonies,
    current: colonies.filter((hive) => isLiving(hive.status) || isNamed(hive)),
    openTasks: openTasksOf(extract.records.task, [...colonies, ...apiaries]),
    named: everywhere ? [] : [...colonies.filter(isNamed), ...apiaries].map(({ label }) => label),
    today,
    knownFrom: knownFrom(today, extract.leftOut),
    leftOut: extract.leftOut,
    keeper,
    t: assistantPhrases[keeper.locale],
    term: terms[keeper.locale],
    formats: formatsFor(keeper),
  }
}
