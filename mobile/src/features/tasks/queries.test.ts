import { adder, emptyJournal, type Add } from '@broodbook/dev/testing/journal'
import { dueLimits } from '@broodbook/domain/tasks'
import { beforeEach, expect, it } from 'vitest'
import type { Journal } from '@/core/journal'
import { countDueBefore, readGroups, readNextTasks, readOpenTasksOfApiary } from './queries'

const inMay = (day: number, hour = 10) => new Date(2027, 4, day, hour).toISOString()
const LIMITS = dueLimits(new Date(inMay(14, 12)))

let journal: Journal
let apiaryId: string
let hiveId: string

const add: Add = (type, given) => journal.write((writer) => adder(writer)(type, given))

function groups(length = 10, ofHive?: string) {
  const lengths = { overdue: length, today: length, upcoming: length, done: length }
  return journal.read((db) => readGroups(db, LIMITS, lengths, { hiveId: ofHive }))
}

beforeEach(async () => {
  journal = await emptyJournal()
  apiaryId = (await add('apiary')).id
  hiveId = (await add('hive', { apiaryId })).id
  await add('task', { hiveId, title: 'Feed', dueAt: inMay(14, 9) })
  await add('task', { apiaryId, title: 'Mow', dueAt: inMay(14, 18) })
  await add('task', { hiveId, title: 'Split', dueAt: inMay(15) })
  await add('task', { hiveId, title: 'Weigh', dueAt: inMay(2), doneAt: inMay(2) })
  await add('task', { hiveId, title: 'Mark', dueAt: inMay(1), doneAt: inMay(3) })
})

it('groups tasks, with the last one done first', async () => {
  expect(await groups()).toMatchObject([
    { group: 'overdue', tasks: [{ title: 'Feed', hiveName: 'H1', apiaryName: 'North Field' }] },
    { group: 'today', tasks: [{ title: 'Mow', hiveName: null, apiaryName: 'North Field' }] },
    { group: 'upcoming', tasks: [{ title: 'Split' }] },
    { group: 'done', tasks: [{ title: 'Mark' }, { title: 'Weigh' }], hasMore: false },
  ])
})

it('reads only the start of a long group', async () => {
  expect((await groups(1)).at(-1)).toMatchObject({ tasks: [{ title: 'Mark' }], hasMore: true })
})

it('leaves an apiary’s own task off its hive', async () => {
  expect((await groups(10, hiveId)).map(({ group }) => group)).toEqual([
    'overdue',
    'upcoming',
    'done',
  ])
})

it('counts what is overdue with what is due today', async () => {
  expect(await journal.read((db) => countDueBefore(db, LIMITS.today))).toBe(2)
})

it('takes an apiary’s next task from its hives too', async () => {
  expect(await journal.read(readNextTasks)).toEqual([
    { apiaryId, title: 'Feed', hiveName: 'H1', dueAt: inMay(14, 9) },
  ])
})

it('moves a hive’s tasks with it to another apiary', async () => {
  const orchard = await add('apiary', { name: 'Old Orchard' })
  await journal.write((writer) => writer.update('hive', hiveId, { apiaryId: orchard.id }))

  const { tasks } = await journal.read((db) => readOpenTasksOfApiary(db, orchard.id, 10))
  expect(tasks).toMatchObject([{ title: 'Feed' }, { title: 'Split' }])
})

it('neither shows nor counts the tasks of a deleted hive', async () => {
  await journal.write((writer) => writer.remove('hive', hiveId))

  expect(await groups()).toMatchObject([{ tasks: [{ title: 'Mow' }] }])
  expect(await journal.read((db) => countDueBefore(db, LIMITS.thisWeek))).toBe(1)
})
