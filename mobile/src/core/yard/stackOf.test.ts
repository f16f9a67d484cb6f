import { expect, it } from 'vitest'
import { stackOf } from './stackOf'

it('puts the supers on top of the brood boxes', () => {
  const { boxes } = stackOf('national', { broodBoxes: 2, supers: 1 })

  expect(boxes.map(({ isSuper }) => isSuper)).toEqual([false, false, true])
})

it('fits the tallest hive under the top of the drawing', () => {
  const { boxes, roofY } = stackOf('warre', { broodBoxes: 6, supers: 12 })

  expect(boxes).toHaveLength(18)
  expect(roofY).toBeCloseTo(0)
})
