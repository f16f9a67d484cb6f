import { addDays } from 'date-fns/addDays'
import { inDays, localTime } from '../testing/records'
import {
  control,
  expectGone,
  expectShown,
  launch,
  phoneWithHive,
  pick,
  pickDate,
  saved,
  setClock,
  signedInPhone,
  tap,
  textsInList,
  type,
  waitFor,
} from './support'

const TITLES = /^(Overdue|Today|Upcoming|Done|Feed)$/

async function withTask(repeat: 'none' | 'weekly' = 'none') {
  const { phone, hive, apiary } = await phoneWithHive()
  const task = await phone.add('task', {
    hiveId: hive.id,
    title: 'Feed',
    dueAt: inDays(-2),
    repeat,
  })
  return { phone, apiary, task }
}

afterEach(() => jest.useRealTimers())

it('completes a weekly task with its button, and shows next week’s', async () => {
  const { phone } = await withTask('weekly')
  await launch(phone, '/tasks')

  await tap('Done: Feed')

  await expectShown('Upcoming')
  expect(textsInList(TITLES)).toEqual(['Upcoming', 'Feed', 'Done', 'Feed'])
})

it('puts a weekly task back with Undo, and hides next week’s', async () => {
  const { phone } = await withTask('weekly')
  await launch(phone, '/tasks')
  await tap('Done: Feed')
  await expectShown('Upcoming')

  await tap('Undo')

  await expectGone('Upcoming')
  expect(textsInList(TITLES)).toEqual(['Overdue', 'Feed'])
})

it('moves the groups and the badge on at midnight', async () => {
  const { phone, hive } = await phoneWithHive()
  const dueAt = localTime('2027-05-15T10:00')
  await phone.add('task', { hiveId: hive.id, title: 'Feed', dueAt })
  setClock('2027-05-14T23:59:59')
  await launch(phone, '/tasks')
  await expectShown('Tomorrow, 10:00')

  jest.setSystemTime(new Date('2027-05-15T00:00'))

  await expectShown('Today')
  expect(await control('Tasks, 1 waiting')).toBeOnTheScreen()
})

it('shows a hive’s task on its apiary’s card and screen', async () => {
  const { phone } = await withTask()
  await launch(phone)

  await expectShown('Feed · H1 · 2 days overdue')
  await tap('North Field')
  await expectShown('2 days overdue')
})

it('saves a new task for the hive that was chosen', async () => {
  const { phone, hive } = await phoneWithHive()
  await launch(phone, '/tasks')
  await tap('Add task')

  await type('Title', 'Feed')
  await tap('Hive or apiary: North Field')
  await tap('H1')
  await pick('Repeat', 'Monthly')
  await tap('Save')

  await waitFor(() =>
    expect(phone.server.changes).toMatchObject([
      { fields: { title: 'Feed', hiveId: hive.id, apiaryId: null, repeat: 'monthly' } },
    ]),
  )
})

it('asks for a title and a target', async () => {
  const { phone } = await phoneWithHive()
  await phone.add('apiary', { name: 'Old Orchard' })
  await launch(phone, '/task/new')

  await tap('Save')

  await expectShown('Fill this in')
  await expectShown('Choose a hive or an apiary')
})

it('asks for an apiary before the first task', async () => {
  await launch(await signedInPhone(), '/task/new')

  await expectShown('Add an apiary first')
})

it('sends nothing for an unchanged task', async () => {
  const { phone } = await withTask('weekly')
  await launch(phone, '/tasks')

  await tap('Feed')
  await tap('Save')

  expect(await saved(phone)).toEqual([])
})

it('sends only the date when that is changed', async () => {
  const { phone, task } = await withTask('weekly')
  const later = addDays(task.dueAt, 5)
  await launch(phone, '/tasks')

  await tap('Feed')
  await pickDate('Date', later)
  await tap('Save')

  expect((await saved(phone)).map(({ fields }) => fields)).toEqual([{ dueAt: later.toISOString() }])
})

it('keeps what was typed when a task is marked done in its form', async () => {
  const { phone } = await withTask()
  await launch(phone, '/tasks')
  await tap('Feed')

  await type('Note', 'Took two litres')
  await tap('Mark done')

  await waitFor(() =>
    expect(phone.server.changes.map(({ fields }) => fields)).toEqual([
      { note: 'Took two litres' },
      { doneAt: expect.any(String) },
    ]),
  )
})

it('says that deleting a repeating task ends its series', async () => {
  const { phone } = await withTask('weekly')
  await launch(phone, '/tasks')
  await tap('Feed')

  await tap('Delete task')

  await expectShown('No tasks yet')
  expect(phone.dialogs.asked[0]?.message).toContain('it will not repeat again')
})
