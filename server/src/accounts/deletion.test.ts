import { busyKeeper } from '@broodbook/dev/testing/api/busyKeeper'
import { newMailbox } from '@broodbook/dev/testing/api/mailbox'
import { picture, upload } from '@broodbook/dev/testing/api/photos'
import { storedAbout } from '@broodbook/dev/testing/api/stored'
import { clientOf, newKeeper, type Keeper } from '@broodbook/dev/testing/keeper'
import { startServer } from '@broodbook/dev/testing/server'
import { range } from 'es-toolkit'
import { afterAll, describe, expect, it } from 'vitest'
import { deleteAccount } from './deletion'

const mailbox = newMailbox()
const server = await startServer({ mailer: mailbox })
afterAll(server.stop)
const visitor = clientOf(server)

async function keeperInEveryTable() {
  const keeper = await busyKeeper(server)
  const { email } = keeper
  await Promise.all([mailbox.next(), visitor.post('/auth/reset', { email })])
  return keeper
}

async function tracesOf(keeper: Keeper) {
  return Object.values(await storedAbout(server, keeper)).flat()
}

function submitPage({ email, password }: Keeper, changed: object = {}) {
  const form = new URLSearchParams({ email, password, confirmation: 'DELETE', ...changed })
  return visitor.post('/delete-account', form)
}

it('is tried on an account that has something in every table that names an account', async () => {
  const stored = await storedAbout(server, await keeperInEveryTable())

  expect(
    Object.keys(stored)
      .filter((table) => stored[table]?.length === 0)
      .sort(),
  ).toEqual(['deleted_sessions', 'leftovers'])
})

it.each([
  ['the app', (keeper: Keeper) => keeper.http.delete('/account')],
  ['the web page', (keeper: Keeper) => submitPage(keeper)],
])('from %s leaves nothing of the account, and all of another', async (_where, remove) => {
  const leaving = await keeperInEveryTable()
  const staying = await keeperInEveryTable()
  const before = await storedAbout(server, staying)

  await remove(leaving)

  expect(await tracesOf(leaving)).toEqual([])
  expect(await storedAbout(server, staying)).toEqual(before)
})

it('frees the address for a new, empty account', async () => {
  const { http, email, password } = await busyKeeper(server)
  expect((await http.delete('/account')).status).toBe(204)

  const { data } = await visitor.post('/auth/signup', { email, password })

  const synced = await clientOf(server, data.token).post('/sync', { changes: [] })
  expect(synced.data.records).toEqual([])
})

it('leaves no photo that was being uploaded meanwhile', async () => {
  const keeper = await newKeeper(server)
  const uploads = range(12).map(() => upload(keeper, picture(1200, 900)))
  await Promise.race(uploads)

  await Promise.all([keeper.http.delete('/account'), ...uploads])

  expect(await tracesOf(keeper)).toEqual([])
})

it('keeps the account for another try if its photos cannot be removed', async () => {
  const keeper = await newKeeper(server)
  const { database, photoStore } = server.services
  const stuck = { ...photoStore, removeAll: () => Promise.reject(new Error('Read-only disk')) }

  await expect(deleteAccount({ database, photoStore: stuck }, keeper.id)).rejects.toThrow()

  expect((await keeper.http.get('/account')).status).toBe(200)
})

describe('the web page', () => {
  it.each([
    [{ password: 'a guess' }, 'The e-mail or password is wrong'],
    [{ confirmation: 'yes' }, 'Type the word DELETE'],
  ])('deletes nothing for %o', async (changed, message) => {
    const keeper = await newKeeper(server)

    expect((await submitPage(keeper, changed)).data).toContain(message)
    expect((await keeper.http.get('/account')).status).toBe(200)
  })

  it('gives typed text back as text', async () => {
    const keeper = await newKeeper(server)

    const { data } = await submitPage(keeper, { email: '"><b>bees</b>' })

    expect(data).toContain('value="&quot;&gt;&lt;b&gt;bees&lt;/b&gt;"')
  })

  it('never gives the password back', async () => {
    const keeper = await newKeeper(server)

    const { data } = await submitPage(keeper, { confirmation: 'no' })

    expect(data).not.toContain(keeper.password)
  })

  it('speaks the first of the browser’s languages that it knows', async () => {
    const headers = { 'accept-language': 'nl-BE, fr-BE;q=0.8, en;q=0.5' }

    const { data } = await visitor.get('/delete-account', { headers })

    expect(data).toContain('<h1>Supprimer votre compte</h1>')
  })
})
