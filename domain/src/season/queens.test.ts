import { aHarvest } from '@broodbook/dev/testing/honey'
import { a, localTime } from '@broodbook/dev/testing/records'
import { expect, it } from 'vitest'
import { placeRecords } from '../hives'
import { portionsOf } from '../honey'
import { headFinder, queenTraits, queenYields } from '.'

const [rich, poor] = [a('apiary'), a('apiary')]
const hives = [rich, rich, poor, poor].map(({ id }) => a('hive', { apiaryId: id }))
const queens = hives.map(({ id }) => a('queen', { hiveId: id }))
const requeened = [
  a('queen', { hiveId: hives[0].id, year: 2026, startedOn: '2026-07-01' }),
  a('queen', { hiveId: hives[0].id, year: 2024, endedOn: '2026-07-01' }),
]

function yieldsOf(theirQueens, harvests: [hive: number, kg: number, day?: string][]) {
  const gathered = harvests.map(([hive, kg, day = '2026-06-01']) =>
    aHarvest(kg, { hiveId: hives[hive].id, day }),
  )
  const placed = placeRecords(portionsOf(gathered, []), {
    apiaries: [rich, poor],
    hives,
    moves: [],
  })
  return queenYields(placed, theirQueens).yields
}

it('credits the old queen on the day of a requeening, and the new one after', () => {
  const headOn = headFinder(requeened)

  expect(['2026-07-01', '2026-07-02'].map((day) => headOn(hives[0].id, day)?.year)).toEqual([
    2024, 2026,
  ])
})

it('ranks the best queen of a poor apiary above a middling one of a rich apiary', () => {
  const [first, second] = yieldsOf(queens, [
    [0, 44],
    [1, 36],
    [2, 15],
    [3, 5],
  ])

  expect(first).toMatchObject({ honey: { kg: 15 }, mean: { kg: 10, hives: 2 }, ratio: 1.5 })
  expect(second).toMatchObject({ honey: { kg: 44 }, ratio: 1.1 })
})

it('has no mean for the only hive of an apiary', () => {
  expect(yieldsOf(queens, [[0, 44]])).toMatchObject([{ mean: null, ratio: null }])
})

it('says when a queen had only a part of her hive’s season', () => {
  const yields = yieldsOf(requeened, [
    [0, 10],
    [0, 20, '2026-08-01'],
  ])

  expect(yields.map(({ isPartOfSeason }) => isPartOfSeason)).toEqual([true, true])
})

it('adds up the honey of a queen who went with a split', () => {
  const profiles = [
    a('queen', { hiveId: hives[0].id, endedOn: '2026-06-10', movedToHiveId: hives[1].id }),
    a('queen', { hiveId: hives[1].id, startedOn: '2026-06-10' }),
  ]

  expect(
    yieldsOf(profiles, [
      [0, 10],
      [1, 20, '2026-08-01'],
    ]),
  ).toMatchObject([{ queen: { id: profiles[1].id }, honey: { kg: 30, records: 2 } }])
})

const NOTHING = { inspections: [], boards: [], washes: [], treatments: [] }

it('counts only the inspections that checked a trait', () => {
  const inspections = [
    a('inspection', { temperament: 5, swarmSigns: 'chargedCells' }),
    a('inspection', { temperament: 4, swarmSigns: 'chargedCells', cellPurpose: 'supersedure' }),
    a('inspection', { swarmSigns: 'none' }),
    a('inspection'),
  ]

  expect(queenTraits({ ...NOTHING, inspections })).toEqual({
    temperament: { value: 4.5, records: 2 },
    swarming: { value: 1, records: 3 },
    drop: null,
    wash: null,
  })
})

it('leaves out the mites that a treatment brought down', () => {
  const boards = [
    a('varroaCount', { perDay: 2, at: localTime('2026-07-01T12:00') }),
    a('varroaCount', { perDay: 90, at: localTime('2026-08-05T12:00') }),
  ]
  const treatments = [a('event', { at: localTime('2026-08-01T12:00') })]

  expect(queenTraits({ ...NOTHING, boards, treatments }).drop).toEqual({ value: 2, records: 1 })
})
