import { expect, it } from 'vitest'
import { rangeToFill } from './ranges'

const hives = [...'abcdef'].map((id) => ({ id }))

it('runs between the last two ticks, whichever came first', () => {
  expect(rangeToFill(hives, ['a', 'f', 'c']).ids).toEqual(['c', 'd', 'e', 'f'])
})

it('is not offered for one tick', () => {
  expect(rangeToFill(hives, ['c'])).toBeNull()
})

it('is not offered once it has no gap', () => {
  expect(rangeToFill(hives, ['b', 'a', 'c'])).toBeNull()
})

it('is not offered to a hive that the list does not show', () => {
  expect(rangeToFill(hives, ['a', 'z'])).toBeNull()
})
