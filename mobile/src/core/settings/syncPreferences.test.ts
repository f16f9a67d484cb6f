import { beforeEachReply } from '@broodbook/dev/faults/adapters'
import { newKeeper, type Keeper } from '@broodbook/dev/testing/keeper'
import { startServer } from '@broodbook/dev/testing/server'
import { memoryStore } from '@broodbook/dev/testing/storage'
import { DEFAULT_PREFERENCES, type Preferences } from '@broodbook/domain/accounts'
import { getAdapter } from 'axios'
import { noop } from 'es-toolkit'
import { afterAll, describe, expect, it } from 'vitest'
import { createApi } from '@/core/api'
import {
  answeredSession,
  carryPreferences,
  changePreferences,
  loadSettings,
  putPreferences,
  syncPreferences,
} from '.'

const server = await startServer()
afterAll(server.stop)

async function phoneOf({ id, token }: Keeper, adapter = getAdapter('fetch')) {
  const settings = await loadSettings(memoryStore())
  putPreferences(settings, id, { synced: DEFAULT_PREFERENCES, unsent: {} })
  const api = createApi(
    { url: server.url, adapter },
    { token, signal: new AbortController().signal, onUnauthorized: noop },
  )
  return {
    change: (changed: Partial<Preferences>) => changePreferences(settings, id, changed),
    sync: () => syncPreferences(settings, id, api),
    held: () => settings.getState().preferences[id],
  }
}

it('leaves two phones alike when each has moved a threshold past the other’s', async () => {
  const keeper = await newKeeper(server)
  const [first, second] = await Promise.all([phoneOf(keeper), phoneOf(keeper)])
  first.change({ varroaHighAbove: 5 })
  second.change({ varroaModerateFrom: 8 })

  for (const phone of [first, second, first]) await phone.sync()

  const synced = { ...DEFAULT_PREFERENCES, varroaModerateFrom: 8, varroaHighAbove: 8 }
  expect(first.held()).toEqual({ synced, unsent: {} })
  expect(second.held()).toEqual(first.held())
})

it('keeps a change that is made during a sync', async () => {
  const phone = await phoneOf(await newKeeper(server))
  phone.change({ locale: 'de', unitWeight: 'lb' })

  const syncing = phone.sync()
  phone.change({ locale: 'fr' })
  await syncing

  expect(phone.held()?.unsent).toEqual({ locale: 'fr' })
})

it('goes back to the server’s value when its own is refused', async () => {
  const phone = await phoneOf(await newKeeper(server))
  phone.change({ inspectionIntervalDays: 90 })

  await phone.sync()

  expect(phone.held()).toEqual({ synced: DEFAULT_PREFERENCES, unsent: {} })
})

it('keeps a keeper’s kilograms when their lost account is made again in the United States', async () => {
  const settings = await loadSettings(memoryStore())
  putPreferences(settings, 'lost', { synced: DEFAULT_PREFERENCES, unsent: {} })
  putPreferences(settings, 'new', {
    synced: { ...DEFAULT_PREFERENCES, unitWeight: 'lb' },
    unsent: {},
  })

  carryPreferences(settings, 'lost', 'new', 'US')

  expect(settings.getState().preferences.new.unsent).toMatchObject({ unitWeight: 'kg' })
})

describe.each([
  ['a language', { locale: 'tlh' }],
  ['a unit', { unitWeight: 'stone' }],
  ['a wider range', { inspectionIntervalDays: 90 }],
])('when a newer app has chosen %s', (_what, novelty) => {
  const withNovelty = beforeEachReply((user) => Object.assign(user, novelty))

  it('keeps its last value, takes the others, and asks for an update', async () => {
    const keeper = await newKeeper(server)
    const phone = await phoneOf(keeper, withNovelty)
    await keeper.http.patch('/account', { unitTemp: 'F' })

    await phone.sync()

    const synced = { ...DEFAULT_PREFERENCES, unitTemp: 'F' }
    expect(phone.held()).toEqual({ synced, unsent: {}, hasNewer: true })
  })

  it('can still sign in', async () => {
    const { id, email, password } = await newKeeper(server)
    const adapter = beforeEachReply(({ user }) => Object.assign(user, novelty))
    const call = { method: 'post', url: '/auth/login', data: { email, password } }

    const { user } = await createApi({ url: server.url, adapter })(answeredSession, call)

    expect(user.id).toBe(id)
  })
})
