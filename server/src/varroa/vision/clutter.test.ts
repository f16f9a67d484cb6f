import { expect, it } from 'vitest'
import { standOutFromClutter } from './clutter'

const spots = (count: number, score: number) =>
  Array.from({ length: count }, () => ({ x: 0, y: 0, length: 14, score }))

it('counts a so-so spot among clear mites', () => {
  expect(standOutFromClutter([...spots(1, 1.5), ...spots(10, 5)])).toHaveLength(11)
})

it('does not count a so-so spot among look-alikes', () => {
  expect(standOutFromClutter([...spots(1, 1.5), ...spots(60, -2)])).toEqual([])
})

it('counts one clear mite among look-alikes', () => {
  expect(standOutFromClutter([...spots(1, 5), ...spots(60, -2)])).toHaveLength(1)
})
