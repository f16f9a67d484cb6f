import { describe, expect, it } from 'vitest'
import { gapsBefore, isSilent, latestWeight } from '.'

const at = (hour: number) => new Date(Date.UTC(2026, 5, 1, hour)).toISOString()

describe('a hive’s latest weight', () => {
  const inspected = { at: at(10), weightKg: 41 }

  it.each([
    [9, 41],
    [11, 48],
  ])('is the newer of an inspection at 10:00 and a scale at %i:00', (hour, kg) => {
    expect(latestWeight(inspected, { at: at(hour), weightKg: 48 })?.weightKg).toBe(kg)
  })

  it('is never an empty scale’s', () => {
    expect(latestWeight(inspected, { at: at(11), weightKg: 0.2 })).toBe(inspected)
  })

  it('is the inspection’s when there is no scale', () => {
    expect(latestWeight(inspected, null)).toBe(inspected)
  })
})

it.each([
  [30, [0, 1], []],
  [30, [0, 4], [4]],
  [360, [0, 6, 12], []],
  [360, [0, 6, 12, 24, 30], [24]],
  [360, [0, 12, 24, 42, 48, 60, 72], []],
  [360, [0, 24, 48, 72], []],
  [360, [0, 24, 48, 120, 144], [120]],
  [30, [0, 1, 2, 14, 26, 27, 28], [14, 26]],
  [30, [0, 168, 336], [168, 336]],
])('for means of %i minutes at the hours %j, gaps end at %j', (minutes, hours, ends) => {
  const gaps = gapsBefore(hours.map((hour) => ({ at: at(hour), minutes })))

  expect(hours.filter((_hour, index) => gaps[index])).toEqual(ends)
})

it.each([
  [23, null, false],
  [24, 15, true],
  [25, 1440, false],
  [48, 1440, true],
])(
  'after %i hours with no report due every %s minutes, silent is %s',
  (hours, intervalMinutes, silent) => {
    expect(isSilent({ lastReadingAt: at(0), intervalMinutes }, new Date(at(hours)))).toBe(silent)
  },
)
