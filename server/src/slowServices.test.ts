import { BEEP_LOGIN, likeBeep } from '@broodbook/dev/loopback/beep'
import { startService, type Answered } from '@broodbook/dev/loopback/service'
import { newKeeper, type Keeper } from '@broodbook/dev/testing/keeper'
import { creation } from '@broodbook/dev/testing/records'
import { startServer } from '@broodbook/dev/testing/server'
import { aSummary } from '@broodbook/dev/testing/summary'
import { range } from 'es-toolkit'
import { afterAll, expect, it, vi } from 'vitest'
import { languageModelFrom, modelSettings } from './assistant'
import { beep } from './devices/beep'
import { openMeteo } from './weather/openMeteo'

/** As many as the pool has connections. */
const CALLS = 10
const PATIENCE_MS = 60_000

const service = await startService(likeBeep())
const server = await startServer({
  deviceProvider: beep(service.url, PATIENCE_MS),
  forecastSource: openMeteo({ url: service.url, timeoutMs: PATIENCE_MS }),
  languageModel: languageModelFrom(
    modelSettings.parse({ MODEL_URL: service.url, MODEL_NAME: 'small' }),
  ),
})
afterAll(() => Promise.all([server.stop(), service.stop()]))

const question = { question: 'Is H1 gentle?', summary: aSummary().summary }

type Call = (http: Keeper['http'], deviceId: string) => Promise<unknown>

// The forecast is asked for once for all, and one account has only ten links a minute.
it.each<[string, number, Call]>([
  ['a link to BEEP', CALLS - 1, (http) => http.post('/devices/link', BEEP_LOGIN)],
  ['BEEP’s devices', CALLS, (http) => http.get('/devices')],
  [
    'BEEP’s readings',
    CALLS,
    (http, id) => http.get(`/devices/${id}/readings?from=${new Date().toISOString()}`),
  ],
  ['the forecast', 1, (http) => http.get('/weather?lat=52&lon=5')],
  ['a model', CALLS, (http) => http.post('/assistant', question)],
])('lets an account sync and unlink while it waits for %s', async (_service, arriving, call) => {
  service.answer = likeBeep()
  const { http, sync } = await newKeeper(server)
  const [{ id }] = (await http.post('/devices/link', BEEP_LOGIN)).data.devices
  const stalled: ((answer: Answered) => void)[] = []
  service.answer = () => new Promise((resolve) => stalled.push(resolve))
  const waiting = Promise.all(range(CALLS).map(() => call(http, id)))
  await vi.waitUntil(() => stalled.length >= arriving, PATIENCE_MS)

  const { refused } = await sync([creation('apiary')])
  const { status } = await http.delete('/devices/link')

  expect([refused, status]).toEqual([[], 204])
  service.answer = () => ({ status: 503 })
  for (const answer of stalled) answer({ status: 503 })
  await waiting
})
