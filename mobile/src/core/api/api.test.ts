import { expect, it } from 'vitest'
import { z } from 'zod'
import { createApi } from './api'
import { Mismatch, Unreachable } from './failures'

function callAnswered(data: unknown) {
  const adapter = async (config) => ({ config, data, status: 200, headers: {} })
  return createApi({ url: '', adapter })(z.object({ cursor: z.string() }), { url: '/sync' })
}

it('calls a reply that does not fit the contract a mismatch, and says where', async () => {
  const error = await callAnswered('{"cursor":7}').catch((thrown) => thrown)

  expect(error).toBeInstanceOf(Mismatch)
  expect(error.cause.issues).toMatchObject([{ path: ['cursor'] }])
})

it.each(['<h1>Log in</h1>', '{"cursor":"cut o', ''])(
  'takes the reply %j as no signal',
  async (data) => {
    await expect(callAnswered(data)).rejects.toBeInstanceOf(Unreachable)
  },
)
