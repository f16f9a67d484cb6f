import { expect, it } from 'vitest'
import { hiveStatus } from './status'

const open = { endedOn: null }
const ended = { endedOn: '2026-03-01' }

it('keeps the form’s status for a hive that never had a queen profile', () => {
  expect(hiveStatus('active', [])).toBe('active')
})

it('is queenless once every queen has ended', () => {
  expect(hiveStatus('active', [ended])).toBe('queenless')
})

it('is active again with a new queen', () => {
  expect(hiveStatus('queenless', [ended, open])).toBe('active')
})

it.each(['dead', 'sold', 'merged'])('leaves a %s hive so, whatever its queens', (status) => {
  expect(hiveStatus(status, [open])).toBe(status)
})
