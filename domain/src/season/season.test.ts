import { a, localTime } from '@broodbook/dev/testing/records'
import { describe, expect, it } from 'vitest'
import { livesOf, type HiveHistory } from '../hives'
import { hemisphereOf, seasonOf, seasonOn, sharesBy, sharesByMonth, winterLosses } from '.'

describe('seasons', () => {
  it('goes by where most located apiaries stand', () => {
    expect(hemisphereOf([{ lat: -41 }, { lat: null }, { lat: null }])).toBe('south')
  })

  it('keeps a southern summer in one season', () => {
    const names = ['2026-12-20', '2027-02-10'].map((day) => seasonOn(day, 'south').name)

    expect(names).toEqual(['2026/27', '2026/27'])
  })
})

describe('winter losses', () => {
  const alive: HiveHistory = {
    status: 'active',
    origin: 'swarm',
    establishedOn: '2024-05-01',
    changes: [],
    recordTimes: [],
  }
  const on = (day, change) => a('event', { at: localTime(`${day}T12:00`), change })
  const died = (day): Partial<HiveHistory> => ({ status: 'dead', changes: [on(day, 'died')] })

  it.each<[string, 'north' | 'south', Partial<HiveHistory>, number, number]>([
    ['a survivor', 'north', {}, 1, 0],
    ['a death in February', 'north', died('2026-02-10'), 1, 1],
    ['a death in February', 'south', died('2026-02-10'), 0, 0],
    ['a death in August', 'north', died('2026-08-10'), 1, 0],
    ['a death in August', 'south', died('2026-08-10'), 1, 1],
    ['a spring swarm', 'north', { establishedOn: '2026-04-20' }, 0, 0],
    [
      'a colony sold the summer before',
      'north',
      { status: 'sold', recordTimes: ['2025-06-01'] },
      0,
      0,
    ],
    [
      'an undated death, last seen in March',
      'north',
      { status: 'dead', recordTimes: ['2026-03-01'] },
      1,
      1,
    ],
    [
      'a death in a hive that has new bees',
      'north',
      { changes: [on('2026-02-10', 'died'), on('2026-05-20', 'restocked')] },
      1,
      1,
    ],
    [
      'a hive that stood empty that winter',
      'north',
      { changes: [on('2025-02-10', 'died'), on('2026-05-20', 'restocked')] },
      0,
      0,
    ],
    ['a sale in March', 'north', { status: 'sold', changes: [on('2026-03-10', 'sold')] }, 1, 0],
    [
      'a hive with records from before it was entered',
      'north',
      { establishedOn: '2026-06-01', recordTimes: ['2025-06-01'] },
      1,
      0,
    ],
  ])('counts %s in the %s', (_case, hemisphere, colony, wintered, lost) => {
    const { winter } = seasonOf(2026, hemisphere)

    expect(winterLosses([livesOf({ ...alive, ...colony })], winter)).toEqual({ wintered, lost })
  })
})

describe('honey', () => {
  it('ranks by this season, and keeps what had honey only in the one before', () => {
    const now = [
      { hive: 'H1', kg: 8 },
      { hive: 'H2', kg: 5 },
      { hive: 'H2', kg: 6 },
    ]

    expect(sharesBy({ now, before: [{ hive: 'H3', kg: 20 }] }, ({ hive }) => hive)).toMatchObject([
      { key: 'H2', now: 11 },
      { key: 'H1', now: 8 },
      { key: 'H3', now: 0, before: 20 },
    ])
  })

  it('runs a southern season’s months across New Year', () => {
    const amounts = { now: [{ day: '2027-02-10', kg: 9 }], before: [{ day: '2025-12-20', kg: 7 }] }

    expect(sharesByMonth(amounts, seasonOf(2026, 'south'))).toEqual([
      { month: 12, now: 0, before: 7 },
      { month: 1, now: 0, before: 0 },
      { month: 2, now: 9, before: 0 },
    ])
  })
})
