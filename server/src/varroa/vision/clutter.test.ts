import { expect, it } from 'vitest'
import { barAmong } from './clutter'

const spots = (count: number, score: number) =>
  Array.from({ length: count }, () => ({ x: 0, y: 0, length: 14, score }))

const mitesAmong = (all: ReturnType<typeof spots>) =>
  all.filter(({ score }) => score > barAmong(all))

it('counts a so-so spot among clear mites', () => {
  expect(mitesAmong([...spots(1, 1.5), ...spots(10, 5)])).toHaveLength(11)
})

it('does not count a so-so spot among look-alikes', () => {
  expect(mitesAmong([...spots(1, 1.5), ...spots(200, -2)])).toEqual([])
})

it('counts one clear mite among look-alikes', () => {
  expect(mitesAmong([...spots(1, 5), ...spots(200, -2)])).toHaveLength(1)
})

it('counts the fair mites on a dirty board, and not only the best', () => {
  expect(mitesAmong([...spots(19, 5), ...spots(7, 1.5), ...spots(1000, -2)])).toHaveLength(26)
})

it('counts many faint spots on a board with too little debris to explain them', () => {
  expect(mitesAmong([...spots(30, -0.5), ...spots(6, 2), ...spots(20, -3)])).toHaveLength(36)
})
