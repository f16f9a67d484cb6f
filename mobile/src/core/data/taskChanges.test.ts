import { adder, emptyJournal } from '@broodbook/dev/testing/journal'
import type { Task } from '@broodbook/domain/records'
import { BEFORE_ANY_EDIT } from '@broodbook/domain/sync'
import { nextTaskId } from '@broodbook/domain/tasks'
import { beforeEach, expect, it } from 'vitest'
import { outbox, type Journal } from '@/core/journal'
import { completeTask, editTask, removeTask, reopenTask } from './taskChanges'
import { readOpenTasksOfHive } from './tasks'

const inMay = (day: number) => new Date(2027, 4, day, 10)

let journal: Journal
let hiveId: string
let task: Task

beforeEach(async () => {
  journal = await emptyJournal()
  await journal.write(async (writer) => {
    const add = adder(writer)
    hiveId = (await add('hive', { apiaryId: (await add('apiary')).id })).id
    task = await add('task', {
      hiveId,
      title: 'Feed',
      repeat: 'weekly',
      dueAt: inMay(3).toISOString(),
    })
  })
})

const complete = (day = 3) => journal.write((writer) => completeTask(writer, task.id, inMay(day)))
const undo = () => journal.write((writer) => reopenTask(writer, task.id))
const edit = (form: Partial<Task>) =>
  journal.write((writer) => editTask(writer, task, form, inMay(3)))
const openTasks = () => journal.read((db) => readOpenTasksOfHive(db, hiveId))

it('puts next week’s task in the place of a completed weekly one', async () => {
  await complete()

  expect(await openTasks()).toMatchObject([{ title: 'Feed', dueAt: inMay(10).toISOString() }])
})

it('stamps the next occurrence older than any edit, so that a slower phone resets nothing', async () => {
  await complete()

  const sent = await journal.read((db) => db.select().from(outbox))
  expect(sent.at(-1)).toMatchObject({ id: nextTaskId(task.id), updatedAt: BEFORE_ANY_EDIT })
})

it('hides the next occurrence after an Undo', async () => {
  await complete()
  await undo()

  expect(await openTasks()).toMatchObject([{ id: task.id }])
})

it('makes one next occurrence, however often the task is undone and completed', async () => {
  await complete()
  await undo()
  await complete()

  expect(await openTasks()).toMatchObject([{ id: nextTaskId(task.id) }])
})

it('makes no second next occurrence where one was restored under a new id', async () => {
  const restored = await journal.write((writer) =>
    adder(writer)('task', { hiveId, previousTaskId: task.id, dueAt: inMay(10).toISOString() }),
  )
  await complete()

  expect(await openTasks()).toMatchObject([{ id: restored.id }])
})

it('skips past dates when an undone task is completed weeks later', async () => {
  await complete()
  await undo()
  await complete(20)

  expect(await openTasks()).toMatchObject([{ dueAt: inMay(24).toISOString() }])
})

it('carries an edit made after an Undo into the next occurrence', async () => {
  await complete()
  await undo()
  await edit({ title: 'Feed fondant', dueAt: inMay(5).toISOString() })
  await complete(5)

  expect(await openTasks()).toMatchObject([
    { title: 'Feed fondant', dueAt: inMay(12).toISOString() },
  ])
})

it('ends the series when the repeat is taken off after an Undo', async () => {
  await complete()
  await undo()
  await edit({ repeat: 'none' })
  await complete()

  expect(await openTasks()).toEqual([])
})

it('takes the series up again when the repeat is put back', async () => {
  await complete()
  await undo()
  await edit({ repeat: 'none' })
  await complete()
  await undo()
  await edit({ repeat: 'monthly' })
  await complete()

  expect(await openTasks()).toMatchObject([{ dueAt: new Date(2027, 5, 3, 10).toISOString() }])
})

it('deletes a hidden next occurrence with its task', async () => {
  await complete()
  await undo()
  await journal.write((writer) => removeTask(writer, task.id))

  expect(await openTasks()).toEqual([])
})

it('keeps the series going when a completed occurrence is deleted', async () => {
  await complete()
  await journal.write((writer) => removeTask(writer, task.id))

  expect(await openTasks()).toMatchObject([{ id: nextTaskId(task.id) }])
})
