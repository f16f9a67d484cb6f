import { range } from 'es-toolkit'
import { expect, it } from 'vitest'
import { dayTicks } from './dayTicks'
import { stretchesOf } from './timeSeries'
import { valueAxis } from './valueAxis'

const point = (hour: number) => ({ at: new Date(hour * 3_600_000).toISOString(), value: hour })

it.each([
  [
    [41.3, 48.2],
    [40, 42, 44, 46, 48, 50],
  ],
  [
    [-7, 9],
    [-10, -5, 0, 5, 10],
  ],
  [[], [0, 0.5, 1, 1.5, 2]],
])('puts %j on an axis of round numbers', (values, ticks) => {
  expect(valueAxis(values, 2).ticks).toEqual(ticks)
})

it('leaves room below a lone value', () => {
  expect(valueAxis([88.5], 2).ticks).toEqual([88, 88.5, 89, 89.5, 90, 90.5])
})

it('labels as many midnights as fit', () => {
  const ticks = dayTicks(new Date(2026, 5, 1, 9).getTime(), new Date(2026, 5, 8, 9).getTime(), 4)

  expect(ticks.map((tick) => tick.getDate())).toEqual([2, 4, 6, 8])
})

it('breaks a line at a gap', () => {
  const stretches = stretchesOf([point(1), point(2), { ...point(9), afterGap: true }])

  expect(stretches.map((stretch) => stretch.map(({ value }) => value))).toEqual([[1, 2], [9]])
})

it('draws 90 days as daily means between its two ends, however often each day was read', () => {
  const hours = [...range(0, 83 * 24, 6), ...range(83 * 24, 90 * 24)]

  const values = stretchesOf(hours.map(point))
    .flat()
    .map(({ value }) => value)

  expect(values).toHaveLength(1 + 90 + 1)
  expect([values[0], values[1], values.at(-1)]).toEqual([0, 12, 2159])
})
