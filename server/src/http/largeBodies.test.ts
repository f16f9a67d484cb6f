import { newGate, PATIENTLY } from '@broodbook/dev/testing/gate'
import { clientOf } from '@broodbook/dev/testing/keeper'
import { noop, range } from 'es-toolkit'
import fastify from 'fastify'
import { expect, it, onTestFinished } from 'vitest'
import { queueLargeBodies } from './largeBodies'

const LARGE = 2_000_000

/** A server at which Ana has five large requests, which it does not answer until the gate opens. */
async function busyWithAna(signal?: AbortSignal) {
  const gate = newGate()
  const app = fastify({ bodyLimit: 2 * LARGE, forceCloseConnections: true })
  let begun = 0
  app.addHook('onRequest', async (request) => {
    request.ownerId = request.url
    begun += 1
  })
  queueLargeBodies(app)
  app.post('/:owner', () => gate.pass().then(() => 'done'))
  const http = clientOf({ url: await app.listen({ host: '127.0.0.1', port: 0 }) })
  onTestFinished(() => app.close())

  const send = (owner, bytes, signal?) =>
    http.post(`/${owner}`, ['x'.repeat(bytes)], { signal }).then(({ data }) => data, noop)
  const replies = Promise.all(range(5).map(() => send('ana', LARGE, signal)))
  await expect.poll(() => [begun, gate.arrivals], PATIENTLY).toEqual([5, 2])
  return { gate, send, replies }
}

it('reads two large bodies of an account at a time, and the others in their turn', async () => {
  const { gate, replies } = await busyWithAna()

  gate.open()

  expect(await replies).toEqual(Array(5).fill('done'))
})

it.each([
  ['her small one', 'ana', 10],
  ['another account’s large one', 'ben', LARGE],
])('reads %s meanwhile', async (_what, owner, bytes) => {
  const { gate, send } = await busyWithAna()

  send(owner, bytes)

  await expect.poll(() => gate.arrivals, PATIENTLY).toBe(3)
})

it('frees the turns of requests that were cut off', async () => {
  const phone = new AbortController()
  const { gate, send } = await busyWithAna(phone.signal)

  phone.abort()
  gate.open()

  expect(await send('ana', LARGE)).toBe('done')
})
