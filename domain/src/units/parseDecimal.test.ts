import { expect, it } from 'vitest'
import { parseDecimal } from './parseDecimal'

it.each([
  ['12,5', 12.5],
  [' 12.5 ', 12.5],
  [',5', 0.5],
  ['12,', 12],
  ['−3', -3],
  ['0', 0],
])('reads %j as %d', (typed, number) => {
  expect(parseDecimal(typed)).toBe(number)
})

it.each(['', '12,5,3', '1.234,5', '12 kg', '0x10', 'Infinity'])(
  'reads no number in %j',
  (typed) => {
    expect(parseDecimal(typed)).toBeNaN()
  },
)
