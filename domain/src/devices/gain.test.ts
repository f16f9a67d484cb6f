import { flow, meansOf } from '@broodbook/dev/testing/scale'
import { clamp, range } from 'es-toolkit'
import { describe, expect, it } from 'vitest'
import { scaleDays, weightChange, withoutOutliers, type Weighing } from '.'

const start = '2026-06-01T00:00:00.000Z'
const at = (hour: number) => new Date(Date.parse(start) + hour * 3_600_000).toISOString()
const changeIn = (readings: Weighing[]) => weightChange(scaleDays(readings))
const weightsOf = (readings: Weighing[]) => new Set(readings.map(({ weightKg }) => weightKg))

describe.each([
  ['half-hour means', 30, 1],
  ['six-hour means', 360, 1],
  ['a reading every 12 hours', 10, 72],
  ['a reading a day', 10, 144],
])('over 30 days of %s', (_how, minutes, every) => {
  const changeOf = (kgAt: (hour: number) => number) =>
    changeIn(
      meansOf(kgAt, { start, days: 30, minutes }).filter((_one, index) => index % every === 0),
    )

  it.each([6, 3.5, -12])('a step of %d kg is no gain, at whatever hour it comes', (kg) => {
    const gains = range(19).map(
      (turn) => changeOf((hour) => (hour < 15 * 24 + turn * 1.25 ? 40 : 40 + kg))?.kg,
    )

    expect(new Set(gains)).toEqual(new Set([0]))
  })

  it('a flow of 4.5 kg a day for four days counts in full', () => {
    const change = changeOf((hour) => 40 + flow(4.5, clamp(hour - 240, 0, 96)))

    expect(change).toMatchObject({ kg: 18, days: 30, hasSteps: false })
  })

  it('a super put on in a flow costs at most that day’s gain', () => {
    const change = changeOf((hour) => 40 + flow(1, hour) + (hour < 15 * 24 + 14 ? 0 : 6))

    expect(change?.kg).toBeGreaterThanOrEqual(29)
    expect(change?.kg).toBeLessThanOrEqual(30)
  })

  it('eating 100 g a day is a loss', () => {
    expect(changeOf((hour) => 40 - hour / 240)?.kg).toBe(-3)
  })
})

describe('40 kg, off for 12 hours, one reading of 43, then 40', () => {
  const readings = [...range(0, 25), ...range(36, 73)].map((hour) => ({
    at: at(hour),
    weightKg: hour === 36 ? 43 : 40,
  }))

  it('is no gain', () => {
    expect(changeIn(readings)).toMatchObject({ kg: 0, hasSteps: false })
  })

  it('has the 43 as an outlier', () => {
    expect(weightsOf(withoutOutliers(readings))).toEqual(new Set([40]))
  })
})

it.each([
  ['a super lifted off for an hour', (hour: number) => (hour > 30.2 && hour < 31.2 ? 25 : 40)],
  ['a fall to zero', (hour: number) => (hour > 30.2 ? 0 : 40)],
])('takes no reading of %s for the hive’s weight', (_what, kgAt) => {
  const readings = meansOf(kgAt, { start, days: 2, minutes: 30 })

  expect(weightsOf(withoutOutliers(readings))).toEqual(new Set([40]))
})

it('tells no change from less than a day', () => {
  expect(changeIn([0, 6, 12, 18].map((hour) => ({ at: at(hour), weightKg: 40 })))).toBeNull()
})
