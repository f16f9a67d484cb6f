import { expect, it } from 'vitest'
import { feedFor, isBeforeWinter, winterTargetKg } from './shortfall'

it.each([
  ['north', '2027-07-31', false],
  ['north', '2027-08-01', true],
  ['north', '2027-12-01', false],
  ['south', '2027-02-01', true],
  ['south', '2027-05-31', true],
  ['south', '2027-09-01', false],
])('in the %s, %s is before winter: %s', (hemisphere, day, expected) => {
  expect(isBeforeWinter(day, hemisphere)).toBe(expected)
})

it.each([
  ['north', '2027-09-26'],
  ['south', '2027-03-26'],
])('makes up 6 kg with about 7 L of syrup in the %s on %s', (hemisphere, day) => {
  expect(feedFor(6, day, hemisphere).syrupLitres).toBeCloseTo(7.06)
})

it.each([
  ['north', '2027-11-10'],
  ['south', '2027-05-10'],
])('turns to fondant in the %s by %s', (hemisphere, day) => {
  expect(feedFor(4.5, day, hemisphere)).toEqual({ fondantKg: 5 })
})

it.each([
  [null, null, 20],
  [null, 27, 27],
  [10, 27, 10],
])('takes a hive’s target of %s and an apiary’s of %s as %d kg', (ofHive, ofApiary, expected) => {
  expect(winterTargetKg({ winterTargetKg: ofHive }, { winterTargetKg: ofApiary })).toBe(expected)
})
