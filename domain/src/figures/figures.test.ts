import { describe, expect, it } from 'vitest'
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

it.each([
  ['fed the next day', [], '2027-05-02', false],
  ['not fed for 45 days', ['lowStores'], '2027-06-15', true],
])('marks one frame of stores, %s, as attention does', (_case, reasons, today, isMarked) => {
  expect(isAlarming({ figures: withStores(1), reasons }, 'framesOfStores', today)).toBe(isMarked)
})

it.each([
  ['treated the next day', 3, [], '2027-05-02', false],
  ['not treated for 45 days', 3, ['tooManyMites'], '2027-06-15', true],
  ['fresh, with the limits off', null, [], '2027-05-02', true],
  ['old, with the limits off', null, [], '2027-06-15', false],
])('knows whether to mark 12 mites a day, %s', (_case, limit, reasons, today, isMarked) => {
  const mites = { at: '2027-05-01', value: 12, severity: 'high', treated: null, limit }

  expect(isAlarming({ figures: { ...NO_FIGURES, mites }, reasons }, 'mites', today)).toBe(isMarked)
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
