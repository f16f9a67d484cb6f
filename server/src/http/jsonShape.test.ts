import { expect, it } from 'vitest'
import { excessOf } from './jsonShape'

const listOf = (length, item = '{}') => `[${Array(length).fill(item).join(',')}]`
const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth)

it.each([
  ['a list of 25,000', listOf(25_000)],
  ['long lists side by side', listOf(3, listOf(20_000))],
  ['64 levels', nested(64)],
  ['brackets and commas inside text', JSON.stringify(['\\', `"${'[{,'.repeat(30_000)}`])],
  ['text that breaks off', '["Queen seen\\'],
])('lets through %s', (_what, json) => {
  expect(excessOf(json)).toBeNull()
})

it.each([
  ['25000 items in one list', listOf(25_001)],
  ['64 levels', nested(65)],
  ['1500000 values', listOf(1000, listOf(1000))],
])('names the limit of %s', (limit, json) => {
  expect(excessOf(json)).toBe(limit)
})
