import { BEEP_LOGIN, BEEP_TOKEN, likeBeep } from '@broodbook/dev/loopback/beep'
import { startService } from '@broodbook/dev/loopback/service'
import { deletionOf } from '@broodbook/dev/testing/changes'
import { newKeeper } from '@broodbook/dev/testing/keeper'
import { creation } from '@broodbook/dev/testing/records'
import { startServer } from '@broodbook/dev/testing/server'
import type { ReadingsReply } from '@broodbook/domain/devices'
import { countBy } from 'es-toolkit'
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest'
import { beep } from './beep'

const MAY_DAY = { from: '2026-05-01T00:00:00Z', to: '2026-05-01T23:59:00Z' }
const SPRING = { from: '2026-04-01T00:00:00Z', to: '2026-06-01T00:00:00Z' }

const service = await startService(likeBeep())
const server = await startServer({ deviceProvider: beep(service.url) })
beforeEach(() => void (service.answer = likeBeep()))
afterAll(() => Promise.all([server.stop(), service.stop()]))

async function linkedKeeper() {
  const keeper = await newKeeper(server)
  const apiary = creation('apiary')
  const h1 = creation('hive', { apiaryId: apiary.id })
  const h2 = creation('hive', { apiaryId: apiary.id, name: 'H2' })
  await keeper.sync([apiary, h1, h2])
  const path = `/devices/${(await keeper.http.post('/devices/link', BEEP_LOGIN)).data.devices[0].id}`
  return {
    ...keeper,
    h1,
    h2,
    path,
    list: async () => (await keeper.http.get('/devices')).data,
    assign: (hiveId: string | null) => keeper.http.put(`${path}/hive`, { hiveId }),
    readings: (params = MAY_DAY) => keeper.http.get<ReadingsReply>(`${path}/readings`, { params }),
    stored: () =>
      Promise.all(
        ['device_links', 'devices', 'readings'].map((table) =>
          server.services.database.query(`select * from ${table} where owner_id = $1`, [keeper.id]),
        ),
      ),
  }
}

describe('a link', () => {
  it('is stored with neither the password nor a readable token', async () => {
    const stored = JSON.stringify(await (await linkedKeeper()).stored())

    expect(stored).toContain('Base north')
    expect(stored).not.toContain(BEEP_LOGIN.password)
    expect(stored).not.toContain(BEEP_TOKEN)
  })

  it('asks to be made again after the provider’s 401, and never passes it on', async () => {
    const keeper = await linkedKeeper()
    service.answer = () => ({ status: 401, json: { message: 'Unauthenticated.' } })

    expect(await keeper.list()).toMatchObject({
      problem: 'link_again',
      devices: [{ name: 'Base north' }],
    })
    expect(await keeper.readings()).toMatchObject({ status: 502, data: { code: 'link_again' } })
  })

  it('keeps its assignments when it is made again', async () => {
    const keeper = await linkedKeeper()
    await keeper.assign(keeper.h1.id)

    const { data } = await keeper.http.post('/devices/link', BEEP_LOGIN)

    expect(data.devices).toMatchObject([{ hiveId: keeper.h1.id }])
  })

  it.each(['/devices/link', '/account'])(
    'goes with its devices and readings on DELETE %s',
    async (path) => {
      const keeper = await linkedKeeper()
      await keeper.readings()

      expect((await keeper.http.delete(path)).status).toBe(204)
      expect(await keeper.stored()).toEqual([[], [], []])
    },
  )

  it('answers 503 when no provider is set up', async () => {
    const bare = await startServer({ deviceProvider: null })
    onTestFinished(bare.stop)

    const reply = await (await newKeeper(bare)).http.post('/devices/link', BEEP_LOGIN)

    expect(reply).toMatchObject({ status: 503, data: { code: 'not_configured' } })
  })
})

describe('a device', () => {
  it('has its move to another hive dated', async () => {
    const { assign, h1, h2 } = await linkedKeeper()
    await assign(h1.id)

    const [first, second] = (await assign(h2.id)).data.assignments

    expect(first).toEqual({ hiveId: h1.id, from: null, until: expect.any(String) })
    expect(second).toEqual({ hiveId: h2.id, from: first.until, until: null })
  })

  it('takes its readings along from the wrong hive', async () => {
    const { assign, h1, h2, http, path, list } = await linkedKeeper()
    await assign(h1.id)

    await http.put(`${path}/hive`, { hiveId: h2.id, takeReadingsFrom: h1.id })

    expect((await list()).devices).toMatchObject([
      { hiveId: h2.id, assignments: [{ hiveId: h2.id, from: null, until: null }] },
    ])
  })

  it('is on no hive once it is taken off', async () => {
    const { assign, h1, list } = await linkedKeeper()
    await assign(h1.id)
    await assign(null)

    expect((await list()).devices).toMatchObject([{ hiveId: null }])
  })

  it('is on no hive once its hive is deleted', async () => {
    const { assign, h1, list, sync } = await linkedKeeper()
    await assign(h1.id)

    await sync([deletionOf(h1)])

    expect((await list()).devices).toMatchObject([{ hiveId: null }])
  })

  it('outlives its removal at the provider only if it was on a hive', async () => {
    const [used, unused] = [await linkedKeeper(), await linkedKeeper()]
    await used.assign(used.h1.id)

    service.answer = likeBeep({ devices: { status: 404, json: 'no_devices_found' } })

    expect((await used.list()).devices).toHaveLength(1)
    expect((await unused.list()).devices).toHaveLength(0)
  })

  it('is a 404 to another account, even one that has the same scale at the provider', async () => {
    const [owner, other] = [await linkedKeeper(), await linkedKeeper()]

    expect((await other.http.get(`${owner.path}/readings`)).status).toBe(404)
    expect((await other.http.put(`${owner.path}/hive`, { hiveId: null })).status).toBe(404)
  })

  it('cannot go on another account’s hive', async () => {
    const [owner, other] = [await linkedKeeper(), await linkedKeeper()]

    expect((await owner.assign(other.h1.id)).status).toBe(404)
  })
})

describe('readings', () => {
  it.each([
    ['the same period', [MAY_DAY, MAY_DAY]],
    ['longer means after shorter', [MAY_DAY, SPRING]],
    ['shorter means after longer', [SPRING, MAY_DAY]],
  ])('hold each half hour once, after fetching %s', async (_what, periods) => {
    const { readings } = await linkedKeeper()
    for (const period of periods) await readings(period)
    service.answer = likeBeep({ measurements: { status: 500, json: 'sensor-no-data-error' } })

    const { data } = await readings(MAY_DAY)

    expect(countBy(data.readings, ({ minutes }) => minutes)).toEqual({ 30: 48 })
  })

  it('take the new value of a mean that has filled since', async () => {
    const { readings } = await linkedKeeper()
    await readings()
    const measurements = [{ time: MAY_DAY.from, weight_kg: 42 }]
    service.answer = likeBeep({
      measurements: { json: { id: 17, resolution: '30m', measurements } },
    })

    expect((await readings()).data.readings[0]).toMatchObject({
      at: '2026-05-01T00:00:00.000Z',
      weightKg: 42,
    })
  })

  it('are served from the store while the provider is down', async () => {
    const { readings } = await linkedKeeper()
    await readings()
    service.answer = () => ({ status: 503 })

    expect((await readings()).data).toMatchObject({
      problem: 'upstream_failed',
      readings: { length: 48 },
    })
  })

  it('are refused for a period that ends before it begins', async () => {
    const { readings } = await linkedKeeper()

    expect((await readings({ from: SPRING.to, to: SPRING.from })).status).toBe(422)
  })
})
