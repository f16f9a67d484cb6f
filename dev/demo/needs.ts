import { terms } from '@broodbook/domain/language'
import { tasksOfPlan } from '@broodbook/domain/raising'
import type { Change } from '@broodbook/domain/sync'
import { at, demoId, entry, on } from './entry'

/** H14 is raising a queen after a swarm, and two of its neighbours have been weighed. */
export function needs(): Change[] {
  const actId = demoId('swarm')
  const plan = { hiveId: demoId('H14'), at: at(-8, 14), leftWith: 'openCells', actId } as const
  const tasks = tasksOfPlan(
    { ...plan, id: demoId('H14 plan') },
    (step) => ({ title: terms.en(`planStep.${step}`), note: '' }),
    on(0),
  )
  return [
    entry('queenPlan', 'H14 plan', plan),
    ...tasks.map((task) =>
      entry('task', `H14 ${task.planStep}`, {
        ...task,
        actId,
        doneAt: task.dueAt < at(0) ? task.dueAt : null,
      }),
    ),
    entry('weighing', 'H10 weighing', { hiveId: demoId('H10'), at: at(-1), weightKg: 47.5 }),
    entry('weighing', 'H15 weighing', { hiveId: demoId('H15'), at: at(-1), weightKg: 39 }),
  ]
}
