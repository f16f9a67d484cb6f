import { expect, it } from 'vitest'
import { preferencesOfRegion } from './regions'

it.each([
  ['DE', true],
  ['GB', true],
  ['RE', true],
  [null, true],
  ['US', false],
  ['NZ', false],
])('an account made in %s starts with the EU’s marks: %s', (region, legalMarks) => {
  expect(preferencesOfRegion(region).legalMarks).toBe(legalMarks)
})
