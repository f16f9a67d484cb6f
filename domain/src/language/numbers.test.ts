import { afterAll, expect, it, vi } from 'vitest'
import { formatNumber } from './numbers'

const { NumberFormat } = Intl

// As on an iPhone, where a half goes to the even digit.
const onIPhone = vi.spyOn(Intl, 'NumberFormat').mockImplementation(function (language, options) {
  return new NumberFormat(language, { ...options, roundingMode: 'halfEven' })
})
afterAll(() => onIPhone.mockRestore())

it.each([
  [12.25, 1, '12.3'],
  [-12.25, 1, '-12.3'],
  [2.5, 0, '3'],
  [1.005, 2, '1.01'],
  [12.249, 1, '12.2'],
  [-1e-7, 1, '0'],
])('rounds %d to %d decimals as %s on every phone', (value, max, text) => {
  expect(formatNumber(value, 'en', { max })).toBe(text)
})
