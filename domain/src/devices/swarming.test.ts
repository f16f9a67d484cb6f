import { flow, meansOf } from '@broodbook/dev/testing/scale'
import { clamp } from 'es-toolkit'
import { describe, expect, it } from 'vitest'
import { mayHaveSwarmed, weightDropsIn, type SwarmFacts } from '.'

type Curve = (hour: number) => number

function dropsOf(kgAt: Curve, { days = 1, minutes = 30 } = {}) {
  const readings = meansOf(kgAt, { start: '2026-05-20T00:00:00Z', days, minutes })
  return weightDropsIn(readings).map(({ kg }) => kg)
}

const loses =
  (kg: number, time = 13): Curve =>
  (hour) =>
    hour < time ? 45 : 45 - kg

describe('a drop', () => {
  it.each<[string, Curve, number[]]>([
    ['2.2 kg at 13:00', loses(2.2), [2.2]],
    ['2.2 kg at 13:15, which one mean splits', loses(2.2, 13.25), [2.2]],
    ['1 kg', loses(1), [1]],
    ['4 kg', loses(4), [4]],
    ['2.5 kg in a flow', (hour) => loses(2.5)(hour) + flow(1.8, hour), [2.3]],
    ['0.8 kg', loses(0.8), []],
    ['a harvest of 6 kg that one mean splits', loses(6, 13.25), []],
    ['foragers who leave over three hours', (hour) => 45 - 1.1 * clamp(hour - 9, 0, 3), []],
    ['bees who are back by the evening', (hour) => (hour >= 11 && hour < 18 ? 43 : 45), []],
  ])('is judged rightly for %s', (_what, kgAt, found) => {
    expect(dropsOf(kgAt)).toEqual(found)
  })

  it.each([
    [14, []],
    [15, [2]],
  ])('at 13:00 must last two hours, so by %i:00 it gives %j', (hour, found) => {
    expect(dropsOf(loses(2), { days: hour / 24 })).toEqual(found)
  })

  it.each([
    [60, [2]],
    [360, []],
  ])('in means of %i minutes gives %j', (minutes, found) => {
    expect(dropsOf(loses(2), { days: 3, minutes })).toEqual(found)
  })
})

const HIVE: SwarmFacts = {
  hemisphere: 'north',
  establishedOn: '2025-05-01',
  lastInspectionAt: null,
  visits: [],
}

it.each([
  ['north', 'Europe/Berlin', '2026-05-20T13:00+02:00', true],
  ['north', 'Europe/Berlin', '2026-07-31T17:30+02:00', true],
  ['north', 'Europe/Berlin', '2026-05-20T23:00+02:00', false],
  ['north', 'Europe/Berlin', '2026-11-20T13:00+01:00', false],
  ['south', 'Pacific/Auckland', '2026-11-20T13:00+13:00', true],
  ['south', 'Pacific/Auckland', '2026-09-01T10:00+12:00', true],
  ['south', 'Pacific/Auckland', '2026-11-20T01:00+13:00', false],
  ['south', 'Pacific/Auckland', '2026-05-20T13:00+12:00', false],
] as const)('in the %s (%s), a drop at %s may be a swarm: %s', (hemisphere, zone, time, may) => {
  const drop = { at: new Date(time).toISOString(), kg: 2 }

  expect(mayHaveSwarmed(drop, { ...HIVE, hemisphere }, zone)).toBe(may)
})

it.each<[Partial<SwarmFacts>, boolean]>([
  [{ lastInspectionAt: '2026-05-19T15:00:00Z' }, true],
  [{ lastInspectionAt: '2026-05-20T12:30:00Z' }, false],
  [{ lastInspectionAt: '2026-05-23T10:00:00Z' }, false],
  [{ visits: ['2026-05-20T19:00:00Z'] }, false],
  [{ visits: ['2026-05-21T09:00:00Z'] }, true],
  [{ establishedOn: '2026-05-25' }, false],
])('with %j, a drop at 13:00 on 20 May may be a swarm: %s', (given, may) => {
  const drop = { at: '2026-05-20T13:00:00.000Z', kg: 2 }

  expect(mayHaveSwarmed(drop, { ...HIVE, ...given }, 'UTC')).toBe(may)
})
