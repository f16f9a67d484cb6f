import type { NewFields } from '@broodbook/domain/records'
import type { Change } from '@broodbook/domain/sync'
import { at, demoId, entry } from './entry'

const courseId = demoId('oxalic series')
const GARDEN = ['Borage', 'Lavender', 'Thyme']

/** The hive, days ago, and mites in 300 bees. */
const WASHES = [
  ['H7', 2, 7],
  ['H7', 40, 2],
  ['Borage', 8, 11],
  ['Lavender', 8, 8],
  ['Thyme', 8, 5],
] as const

function passOn(hive: string, pass: number): Change {
  return entry('event', `${hive} pass ${pass}`, {
    hiveId: demoId(hive),
    actId: demoId(`pass ${pass}`),
    kind: 'treatment',
    at: at(pass * 5 - 11, 18),
    product: 'Oxalic vapour',
    method: 'Vaporised',
    withdrawalDays: 0,
    courseId,
    pass,
    passes: 4,
    passEveryDays: 5,
  })
}

function taskOf(pass: number): NewFields<'task'> {
  const day = pass * 5 - 11
  const done = day < 0 && { doneAt: at(day, 18), doneActId: demoId(`pass ${pass}`) }
  return { title: `Oxalic vapour, pass ${pass} of 4`, pass, dueAt: at(day, 9), ...done }
}

/** Washes, and a series in the garden that is half way through. */
export function miteWork(): Change[] {
  const recount = { title: 'Count mites again after Oxalic vapour', dueAt: at(23, 9) }
  return [
    ...WASHES.map(([hive, daysAgo, mites]) =>
      entry('miteWash', `${hive} wash ${daysAgo}`, {
        hiveId: demoId(hive),
        at: at(-daysAgo, 15),
        washMethod: hive === 'H7' ? 'alcohol' : 'sugar',
        mites,
        bees: 300,
      }),
    ),
    ...GARDEN.flatMap((hive) => [passOn(hive, 1), passOn(hive, 2)]),
    ...[taskOf(2), taskOf(3), taskOf(4), recount].map((task) =>
      entry('task', task.title, { ...task, courseId, apiaryId: demoId('Garden') }),
    ),
  ]
}
