import { randomUUID } from 'node:crypto'
import { examplesFor } from '@broodbook/dev/testing/api/examples'
import { linkIn, newMailbox } from '@broodbook/dev/testing/api/mailbox'
import { requestFor, routesOf, validInput } from '@broodbook/dev/testing/api/routes'
import { newKeeper } from '@broodbook/dev/testing/keeper'
import { startServer } from '@broodbook/dev/testing/server'
import { afterAll, beforeEach, expect, it } from 'vitest'

let log = ''
const mailbox = newMailbox()
const server = await startServer({
  log: { write: (line) => void (log += line) },
  mailer: {
    async send(mail) {
      await mailbox.send(mail)
      const refusal = new Error(`550 Refused as spam: ${mail.text}`)
      throw Object.assign(refusal, { command: 'DATA', responseCode: 550 })
    },
  },
  forecastSource: {
    // As an HTTP client's error does, this one carries its request.
    hoursAt: (params) => Promise.reject(Object.assign(new Error('No forecast'), { params })),
  },
})
afterAll(server.stop)
beforeEach(() => void (log = ''))

it.each(routesOf(server.app))(
  'logs $name with no password, token or coordinates',
  async (route) => {
    const keeper = await newKeeper(server)
    const request = requestFor(
      route,
      validInput(route, examplesFor(keeper, randomUUID())),
      keeper.token,
    )

    await server.app.inject({ ...request, payload: `broken${request.payload}` })
    await server.app.inject({ ...request, url: `/nowhere${request.url}` })
    await server.app.inject(request)

    expect(log).toContain(`"route":"${route.path.replace(/\{(\w+)\}/g, ':$1')}"`)
    for (const secret of [keeper.password, keeper.token, keeper.email])
      expect(log).not.toContain(secret)
    expect(log.replace(/"responseTime":[\d.]+/g, '')).not.toMatch(/52\.(09|1)|5\.1/)
  },
)

it('logs no reset token, even when the mail server quotes it', async () => {
  const { http, email } = await newKeeper(server)
  const [mail] = await Promise.all([mailbox.next(), http.post('/auth/reset', { email })])
  const link = linkIn(mail)

  await http.get(link)
  await http.post(link, new URLSearchParams({ password: 'a new password' }))

  expect(log).toContain('A mail could not be sent.')
  expect(log).not.toContain(link.split('=')[1])
})
