import { expect, it } from 'vitest'
import { attentionReasons, cutoffsFor } from './attention'

const inMay = (day, hour) => new Date(2027, 4, day, hour)
const cutoffs = cutoffsFor(14, inMay(20, 7))

const reasons = (given) =>
  attentionReasons(
    {
      status: 'active',
      flag: 'none',
      establishedOn: '2025-05-01',
      lastInspectionAt: inMay(19, 12).toISOString(),
      chargedCellsAt: null,
      suspectedSwarm: null,
      tooManyMites: null,
      hasOverdueTask: false,
      winterRest: false,
      winterRestUntil: null,
      foulbrood: null,
      lowStores: null,
      noEggs: null,
      raising: null,
      ...given,
    },
    cutoffs,
  )

it.each([
  [{ flag: 'red' }, ['flag']],
  [{ flag: 'yellow' }, ['flag']],
  [{ flag: 'green' }, []],
  [{ status: 'queenless' }, ['queenless']],
  [{ suspectedSwarm: { at: '2027-05-20T11:00:00.000Z', kg: 2 } }, ['mayHaveSwarmed']],
  [{ hasOverdueTask: true }, ['overdueTask']],
])('gives %j the reasons %j', (facts, expected) => {
  expect(reasons(facts)).toEqual(expected)
})

it('leaves charged cells standing for 21 days when later visits did not check', () => {
  expect(reasons({ chargedCellsAt: new Date(2027, 3, 29).toISOString() })).toEqual(['chargedCells'])
})

it('lets them go on the 22nd day', () => {
  expect(reasons({ chargedCellsAt: new Date(2027, 3, 28, 23).toISOString() })).toEqual([])
})

it('keeps the charged cells of the last inspection, however old', () => {
  const at = new Date(2027, 3, 1).toISOString()

  expect(reasons({ chargedCellsAt: at, lastInspectionAt: at })).toContain('chargedCells')
})

it('is not yet due 14 calendar days after an inspection', () => {
  expect(reasons({ lastInspectionAt: inMay(6, 0).toISOString() })).toEqual([])
})

it('is due after 15 calendar days', () => {
  expect(reasons({ lastInspectionAt: inMay(5, 23).toISOString() })).toEqual(['inspectionDue'])
})

it.each([
  ['2027-05-06', []],
  ['2027-05-05', ['inspectionDue']],
])('counts a hive never inspected from its established date, %s', (establishedOn, expected) => {
  expect(reasons({ lastInspectionAt: null, establishedOn })).toEqual(expected)
})

it('pauses only the inspection reason in winter rest', () => {
  expect(reasons({ winterRest: true, lastInspectionAt: null, flag: 'red' })).toEqual(['flag'])
})

it('asks for no attention to a dead hive', () => {
  expect(reasons({ status: 'dead', flag: 'red' })).toEqual([])
})
