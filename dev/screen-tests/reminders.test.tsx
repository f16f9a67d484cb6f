import type { Preferences } from '@broodbook/domain/accounts'
import type { SyncReply } from '@broodbook/domain/sync'
import { format } from 'date-fns/format'
import { AppState, Platform } from 'react-native'
import { creation, inDays } from '../testing/records'
import {
  act,
  expectGone,
  expectShown,
  launch,
  phoneWithHive,
  pick,
  screen,
  tap,
  waitFor,
  type Phone,
} from './support'

const BANNER = /^Reminders are off/

async function withReminder(preferences?: Partial<Preferences>) {
  const { phone, hive } = await phoneWithHive(preferences)
  const usual = { hiveId: hive.id, title: 'Feed', dueAt: inDays(3), reminderOffsetMin: 0 }
  return { phone, usual, task: await phone.add('task', usual) }
}

function expectPlanned({ notifications }: Phone, expected: object[]) {
  return waitFor(() => expect([...notifications.planned.values()]).toMatchObject(expected))
}

const appStateListeners = jest.mocked(AppState.addEventListener)

beforeEach(() => appStateListeners.mockClear())

function returnToApp() {
  return act(async () => appStateListeners.mock.calls.forEach(([, listener]) => listener('active')))
}

it('cancels the reminder of a completed task, and sets it again on Undo', async () => {
  const { phone } = await withReminder()
  await launch(phone, '/tasks')
  await expectPlanned(phone, [{ title: 'Feed' }])

  await tap('Done: Feed')
  await expectPlanned(phone, [])

  await tap('Undo')
  await expectPlanned(phone, [{ title: 'Feed' }])
})

it('moves a reminder when another phone moves its task', async () => {
  const { phone, task } = await withReminder()
  await launch(phone)
  await expectPlanned(phone, [{ at: new Date(task.dueAt) }])

  const dueAt = inDays(5)
  phone.server.handlers['POST /sync'] = (): SyncReply => ({
    records: [creation('task', { ...task, dueAt }, inDays(0))],
    refused: [],
    cursor: '1',
    more: false,
    serverTime: inDays(0),
  })
  phone.reconnect()

  await expectPlanned(phone, [{ at: new Date(dueAt) }])
})

it('holds the soonest 60 of 300, and adds the next as one is completed', async () => {
  const { phone, usual } = await withReminder()
  const later = Array.from({ length: 299 }, (_, index) => ({ title: `Job ${index}` }))
  for (const [index, { title }] of later.entries()) {
    await phone.add('task', { ...usual, title, dueAt: inDays(4 + index) })
  }
  await launch(phone, '/tasks')
  await expectPlanned(phone, [{ title: 'Feed' }, ...later.slice(0, 59)])

  await tap('Done: Feed')

  await expectPlanned(phone, later.slice(0, 60))
})

it('gives tasks that are due together one notification, which opens the list', async () => {
  const { phone, usual } = await withReminder()
  await phone.add('task', { ...usual, title: 'Weigh' })
  await launch(phone, `/hive/${usual.hiveId}`)
  await expectPlanned(phone, [{ title: '2 tasks to do', path: '/tasks' }])

  await act(async () => phone.notifications.tap('/tasks'))

  await expectShown('Upcoming')
})

it('words a reminder in the keeper’s language', async () => {
  const { phone, task } = await withReminder({ locale: 'de' })

  await launch(phone)

  await expectPlanned(phone, [
    { body: `H1 · North Field\nHeute um ${format(task.dueAt, 'HH:mm')} fällig` },
  ])
})

it('opens the task whose reminder started the app', async () => {
  const { phone, task } = await withReminder()
  const path = `/task/${task.id}`
  phone.notifications.tap(path)

  await launch(phone)

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Feed')
  await expectPlanned(phone, [{ path }])
})

it('asks for permission at the first reminder, and explains a refusal', async () => {
  const { phone, hive } = await phoneWithHive()
  await phone.add('task', { hiveId: hive.id, title: 'Feed', dueAt: inDays(3) })
  phone.notifications.answer = 'denied'
  await launch(phone, '/tasks')
  await tap('Feed')
  await pick('Reminder', '1 hour before')
  expect(phone.notifications.state).toBe('unasked')

  await tap('Save')

  await expectShown(BANNER)
  await waitFor(() =>
    expect(phone.server.changes).toMatchObject([{ fields: { reminderOffsetMin: 60 } }]),
  )
})

it('sets reminders on return from allowing them in the phone’s settings', async () => {
  const { phone } = await withReminder()
  phone.notifications.state = 'denied'
  await launch(phone, '/tasks')
  await tap('Open phone settings')
  expect(phone.notifications.openSettings).toHaveBeenCalledTimes(1)

  phone.notifications.state = 'granted'
  await returnToApp()

  await expectGone(BANNER)
  await expectPlanned(phone, [{ title: 'Feed' }])
})

it('removes reminders while notifications are switched off', async () => {
  const { phone } = await withReminder()
  await launch(phone, '/settings')
  await expectPlanned(phone, [{ title: 'Feed' }])

  await tap('Notifications')
  await expectPlanned(phone, [])

  await tap('Notifications')
  await expectPlanned(phone, [{ title: 'Feed' }])
})

it('tells only Android’s keepers how to allow exact alarms', async () => {
  const { phone } = await withReminder()

  await launch(phone, '/settings')

  await expectShown('Task reminders on this phone')
  expect(screen.queryByText(/Alarms & reminders/) !== null).toBe(Platform.OS === 'android')
})

it('leaves no reminder on the phone once the account is signed out', async () => {
  const { phone } = await withReminder()
  await launch(phone)
  await expectPlanned(phone, [{ title: 'Feed' }])

  phone.server.accounts.sessions.clear()
  phone.reconnect()

  await expectPlanned(phone, [])
})
