import { expect, it } from 'vitest'
import { DEFAULT_PREFERENCES } from '../accounts'
import { severityOf } from './severity'

it.each([
  [2.99, 'low'],
  [3, 'moderate'],
  [10, 'moderate'],
  [10.01, 'high'],
])('calls %d mites a day %s', (perDay, severity) => {
  expect(severityOf(perDay, DEFAULT_PREFERENCES)).toBe(severity)
})

it('follows the keeper’s own thresholds', () => {
  expect(severityOf(6, { varroaModerateFrom: 1, varroaHighAbove: 5 })).toBe('high')
})
