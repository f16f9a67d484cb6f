import { aTake } from '@broodbook/dev/testing/honey'
import { a } from '@broodbook/dev/testing/records'
import { expect, it } from 'vitest'
import { likelyMembers, nextLotNumber, wetnessOf } from '.'

it.each([
  [null, null],
  [18, null],
  [18.1, 'mayFerment'],
  [20, 'mayFerment'],
  [23, 'onlyHeather'],
  [23.5, 'tooWet'],
])('judges %s%% of water as %s', (percent, wetness) => {
  expect(wetnessOf(percent)).toBe(wetness)
})

it.each([
  ['2026-07-01', '2026-4', '2027-1'],
  ['2027-06-01', '2027-1', '2027-2'],
  ['2027-06-01', 'L009', 'L010'],
])('follows a lot of %s numbered %s with %s', (extractedOn, lotNumber, next) => {
  expect(nextLotNumber([a('honeyLot', { extractedOn, lotNumber })], '2027-07-15')).toBe(next)
})

it('starts no lot with a take that was never weighed last year', () => {
  const takes = ['2026-08-20', '2027-05-25', '2027-07-10'].map((day) => aTake({ day }))

  expect(likelyMembers(takes)).toEqual(takes.slice(1))
})
