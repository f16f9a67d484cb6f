import { dotted } from '@broodbook/domain/language'
import { taskGroup } from '@broodbook/domain/tasks'
import { orderBy } from 'es-toolkit/array/orderBy'
import type { Facts, LabelledTask } from '../facts'
import { cite, lineOf, type Line } from '../finding'
import type { Listing } from '../measure'
import { fallsIn } from '../period'
import { inspectionDue } from './needs'

function isOverdue({ keeper }: Facts, task: LabelledTask): boolean {
  return taskGroup(task, keeper.now) === 'overdue'
}

function taskLines(facts: Facts, all: LabelledTask[]): { lines: Line[]; result?: string } {
  const { t, formats } = facts
  const lines = all.map((task) => ({
    label: task.label,
    hiveId: task.hiveId,
    text: dotted(
      task.title,
      formats.date(task.doneAt ?? task.dueAt),
      isOverdue(facts, task) && t('late'),
    ),
    citations: cite('task', task),
  }))
  return { lines, result: all.length > 0 ? t('result.tasks', { count: all.length }) : undefined }
}

export const tasks: Listing = {
  shape: 'listing',
  source: 'tasks',
  looksAhead: true,
  find(facts, asked) {
    const { openTasks, keeper } = facts
    const due = openTasks.filter(({ dueAt }) => fallsIn(asked, { at: dueAt }, keeper.timeZone))
    const count = asked.from ? openTasks.filter((task) => isOverdue(facts, task)).length : 0
    return { ...taskLines(facts, due), remarks: count > 0 ? [facts.t('alsoLate', { count })] : [] }
  },
}

/** Tasks first, and then the inspections that are due. */
export const overdue: Listing = {
  shape: 'listing',
  source: 'overview',
  looksAhead: true,
  find(facts) {
    const late = facts.openTasks.filter((task) => isOverdue(facts, task))
    const unvisited = facts.current.flatMap((hive) =>
      inspectionDue
        .entries(hive, facts, { operation: 'with' })
        .filter(({ holds }) => holds !== false)
        .map((entry) => lineOf(hive, entry)),
    )
    const result = dotted(
      facts.t('result.tasks', { count: late.length }),
      facts.t('result.inspections', { count: unvisited.length }),
    )
    return { result, lines: [...taskLines(facts, late).lines, ...unvisited] }
  },
}

export const doneTasks: Listing = {
  shape: 'listing',
  source: 'doneTasks',
  onPhone: 'only',
  find(facts, asked) {
    const done = facts.doneTasks.filter(({ doneAt }) =>
      fallsIn(asked, { at: doneAt ?? undefined }, facts.keeper.timeZone),
    )
    return taskLines(facts, orderBy(done, ['doneAt'], ['desc']))
  },
}
