import { describe, expect, it } from 'vitest'
import { formatsFor } from '../language'
import { feedAmountText, kgOfVolume, NO_VOLUME, reconcileAmount } from '.'

const format = formatsFor({ locale: 'en', unitWeight: 'kg', unitTemp: 'C' })
const measured = { feedType: 'heavySyrup', volume: 2.5, volumeUnit: 'L' }
const fed = { ...measured, amountKg: kgOfVolume(measured) }

it('weighs a gallon of heavy syrup', () => {
  expect(kgOfVolume({ ...measured, volume: 1, volumeUnit: 'gal' })).toBeCloseTo(5.03)
})

it.each([
  ['2.5 L', fed],
  ['3 qt', { ...fed, volume: 3, volumeUnit: 'qt' }],
  ['12.25 kg', { ...fed, ...NO_VOLUME, amountKg: 12.25 }],
])('shows %s as it was typed', (text, feed) => {
  expect(feedAmountText(feed, format)).toBe(text)
})

it('rounds a share of a total, which nobody typed', () => {
  expect(feedAmountText({ ...fed, volume: 10 / 3 }, format)).toBe('3.33 L')
})

describe('after a merge', () => {
  it('leaves a feeding alone whose weight is that of its volume', () => {
    expect(reconcileAmount(fed)).toEqual({})
  })

  it('weighs the volume again if another phone changed the syrup', () => {
    expect(reconcileAmount({ ...fed, feedType: 'lightSyrup' })).toEqual({ amountKg: 3.075 })
  })

  it('drops the volume if release 1.0 corrected the weight', () => {
    expect(reconcileAmount({ ...fed, amountKg: 4 })).toEqual(NO_VOLUME)
  })

  it('drops the volume if the feed is no longer a syrup', () => {
    expect(reconcileAmount({ ...fed, feedType: 'fondant' })).toEqual(NO_VOLUME)
  })
})
