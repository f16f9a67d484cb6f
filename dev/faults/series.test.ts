import { nextTaskId } from '@broodbook/domain/tasks'
import { afterAll, describe, expect, it } from 'vitest'
import { completeTask, editTask, readOpenTasksOfHive, removeTask, reopenTask } from '@/core/data'
import { retryFailures } from '@/core/sync'
import { localTime } from '../testing/records'
import { startServer } from '../testing/server'
import { answering } from './adapters'
import { twoPhones, type Phone } from './phones'

const server = await startServer()
afterAll(() => server.stop())

const IN_A_MONTH = { repeat: 'monthly', dueAt: localTime('2027-06-03T10:00') }

async function shareWeeklyTask() {
  const world = await twoPhones(server)
  const dueAt = localTime('2027-05-03T10:00')
  const task = await world.home.add('task', { hiveId: world.h1.id, repeat: 'weekly', dueAt })
  await world.syncBoth()
  return {
    ...world,
    task,
    tick: (phone: Phone) => phone.write((writer) => completeTask(writer, task.id, new Date(dueAt))),
    makeMonthly: (phone: Phone) =>
      phone.write((writer) => editTask(writer, task, { repeat: 'monthly' })),
    openAtHome: () => world.home.read((db) => readOpenTasksOfHive(db, world.h1.id)),
  }
}

it.each([
  ['first', 'home', 'yard'],
  ['last', 'yard', 'home'],
])(
  'follows the phone that made it monthly and ticked it, when that syncs %s',
  async (_when, one, other) => {
    const world = await shareWeeklyTask()
    await world.tick(world[other])
    await world.makeMonthly(world[one])
    await world.tick(world[one])

    await world.syncBoth()

    expect(await world.openAtHome()).toMatchObject([IN_A_MONTH])
  },
)

it('follows the phone that made it monthly, when only the other ticked it', async () => {
  const { yard, home, tick, makeMonthly, syncBoth, openAtHome } = await shareWeeklyTask()
  await tick(home)
  await makeMonthly(yard)

  await syncBoth()

  expect(await openAtHome()).toMatchObject([IN_A_MONTH])
})

it('does not pass on a note that was added to a completed task', async () => {
  const { yard, task, tick, syncBoth, openAtHome } = await shareWeeklyTask()
  await tick(yard)
  const done = await yard.find('task', task.id)
  await yard.write((writer) => editTask(writer, done, { note: 'Took two hours' }))

  await syncBoth()

  expect(await openAtHome()).toMatchObject([{ note: '' }])
})

it('makes a next task that lasts, after the first one was deleted', async () => {
  const { home, task, tick, syncBoth, openAtHome } = await shareWeeklyTask()
  await tick(home)
  await home.write((writer) => removeTask(writer, nextTaskId(task.id)))
  await syncBoth()

  await home.write((writer) => reopenTask(writer, task.id))
  await tick(home)
  await syncBoth()

  expect(await openAtHome()).toMatchObject([{ dueAt: localTime('2027-05-10T10:00') }])
})

it('shows one next task when the delete of the first one is refused', async () => {
  const { yard, home, task, tick, syncBoth, openAtHome } = await shareWeeklyTask()
  const nextId = nextTaskId(task.id)
  await tick(home)
  await syncBoth()
  await home.write((writer) => writer.update('task', nextId, { note: 'Bring frames' }))
  await yard.write((writer) => removeTask(writer, nextId))
  await yard.write((writer) => reopenTask(writer, task.id))
  await tick(yard)

  await syncBoth()

  expect(await openAtHome()).toMatchObject([{ id: nextId }])
})

describe('a next task that is refused, while another phone writes a note in it', () => {
  async function tryAgainWith(edit) {
    const world = await shareWeeklyTask()
    const { yard, home, task, tick } = world
    const nextId = nextTaskId(task.id)
    await tick(yard)
    await yard.write((writer) => writer.update('task', nextId, edit))
    await yard.sync({ adapter: answering(413) })
    await tick(home)
    await home.write((writer) => writer.update('task', nextId, { note: 'From home' }))
    await home.sync()

    const failures = await yard.failures()
    await yard.write((writer) => retryFailures(writer, failures))
    await yard.sync()
    return { yard, next: await yard.find('task', nextId) }
  }

  it('keeps that note when it is tried again', async () => {
    const { next } = await tryAgainWith({ title: 'Feed' })

    expect(next).toMatchObject({ title: 'Feed', note: 'From home' })
  })

  it('lists that note when it is tried again with a note of its own', async () => {
    const { yard } = await tryAgainWith({ note: 'From the yard' })

    expect(await yard.lostTexts()).toMatchObject([{ text: 'From home' }])
  })
})
