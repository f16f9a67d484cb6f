import { dayOf, isWithin } from '@broodbook/domain/dates'
import { dotted } from '@broodbook/domain/language'
import type { Task } from '@broodbook/domain/records'
import { taskGroup } from '@broodbook/domain/tasks'
import type { Facts } from '../facts'
import { cite, type Finding, type Line } from '../finding'
import type { Period } from '../period'
import { describePeriod } from './wording'

function isOverdue({ keeper }: Facts, task: Task): boolean {
  return taskGroup(task, keeper.now) === 'overdue'
}

export function overdueTasks(facts: Facts): Facts['openTasks'] {
  return facts.openTasks.filter((task) => isOverdue(facts, task))
}

function taskLines(facts: Facts, tasks: Facts['openTasks']): Line[] {
  const { t, formats } = facts
  return tasks.map((task) => ({
    label: task.label,
    text: dotted(
      task.title,
      formats.date(task.dueAt),
      isOverdue(facts, task) && t('tasksDue.late'),
    ),
    citations: cite('task', task),
  }))
}

export function tasksDue(facts: Facts, asked: Period): Finding {
  const { t, openTasks, keeper } = facts
  const period = describePeriod(facts, asked)
  const due = openTasks.filter(({ dueAt }) => isWithin(dayOf(dueAt, keeper.timeZone), asked))
  return {
    heading: t('tasksDue.heading', { period }),
    none: t('tasksDue.none', { period }),
    lines: taskLines(facts, due),
  }
}

export function tasksOverdue(facts: Facts): Finding {
  const lines = taskLines(facts, overdueTasks(facts))
  return { heading: facts.t('tasksOverdue.heading'), none: facts.t('tasksOverdue.none'), lines }
}
