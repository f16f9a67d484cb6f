import { expect, it } from 'vitest'
import { gapsBefore, isSilent } from '.'

const at = (hour: number) => new Date(Date.UTC(2026, 5, 1, hour)).toISOString()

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
