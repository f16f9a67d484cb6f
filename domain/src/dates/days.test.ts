import { expect, it } from 'vitest'
import { dayOf, daysBetween, shiftDay, startOf } from './days'

it('counts 23:00 yesterday as one day ago at 07:00', () => {
  expect(daysBetween(dayOf(new Date(2027, 4, 1, 23)), dayOf(new Date(2027, 4, 2, 7)))).toBe(1)
})

it('never moves a calendar day through a time zone', () => {
  expect(dayOf('2027-05-01', 'Pacific/Honolulu')).toBe('2027-05-01')
})

it('finds an instant’s day in a named time zone', () => {
  expect(dayOf('2027-05-01T13:00:00.000Z', 'Pacific/Auckland')).toBe('2027-05-02')
})

it('starts a day at its midnight in a named time zone', () => {
  expect(startOf('2027-05-02', 'Pacific/Auckland').toISOString()).toBe('2027-05-01T12:00:00.000Z')
})

it('shifts a day across a leap day', () => {
  expect(shiftDay('2028-02-28', 2)).toBe('2028-03-01')
})
