import { aHarvest, aTake } from '@broodbook/dev/testing/honey'
import { a } from '@broodbook/dev/testing/records'
import { expect, it } from 'vitest'
import { honeyTotal, portionsOf, shareLot } from '.'

function shares(lotKg, members, more = {}) {
  const lot = a('honeyLot', { lotKg, ...more })
  return shareLot(
    lot,
    members.map((one) => ({ ...one, lotId: lot.id })),
  )
}

const weights = (portions) => portions.map(({ kg }) => kg)
const estimates = (portions) => portions.map((one) => honeyTotal([one]).isEstimate)
const supers = (...counts) => counts.map((supersTaken) => aTake({ supersTaken }))

it('shares a lot by the supers that each hive gave', () => {
  expect(weights(shares(80, supers(1, 2, 5)))).toEqual([10, 20, 50])
})

it('compares supers with single frames by the frames in a super', () => {
  const takes = [aTake({ supersTaken: 1 }), aTake({ frames: 3 })]

  expect(weights(shares(24, takes, { framesPerSuper: 9 }))).toEqual([18, 6])
})

it('leaves a weighed harvest its weight, and gives the takes the rest', () => {
  const portions = shares(50, [aHarvest(10), ...supers(1, 3)])

  expect(weights(portions)).toEqual([10, 10, 30])
  expect(estimates(portions)).toEqual([false, true, true])
})

it('shares a lot that weighs less than its harvests by their weights', () => {
  const portions = shares(36, [aHarvest(10), aHarvest(30)])

  expect(weights(portions)).toEqual([9, 27])
  expect(estimates(portions)).toEqual([true, true])
})

it.each([null, 40])('keeps harvests weighed in a lot that weighs %s', (lotKg) => {
  expect(estimates(shares(lotKg, [aHarvest(10), aHarvest(30)]))).toEqual([false, false])
})

it('gives a take no weight until its lot has one', () => {
  expect(honeyTotal(shares(null, [aHarvest(10), ...supers(1)]))).toMatchObject({
    kg: 10,
    waiting: 1,
  })
})

it('does not take the rest of a lot for one hive’s weighing', () => {
  expect(estimates(shares(50, [aHarvest(10), ...supers(2)]))).toEqual([false, true])
})

it('lets a take wait when its lot leaves it nothing', () => {
  expect(shares(8, [aHarvest(10), ...supers(2)])).toMatchObject([{ kg: 8 }, { basis: 'waiting' }])
})

it('takes all the shares of a lot together for a weighing', () => {
  expect(honeyTotal(shares(80, supers(1, 3)))).toMatchObject({ kg: 80, isEstimate: false })
})

it('lets a take wait again once its lot is deleted', () => {
  const orphan = aTake({ supersTaken: 1, lotId: a('honeyLot').id })

  expect(portionsOf([orphan], [])).toMatchObject([{ basis: 'waiting', lot: null }])
})

it.each([
  [[27, 27, 27], true],
  [[27, 27], false],
  [[27, 27, 27, 12], true],
  [[27, 27, 27, 12, 14, 20], false],
])('takes old harvests of one moment that weigh %j for estimates: %s', (kgs, isEstimate) => {
  const harvests = kgs.map((kg) => aHarvest(kg))

  expect(honeyTotal(portionsOf(harvests, [])).isEstimate).toBe(isEstimate)
})
