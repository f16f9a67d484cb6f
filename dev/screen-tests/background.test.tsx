import { ACCOUNT_DELETED, type Preferences } from '@broodbook/domain/accounts'
import { outbox } from '@/core/journal'
import { startSession } from '@/core/session'
import { Refused } from '../memoryServer/calls'
import { adder } from '../testing/journal'
import { creation, inDays } from '../testing/records'
import {
  expectShown,
  launch,
  phoneWithHive,
  saved,
  tap,
  waitFor,
  wakeShutApp,
  type Phone,
} from './support'

/** A task with a reminder, saved in the yard and not yet sent. */
async function afterDayInYard(preferences?: Partial<Preferences>) {
  const { phone, hive } = await phoneWithHive(preferences)
  phone.notifications.state = 'granted'
  const usual = { hiveId: hive.id, title: 'Feed', dueAt: inDays(3), reminderOffsetMin: 0 }
  const task = await phone.write((writer) => adder(writer)('task', usual))
  return { phone, hive, usual, task }
}

const sentIds = ({ server }: Phone) => server.changes.map(({ id }) => id)
const planned = ({ notifications }: Phone) => [...notifications.planned.values()]

function refuseToken({ server }: Phone, code: string) {
  server.handlers['POST /sync'] = () => {
    throw new Refused(401, code)
  }
}

/** Counts the connections that the app opens and closes from now on. */
function watchConnections({ services: { databases } }: Phone) {
  const counts = { opened: 0, closed: 0 }
  const { open } = databases
  databases.open = async (name) => {
    const connection = await open(name)
    counts.opened += 1
    return { ...connection, close: () => connection.close().then(() => void (counts.closed += 1)) }
  }
  return counts
}

describe('with the app shut', () => {
  it('sends the records and their photos', async () => {
    const { phone, hive, task } = await afterDayInYard()
    const key = phone.services.newId()
    await phone.services.photoFolder(phone.user.id).write(key, Uint8Array.of(1, 2, 3))
    const inspection = await phone.write((writer) =>
      adder(writer)('inspection', { hiveId: hive.id, photoKeys: [key] }),
    )

    await wakeShutApp(phone)

    expect(sentIds(phone)).toEqual([task.id, inspection.id])
    expect(await phone.server.photos.keys()).toEqual([key])
  })

  it('closes the journal afterwards', async () => {
    const { phone } = await afterDayInYard()
    const connections = watchConnections(phone)

    await wakeShutApp(phone)

    expect(connections).toEqual({ opened: 1, closed: 1 })
  })

  it('sets a reminder for a task from another phone, in the account’s language', async () => {
    const { phone, usual } = await afterDayInYard({ locale: 'de' })
    const echo = phone.server.handlers['POST /sync']
    const fromOther = creation('task', { ...usual, title: 'Wiegen', dueAt: inDays(4) })
    phone.server.handlers['POST /sync'] = async (call) => {
      const reply = await echo(call)
      return { ...reply, records: [...reply.records, fromOther] }
    }

    await wakeShutApp(phone)

    expect(planned(phone)).toMatchObject([
      { title: 'Feed' },
      { title: 'Wiegen', body: expect.stringMatching(/heute/i) },
    ])
  })

  it('keeps the work and still renews the reminders when the server is out of reach', async () => {
    const { phone } = await afterDayInYard()
    phone.disconnect()

    await wakeShutApp(phone)

    expect(await phone.read((db) => db.$count(outbox))).toBe(1)
    expect(planned(phone)).toMatchObject([{ title: 'Feed' }])
  })

  it('syncs even though no reminder can be set', async () => {
    const { phone, task } = await afterDayInYard()
    phone.notifications.schedule = () => Promise.reject(new Error('Too many alarms'))

    await wakeShutApp(phone)

    expect(sentIds(phone)).toEqual([task.id])
    expect(await phone.services.readDiagnostics()).toContain('During: reminders')
  })

  it('never asks for the permission to remind', async () => {
    const { phone } = await afterDayInYard()
    phone.notifications.state = 'unasked'

    await wakeShutApp(phone)

    expect([phone.notifications.state, planned(phone)]).toEqual(['unasked', []])
  })

  it('sets no reminder once they are switched off', async () => {
    const { phone } = await afterDayInYard()
    const session = await startSession(phone.services)
    session.settings.setState({ notificationsOn: false })
    await session.close()

    await wakeShutApp(phone)

    expect(planned(phone)).toEqual([])
  })

  it('signs nobody out while a locked phone withholds the login', async () => {
    const { phone, task } = await afterDayInYard()
    const locked = jest.spyOn(phone.services.secrets, 'getItem')
    locked.mockRejectedValue(new Error('User interaction is not allowed'))
    await expect(wakeShutApp(phone)).rejects.toThrow('not allowed')

    locked.mockRestore()
    await phone.wake()

    expect(sentIds(phone)).toEqual([task.id])
  })

  it('leaves the reminders when the server signs the phone out', async () => {
    const { phone } = await afterDayInYard()
    refuseToken(phone, 'unauthorized')

    await wakeShutApp(phone)

    expect(await phone.services.secrets.getItem('login')).toBeNull()
    expect(planned(phone)).toMatchObject([{ title: 'Feed' }])
  })

  it('clears the reminders of a deleted account, and keeps its journal for the export', async () => {
    const { phone } = await afterDayInYard()
    refuseToken(phone, ACCOUNT_DELETED)

    await wakeShutApp(phone)

    expect(planned(phone)).toEqual([])
    expect(await phone.read((db) => db.$count(outbox))).toBe(1)
  })

  it('tells the server of a sign-out made offline', async () => {
    const { phone } = await afterDayInYard()
    phone.disconnect()
    const session = await startSession(phone.services)
    await session.signOut(session.state.getState().account)
    await session.close()
    phone.reconnect()

    await wakeShutApp(phone)

    expect(phone.server.calls.map(({ path }) => path)).toEqual(['/auth/logout'])
  })
})

it('shares one connection with the open app, and leaves it open', async () => {
  const { phone, task } = await afterDayInYard()
  const connections = watchConnections(phone)
  await launch(phone, '/tasks')
  await expectShown('Feed')

  await Promise.all([phone.wake(), phone.wake()])
  await tap('Done: Feed')

  await waitFor(async () => expect(await saved(phone)).toHaveLength(2))
  expect(sentIds(phone)).toEqual([task.id, task.id])
  expect(connections).toEqual({ opened: 1, closed: 0 })
})
