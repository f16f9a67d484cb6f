import { expect, it } from 'vitest'
import { parseDegrees, splitPair } from './coordinates'

it.each([
  ['0', 0],
  ['-5,12', -5.12],
  ['33.9° S', -33.9],
  ['18.4e', 18.4],
])('reads %j as %d degrees', (typed, degrees) => {
  expect(parseDegrees(typed)).toBe(degrees)
})

it.each([
  ['52.09, -5.12', '52.09', '-5.12'],
  ['52.09,5.12', '52.09', '5.12'],
  ['52,09 5,12', '52,09', '5,12'],
  ['(52,09, 5,12)', '52,09', '5,12'],
  ['33.9° S, 18.4° E', '33.9° S', '18.4° E'],
])('splits the pasted pair %j', (typed, lat, lon) => {
  expect(splitPair(typed)).toEqual({ lat, lon })
})

it('does not take a decimal comma for a pair', () => {
  expect(splitPair('52,09')).toBeNull()
})
