import { beep } from '@broodbook/server/devices/beep/index'
import { range } from 'es-toolkit'
import { afterAll, expect, it, vi } from 'vitest'
import type { Api } from '@/core/api'
import { readings } from '@/core/journal'
import { pointsOf } from '@/features/devices/points'
import { BUSY_PAUSE_MS, poll } from '@/features/devices/poll'
import { BASE_NORTH, BEEP_LOGIN, likeBeep } from '../loopback/beep'
import { startService } from '../loopback/service'
import { emptyJournal } from '../testing/journal'
import { newKeeper } from '../testing/keeper'
import { startServer } from '../testing/server'

const service = await startService(likeBeep())
const server = await startServer({ deviceProvider: beep(service.url) })
afterAll(async () => {
  vi.useRealTimers()
  await Promise.all([server.stop(), service.stop()])
})

/** A phone whose keeper has so many scales at BEEP, each reporting every so many hours. */
async function phoneWithScales(count: number, hours: number) {
  const scales = range(count).map((id) => ({
    ...BASE_NORTH,
    id,
    measurement_interval_min: hours * 60,
    sends: (time: string) => (new Date(time).getUTCHours() % hours === 0 ? { weight_kg: 41 } : {}),
  }))
  service.answer = likeBeep({}, scales)
  const { http } = await newKeeper(server)
  await http.post('/devices/link', BEEP_LOGIN)
  const journal = await emptyJournal()
  const api: Api = async (reply, request) => reply.parse((await http.request(request)).data)
  return { journal, poll: () => poll({ api, journal }, new Date()) }
}

it.each([12, 24])('draws no gaps for a scale that reports every %i hours', async (hours) => {
  const phone = await phoneWithScales(1, hours)
  await phone.poll()

  const stored = await phone.journal.read((db) => db.select().from(readings).orderBy(readings.at))

  expect(stored.length).toBeGreaterThanOrEqual(89)
  expect(pointsOf(stored, 'weightKg').filter(({ afterGap }) => afterGap)).toEqual([])
})

it('gets the history of 40 scales in two of BEEP’s minutes, with no failure', async () => {
  vi.setSystemTime(Date.now())
  const phone = await phoneWithScales(40, 24)

  const first = await phone.poll()
  vi.setSystemTime(Date.now() + BUSY_PAUSE_MS)
  const second = await phone.poll()

  expect([first, second]).toEqual(['busy', null])
  expect(
    await phone.journal.read((db) => db.selectDistinct({ id: readings.deviceId }).from(readings)),
  ).toHaveLength(40)
})
