import { clientOf } from '@broodbook/dev/testing/keeper'
import { startServer } from '@broodbook/dev/testing/server'
import { privacyPolicy } from '@broodbook/domain/accounts'
import { LANGUAGES } from '@broodbook/domain/language'
import { afterAll, expect, it } from 'vitest'

const operator = 'Bees & Co <post@example.org>'
const server = await startServer({ operator })
afterAll(server.stop)
const visitor = clientOf(server)

it.each(LANGUAGES)(
  'shows anybody the app’s policy in the browser’s language: %s',
  async (language) => {
    const { data } = await visitor.get('/privacy', { headers: { 'accept-language': language } })

    const { sections } = privacyPolicy(language, 'https://broodbook.example', operator)
    for (const { text } of sections) expect(data).toContain(text)
    expect(data).toContain('https://broodbook.example/delete-account')
  },
)

it('names the operator, as text', async () => {
  const { data } = await visitor.get('/privacy')

  expect(data).toContain('Responsible for it: Bees &amp; Co &lt;post@example.org&gt;')
})

it('tells the app the operator before anybody signs in', async () => {
  expect((await visitor.get('/operator')).data).toEqual({ operator })
})
