import { expect, it } from 'vitest'
import { isSyrup, syrupKg } from './syrup'

it.each([
  ['lightSyrup', 12.3],
  ['heavySyrup', 13.3],
] as const)('weighs 10 litres of %s as %d kg', (syrup, kg) => {
  expect(syrupKg(10, syrup)).toBeCloseTo(kg)
})

it.each(['fondant', 'constructor', null])('does not take %s for a syrup', (feedType) => {
  expect(isSyrup(feedType)).toBe(false)
})
