import { randomUUID } from 'node:crypto'
import { EventEmitter, once } from 'node:events'
import { readdir } from 'node:fs/promises'
import { AxiosError } from 'axios'
import { afterAll, describe, expect, it } from 'vitest'
import { clientOf, newKeeper, type Keeper } from '../testing/keeper'
import { startServer } from '../testing/server'
import { overHttp } from './adapters'
import { newHandset, startApp, type App } from './apps'
import { addApiary, apiaryNames, soon, syncFully } from './appSteps'

const server = await startServer()
afterAll(() => server.stop())

const endTokenOf = (app: App) => clientOf(server, app.login()?.token).post('/auth/logout', {})

async function namesOnServer(keeper: Keeper) {
  return (await keeper.sync()).records.map(({ fields }) => fields.name)
}

it('signs out on a 401, and sends the unsent work at the next sign-in', async () => {
  const keeper = await newKeeper(server)
  const app = await startApp(newHandset(server))
  const account = await app.signIn(keeper)
  await endTokenOf(app)

  await addApiary(account, 'Orchard')
  await soon(app.login).toBeNull()
  expect(await namesOnServer(keeper)).toEqual([])

  await syncFully(await app.signIn(keeper))
  expect(await namesOnServer(keeper)).toEqual(['Orchard'])
})

it.each(['its records', 'a 401'])(
  'keeps a second account apart when the first one’s sync comes back late with %s',
  async (answer) => {
    const [ana, ben] = [await newKeeper(server), await newKeeper(server)]
    const line = new EventEmitter()
    const handset = newHandset(server, async (config) => {
      if (!String(config.data).includes('Ana')) return overHttp(config)
      const response = overHttp(config)
      await Promise.allSettled([response])
      line.emit('answered')
      await once(line, 'released')
      return response
    })
    const app = await startApp(handset)
    const first = await app.signIn(ana)
    if (answer === 'a 401') await endTokenOf(app)
    await addApiary(first, 'Ana’s')
    await once(line, 'answered')

    await app.session.signOut(first)
    const second = await app.signIn(ben)
    line.emit('released')
    await addApiary(second, 'Ben’s')
    await syncFully(second)

    expect(app.account()).toBe(second)
    expect(await apiaryNames(second)).toEqual(['Ben’s'])
    expect(await namesOnServer(ben)).toEqual(['Ben’s'])
  },
)

it('ends the token of an offline sign-out when the app next runs with a signal', async () => {
  const handset = newHandset(server, () => Promise.reject(new AxiosError('Network Error')))
  const app = await startApp(handset)
  const account = await app.signIn(await newKeeper(server))
  const withToken = clientOf(server, app.login()?.token)
  await app.session.signOut(account)
  await app.session.close()
  expect((await withToken.get('/account')).status).toBe(200)

  await startApp({ ...handset, server: { url: server.url, adapter: overHttp } })

  await soon(() => handset.secrets.getItem('spent-tokens')).toBe('[]')
  expect((await withToken.get('/account')).status).toBe(401)
})

it('forgets a signed-out token that the server had already ended', async () => {
  const handset = newHandset(server)
  const app = await startApp(handset)
  const account = await app.signIn(await newKeeper(server))
  await endTokenOf(app)

  await app.session.signOut(account)

  await soon(() => handset.secrets.getItem('spent-tokens')).toBe('[]')
})

it('learns of an address that was changed on another phone', async () => {
  const keeper = await newKeeper(server)
  const app = await startApp(newHandset(server))
  const account = await app.signIn(keeper)
  await keeper.http.post('/account/email', { email: 'ana@example.org', password: keeper.password })

  account.sync.request()

  await soon(() => app.login()?.email).toBe('ana@example.org')
})

describe('an account that was deleted elsewhere', () => {
  async function phoneThatHasHeard() {
    const keeper = await newKeeper(server)
    const handset = newHandset(server)
    const app = await startApp(handset)
    const account = await app.signIn(keeper)
    await account.photos.write(randomUUID(), new Uint8Array(8))
    await keeper.http.delete('/account')
    await addApiary(account, 'Orchard')
    await soon(() => app.login()?.hold).toBe('deleted')
    return { keeper, handset, app }
  }

  it('keeps its journal open for an export, also after a restart', async () => {
    const { handset, app } = await phoneThatHasHeard()
    await app.session.close()

    const restarted = await startApp(handset)

    expect(restarted.login()?.hold).toBe('deleted')
    expect(await apiaryNames(restarted.account())).toEqual(['Orchard'])
  })

  it('leaves no file and no address once it is erased', async () => {
    const { keeper, handset, app } = await phoneThatHasHeard()

    await app.session.erase(app.account())

    expect(await readdir(handset.folder, { recursive: true })).toEqual([keeper.id])
    expect(await handset.storage.getItem('journal owners')).toBe('{}')
    expect(await handset.secrets.getItem('login')).toBeNull()
  })

  it('comes up again if erasing it was cut off', async () => {
    const { handset, app } = await phoneThatHasHeard()
    handset.removeTemporaryFiles = () => Promise.reject(new Error('Killed'))
    await expect(app.session.erase(app.account())).rejects.toThrow('Killed')

    expect((await startApp(handset)).login()?.hold).toBe('deleted')
  })
})
