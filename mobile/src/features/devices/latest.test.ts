import { aDevice } from '@broodbook/dev/memoryServer/devices'
import { adder, emptyJournal } from '@broodbook/dev/testing/journal'
import type { Device } from '@broodbook/domain/devices'
import { randomUUID } from 'node:crypto'
import { expect, it } from 'vitest'
import { putRows, readings } from '@/core/journal'
import { readLatest } from './latest'
import { readMonitoring } from './monitoring'
import { pointsOf } from './points'
import { putDevices } from './store'

const at = (hour: number) => new Date(2026, 5, 1, hour).toISOString()
const [H1, H2] = [randomUUID(), randomUUID()]

/** A scale that moved from H1 to H2 at hour 30. Each reading's weight is its hour. */
async function movedScale(calibration: Device['calibration'] = 'calibrated') {
  const assignments = [
    { hiveId: H1, from: null, until: at(30) },
    { hiveId: H2, from: at(30), until: null },
  ]
  const scale = aDevice({ hiveId: H2, assignments, calibration })
  const rows = [1, 2, 29, 30, 31].map((hour) => ({
    deviceId: scale.id,
    at: at(hour),
    minutes: 60,
    weightKg: hour,
    tempC: hour === 31 ? null : 34.6,
  }))
  const journal = await emptyJournal()
  await journal.write(async (writer) => {
    const { db } = writer
    const { id: apiaryId } = await adder(writer)('apiary')
    for (const id of [H1, H2]) await adder(writer)('hive', { id, apiaryId })
    await putDevices(db, [scale])
    await putRows(db, readings, rows)
  })
  return journal
}

async function weightsOf(hiveId: string) {
  const { sources } = await (await movedScale()).read((db) => readMonitoring(db, hiveId, at(0)))
  return sources.flatMap((source) => pointsOf(source.readings, 'weightKg'))
}

it.each([
  ['its first hive', H1, [1, 2, 29]],
  ['its second hive', H2, [30, 31]],
])('charts for %s what the scale read there', async (_which, hiveId, weights) => {
  expect((await weightsOf(hiveId)).map(({ value }) => value)).toEqual(weights)
})

it('marks the day with no readings as a gap', async () => {
  expect((await weightsOf(H1)).map(({ afterGap }) => afterGap)).toEqual([false, false, true])
})

it('gives each hive the last weight that was read there', async () => {
  const { weights } = await (await movedScale()).read(readLatest)

  expect([weights.get(H1)?.value, weights.get(H2)?.value]).toEqual([29, 31])
})

it('takes no weight from an uncalibrated scale', async () => {
  const { weights } = await (await movedScale('needed')).read(readLatest)

  expect(weights.size).toBe(0)
})

it('gives the last temperature only to the hive that has the device now', async () => {
  const { temperatures } = await (await movedScale()).read(readLatest)

  expect([...temperatures]).toEqual([[H2, { at: at(30), value: 34.6 }]])
})
