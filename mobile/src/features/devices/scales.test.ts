import { DEFAULT_PREFERENCES } from '@broodbook/domain/accounts'
import { hiveOnScale } from '@broodbook/dev/testing/hiveOnScale'
import { adder } from '@broodbook/dev/testing/journal'
import { meansOf } from '@broodbook/dev/testing/scale'
import type { Device } from '@broodbook/domain/devices'
import { describe, expect, it } from 'vitest'
import { readFigures, readHiveSummaries, withAttention } from '@/core/data'
import { readLatest } from './latest'
import { readMonitoring } from './monitoring'
import { lineOf } from './scaleLines'

/** Hours count from midnight on 20 May, where the test runs. */
const at = (hour: number) => new Date(2026, 4, 20, hour).toISOString()
const NOW = new Date(at(72))

async function hiveReading(kgAt: (hour: number) => number, scale?: Partial<Device>, lat?: number) {
  const hive = await hiveOnScale(scale, lat)
  const { journal, hiveId } = hive
  await hive.receive(meansOf(kgAt, { start: at(0), days: 3, minutes: 30 }))
  return {
    ...hive,
    monitoring: () => journal.read((db) => readMonitoring(db, hiveId, at(0))),
    reasons: async () =>
      withAttention(await journal.read(readHiveSummaries), DEFAULT_PREFERENCES, NOW)[0]?.reasons,
  }
}

describe('a hive that loses 2 kg at 13:00 on 20 May', () => {
  const swarms = (hour: number) => (hour < 13 ? 45 : 43)

  it('needs attention', async () => {
    expect(await (await hiveReading(swarms)).reasons()).toContain('mayHaveSwarmed')
  })

  it('is named by the assistant too', async () => {
    const { ask } = await hiveReading(swarms)

    expect(await ask({ measure: 'attention', operation: 'with' }, NOW)).toContain(
      'H1: May have swarmed',
    )
  })

  it.each([
    ['in the south', {}, -41],
    ['on an uncalibrated scale', { calibration: 'needed' }, 52],
    ['because its scale is calibrated then', { calibratedAt: at(13) }, 52],
  ] as const)('is not suspected %s', async (_where, scale, lat) => {
    expect(await (await hiveReading(swarms, scale, lat)).reasons()).not.toContain('mayHaveSwarmed')
  })

  it.each([
    ['inspection', { at: at(60) }, false],
    ['inspection', { at: at(-10) }, true],
    ['event', { at: at(18), kind: 'harvest', honeyKg: 2, frames: 1 }, false],
    ['event', { at: at(18), kind: 'note', note: 'Thundery' }, true],
  ] as const)('after the %s %j, is suspected: %s', async (type, fields, isSuspected) => {
    const { journal, hiveId, reasons } = await hiveReading(swarms)

    await journal.write((writer) => adder(writer)(type, { hiveId, ...fields }))

    expect((await reasons())?.includes('mayHaveSwarmed')).toBe(isSuspected)
  })

  it('is cleared when later readings show the bees back by the evening', async () => {
    const { receive, reasons } = await hiveReading(swarms)

    await receive(
      meansOf((hour) => (hour < 18 ? swarms(hour) : 45), { start: at(0), days: 3, minutes: 30 }),
    )

    expect(await reasons()).not.toContain('mayHaveSwarmed')
  })
})

describe('a scale that read 2 kg too little until it was calibrated', () => {
  const calibrated = (hour: number) =>
    hiveReading((time) => (time < hour ? 38 : 40), { calibratedAt: at(hour) })

  it('keeps the earlier readings marked', async () => {
    const [line] = (await (await calibrated(30)).monitoring()).sources.map(lineOf)

    expect(line?.uncalibrated.at(-1)?.at).toBe(at(30))
    expect(new Set(line?.points.map(({ value }) => value))).toEqual(new Set([40]))
  })

  it('counts its gain only from then', async () => {
    expect((await (await calibrated(40)).monitoring()).change).toMatchObject({ kg: 0, days: 1 })
  })

  it('gives no weight until it has read again', async () => {
    expect((await (await calibrated(80)).journal.read(readLatest)).weights.size).toBe(0)
  })
})

it.each([
  ['falls to zero', (hour: number) => (hour < 60 ? 40 : 0), true],
  ['has its hive back', (hour: number) => (hour < 60 ? 0 : 40), false],
])('tells whether a scale that %s must be checked', async (_what, kgAt, isEmpty) => {
  const { journal, hiveId } = await hiveReading(kgAt)

  expect((await journal.read(readLatest)).emptyScales.has(hiveId)).toBe(isEmpty)
})

describe('a hive whose scale reads 40 kg until hour 72', () => {
  const restocked = { at: at(80), kind: 'colonyChange', change: 'restocked' } as const

  it.each([
    ['an earlier inspection', 'inspection', { at: at(10), weightKg: 35 }, 40],
    ['a later inspection', 'inspection', { at: at(80), weightKg: 35 }, 35],
    ['a later weighing', 'weighing', { at: at(80), weightKg: 36 }, 36],
    ['new bees since', 'event', restocked, undefined],
  ] as const)(
    'has one weight in list, table and chart, with %s',
    async (_what, type, given, kg) => {
      const { journal, hiveId, monitoring } = await hiveReading(() => 40)
      await journal.write((writer) => adder(writer)(type, { hiveId, ...given }))

      const inList = (await journal.read(readLatest)).weights.get(hiveId)
      const inTable = (await journal.read((db) => readFigures(db))).get(hiveId)?.weightKg
      const { latest } = await monitoring()

      expect([inList?.value, inTable?.value, latest?.value]).toEqual([kg, kg, kg])
    },
  )
})

it('takes no weight from an empty scale', async () => {
  const { journal, hiveId, monitoring } = await hiveReading((hour) => (hour < 60 ? 40 : 0))
  await journal.write((writer) => adder(writer)('weighing', { hiveId, at: at(5), weightKg: 41 }))

  expect((await monitoring()).latest).toEqual({ at: at(5), value: 41 })
})

it('charts an apiary’s weighings along with the weights of inspections', async () => {
  const { journal, hiveId, monitoring } = await hiveReading(() => 40)
  await journal.write(async (writer) => {
    await adder(writer)('inspection', { hiveId, at: at(9), weightKg: 39 })
    await adder(writer)('weighing', { hiveId, at: at(5), weightKg: 41 })
  })

  expect((await monitoring()).byHand.map(({ weightKg }) => weightKg)).toEqual([41, 39])
})
