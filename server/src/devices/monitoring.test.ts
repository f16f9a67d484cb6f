import {
  BASE_NORTH,
  BEEP_LOGIN,
  beepWith,
  likeBeep,
  WEIGHT_DEFINITION,
} from '@broodbook/dev/loopback/beep'
import { startService, type Answered } from '@broodbook/dev/loopback/service'
import { newKeeper } from '@broodbook/dev/testing/keeper'
import { startServer } from '@broodbook/dev/testing/server'
import { afterAll, beforeEach, describe, expect, it } from 'vitest'
import { beep } from './beep'

let log = ''
const service = await startService(likeBeep())
const server = await startServer({
  deviceProvider: beep(service.url),
  log: { write: (line) => void (log += line) },
})
beforeEach(() => void (service.answer = likeBeep()))
afterAll(() => Promise.all([server.stop(), service.stop()]))

async function linked() {
  const { http } = await newKeeper(server)
  const [{ id }] = (await http.post('/devices/link', BEEP_LOGIN)).data.devices
  return {
    device: async () => (await http.get('/devices')).data.devices[0],
    async readingOn(day: string) {
      const params = { from: `2026-${day}T00:00:00Z`, to: `2026-${day}T23:59:00Z` }
      return (await http.get(`/devices/${id}/readings`, { params })).data.readings[0]
    },
  }
}

it('keeps a stored weight when a later reply has none', async () => {
  const { readingOn } = await linked()
  await readingOn('05-01')
  service.answer = beepWith({ sends: () => ({ t_i: 35 }) })

  expect(await readingOn('05-01')).toMatchObject({ weightKg: 41.25, tempC: 35 })
})

describe('the hive’s temperature', () => {
  it('is a gap, and not the air’s, when its probe is silent for a whole reply', async () => {
    const { readingOn } = await linked()
    await readingOn('05-01')
    service.answer = beepWith({ sends: () => ({ weight_kg: 42, t: 12 }) })

    expect(await readingOn('05-20')).toMatchObject({ weightKg: 42, tempC: null })
  })

  it('loses what a probe has read once the keeper marks it as outside', async () => {
    const { readingOn } = await linked()
    await readingOn('05-01')
    service.answer = beepWith({ sensor_definitions: [{ output_abbr: 't_i', inside: false }] })
    await readingOn('05-20')
    service.answer = () => ({ status: 503 })

    expect(await readingOn('05-01')).toMatchObject({ weightKg: 41.25, tempC: null })
  })
})

describe('a scale that last read on 1 June', () => {
  const defined = (given: object) =>
    beepWith({ sensor_definitions: [{ ...WEIGHT_DEFINITION, ...given }] })

  it.each([
    ['2026-06-02 10:00:00', '2026-06-02T10:00:00.000Z'],
    ['2026-01-01 10:00:00', '2026-06-01T09:45:12.000Z'],
  ])(
    'and then gets its first calibration, dated %s, is trusted from %s',
    async (updated_at, from) => {
      service.answer = defined({ multiplier: null })
      const { device } = await linked()
      service.answer = defined({ updated_at })
      await device()

      expect(await device()).toMatchObject({ calibration: 'calibrated', calibratedAt: from })
    },
  )

  it('keeps its trusted past when its calibration is adjusted', async () => {
    const { device } = await linked()
    service.answer = defined({ offset: 81_300, updated_at: '2026-06-02 10:00:00' })

    expect((await device()).calibratedAt).toBe('2026-03-02T14:00:00.000Z')
  })
})

describe('the log', () => {
  it.each<[string, Answered]>([
    ['BEEP answered 503', { status: 503 }],
    ['BEEP refused the token with 401', { status: 401 }],
    ['BEEP’s reply was malformed at /0/id', { json: [{}] }],
  ])('says “%s”', async (cause, devices) => {
    const { device } = await linked()
    service.answer = likeBeep({ devices })
    log = ''

    await device()

    expect(log).toContain(cause)
  })

  it.each(['login', 'measurement_types_available'])(
    'says why %s failed in linking',
    async (path) => {
      service.answer = likeBeep({ [path]: { status: 504 } }, [
        { ...BASE_NORTH, sensor_definitions: [] },
      ])
      log = ''

      await (await newKeeper(server)).http.post('/devices/link', BEEP_LOGIN)

      expect(log).toContain('BEEP answered 504')
    },
  )
})
