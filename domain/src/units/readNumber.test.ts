import { describe, expect, it } from 'vitest'
import { readNumber } from './readNumber'

it('reads "1,200" in English as thousands, and offers the other reading', () => {
  expect(readNumber('1,200', 'point')).toEqual([1200, 1.2])
})

it('reads "1.200" in German as thousands, and offers the other reading', () => {
  expect(readNumber('1.200', 'comma')).toEqual([1200, 1.2])
})

it('has no doubt about the language’s own decimal mark', () => {
  expect([readNumber('1.200', 'point'), readNumber('1,200', 'comma')]).toEqual([[1.2], [1.2]])
})

describe.each(['point', 'comma'] as const)('in a language with a decimal %s', (mark) => {
  it.each([
    ['2,5', 2.5],
    [' 2.5 ', 2.5],
    ['0,125', 0.125],
    [',5', 0.5],
    ['12,', 12],
    ['0', 0],
    ['1 200', 1200],
    ['1,200.5', 1200.5],
    ['1.200,5', 1200.5],
  ])('reads %j as %d', (typed, number) => {
    expect(readNumber(typed, mark)).toEqual([number])
  })

  it.each(['', ',', '12,5,3', '12 lb', '0x10', 'Infinity'])('reads no number in %j', (typed) => {
    expect(readNumber(typed, mark)).toEqual([])
  })
})
