import { randomUUID } from 'node:crypto'
import { EventEmitter, once } from 'node:events'
import { join } from 'node:path'
import type { AxiosAdapter } from 'axios'
import { afterAll, expect, it, onTestFinished } from 'vitest'
import { apiaries, outbox } from '@/core/journal'
import { startSession } from '@/core/session/session'
import { adder } from '../testing/journal'
import { clientOf, newKeeper, type Keeper } from '../testing/keeper'
import { diskPhotoFolder } from '../testing/photoFolder'
import { startServer } from '../testing/server'
import { databasesIn, memoryStore } from '../testing/storage'
import { overHttp } from './adapters'

const server = await startServer()
afterAll(() => server.stop())

const soon = (read: () => unknown) => expect.poll(read, { timeout: 30_000 })

async function startApp(adapter: AxiosAdapter) {
  const session = await startSession({
    server: { url: server.url, adapter },
    databases: databasesIn(server.mediaDir),
    reportError: () => undefined,
    secrets: memoryStore(),
    storage: memoryStore(),
    newId: randomUUID,
    photoFolder: (id) => diskPhotoFolder(join(server.mediaDir, 'phone', id)),
  })
  const signedIn = () => session.state.getState().account
  onTestFinished(() => signedIn()?.close())

  async function signIn({ email, password }: Keeper) {
    const { data } = await clientOf(server).post('/auth/login', { email, password })
    await session.signIn(data)
    const account = signedIn()
    if (!account) throw new Error('Not signed in')
    return { account, endToken: () => clientOf(server, data.token).post('/auth/logout', {}) }
  }
  return { session, signedIn, signIn }
}

async function namesOnServer(keeper: Keeper) {
  return (await keeper.sync()).records.map(({ fields }) => fields.name)
}

it('signs out on a 401, and sends the unsent work at the next sign-in', async () => {
  const keeper = await newKeeper(server)
  const app = await startApp(overHttp)
  const { account, endToken } = await app.signIn(keeper)
  await endToken()

  await account.journal.write((writer) => adder(writer)('apiary', { name: 'Orchard' }))
  await soon(app.signedIn).toBeNull()
  expect(await namesOnServer(keeper)).toEqual([])

  const again = await app.signIn(keeper)
  again.account.sync.request()
  await soon(() => namesOnServer(keeper)).toEqual(['Orchard'])
})

it.each(['its records', 'a 401'])(
  'keeps a second account apart when the first one’s sync comes back late with %s',
  async (answer) => {
    const [ana, ben] = [await newKeeper(server), await newKeeper(server)]
    const line = new EventEmitter()
    const app = await startApp(async (config) => {
      if (!String(config.data).includes('Ana')) return overHttp(config)
      const response = overHttp(config)
      await Promise.allSettled([response])
      line.emit('answered')
      await once(line, 'released')
      return response
    })
    const first = await app.signIn(ana)
    if (answer === 'a 401') await first.endToken()
    await first.account.journal.write((writer) => adder(writer)('apiary', { name: 'Ana’s' }))
    await once(line, 'answered')

    await app.session.signOut(first.account)
    const { account } = await app.signIn(ben)
    line.emit('released')
    await account.journal.write((writer) => adder(writer)('apiary', { name: 'Ben’s' }))
    await soon(() => account.journal.read((db) => db.$count(outbox))).toBe(0)

    expect(app.signedIn()).toBe(account)
    expect(await account.journal.read((db) => db.select().from(apiaries))).toMatchObject([
      { name: 'Ben’s' },
    ])
    expect(await namesOnServer(ben)).toEqual(['Ben’s'])
  },
)
