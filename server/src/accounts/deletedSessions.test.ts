import { everythingStored } from '@broodbook/dev/testing/api/stored'
import { clientOf, newKeeper } from '@broodbook/dev/testing/keeper'
import { startServer } from '@broodbook/dev/testing/server'
import { afterAll, expect, it, onTestFinished } from 'vitest'
import { buildServer } from '../server'
import { deleteAccount } from './deletion'
import { startSession } from './sessions'
import { hashToken, newToken } from './tokens'

const server = await startServer()
afterAll(server.stop)
const { database } = server.services

async function answerTo(token: string) {
  const { status, data } = await clientOf(server, token).post('/sync', { changes: [] })
  return [status, data.code]
}

it('tells each phone of a deleted account, as often as it asks', async () => {
  const keeper = await newKeeper(server)
  const otherPhone = await startSession(database, keeper.id)

  await keeper.http.delete('/account')

  for (const token of [keeper.token, otherPhone, otherPhone]) {
    expect(await answerTo(token)).toEqual([401, 'account_deleted'])
  }
})

it('tells a request that was under way', async () => {
  const keeper = await newKeeper(server)
  const transactionFor: typeof database.transactionFor = (ownerId, work) =>
    keeper.http.delete('/account').then(() => database.transactionFor(ownerId, work))
  const app = await buildServer({ ...server.services, database: { ...database, transactionFor } })
  onTestFinished(() => app.close())

  const reply = await app.inject({
    method: 'PATCH',
    url: '/account',
    headers: { authorization: `Bearer ${keeper.token}` },
    body: { locale: 'de' },
  })

  expect([reply.statusCode, reply.json().code]).toEqual([401, 'account_deleted'])
})

it('does not say it of a token that it does not know', async () => {
  await (await newKeeper(server)).http.delete('/account')

  expect(await answerTo(newToken())).toEqual([401, 'unauthorized'])
})

it('takes two deletions at the same moment, as a double tap on the web page sends', async () => {
  const { id, token } = await newKeeper(server)

  await Promise.all([deleteAccount(server.services, id), deleteAccount(server.services, id)])

  expect(await answerTo(token)).toEqual([401, 'account_deleted'])
})

it('keeps only the token’s hash', async () => {
  const keeper = await newKeeper(server)

  await keeper.http.delete('/account')

  expect((await everythingStored(server)).deleted_sessions).toContain(
    `(${hashToken(keeper.token)})`,
  )
})
