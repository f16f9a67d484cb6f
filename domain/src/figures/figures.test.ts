import { describe, expect, it } from 'vitest'
import { lowStores, type Feed } from '../needs'
import { isAlarming, isOldFigure, nextOrder, NO_FIGURES, sortByFigure } from '.'

const withStores = (value, at = '2027-05-01') => ({
  ...NO_FIGURES,
  framesOfStores: value === null ? null : { value, at },
})

it.each([
  ['2027-05-31', false],
  ['2027-06-01', true],
])('on %s, a figure of 1 May is old: %s', (today, isOld) => {
  expect(isOldFigure({ value: 4, at: '2027-05-01' }, today)).toBe(isOld)
})

const counted = (framesOfStores, feeds: Feed[] = []) => ({
  figures: withStores(framesOfStores),
  lowStores: lowStores([{ id: 'visit', at: '2027-05-01', framesOfStores }], feeds),
})

it.each([
  [1.5, '2027-05-02', true],
  [2, '2027-05-02', false],
  [1, '2027-07-01', false],
])('%s frames of stores on 1 May, read on %s, are alarming: %s', (frames, today, alarming) => {
  expect(isAlarming(counted(frames), 'framesOfStores', today)).toBe(alarming)
})

it('raises no alarm for low stores once the hive is fed', () => {
  const fed = counted(1, [{ at: '2027-05-02', feedType: 'heavySyrup', amountKg: 5 }])

  expect(isAlarming(fed, 'framesOfStores', '2027-05-03')).toBe(false)
})

describe('sorting', () => {
  const hives = [4, null, 0, 4, 9].map((frames, index) => ({
    name: `H${index + 1}`,
    figures: withStores(frames),
  }))
  const names = (descending) =>
    sortByFigure(hives, { by: 'framesOfStores', descending }).map(({ name }) => name)

  it('tells no stores from stores that were never counted', () => {
    expect(names(false)).toEqual(['H3', 'H1', 'H4', 'H5', 'H2'])
  })

  it('keeps the uncounted last when it is turned round', () => {
    expect(names(true)).toEqual(['H5', 'H1', 'H4', 'H3', 'H2'])
  })

  it('starts with the most mites', () => {
    expect(nextOrder(null, 'mites').descending).toBe(true)
  })
})
