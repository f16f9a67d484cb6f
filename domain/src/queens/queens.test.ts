import { a } from '@broodbook/dev/testing/records'
import { expect, it } from 'vitest'
import { currentQueen, markColorOf, pastQueens } from '.'

it.each([
  [2021, 2026, 'white'],
  [2022, 2027, 'yellow'],
  [2023, 2028, 'red'],
  [2024, 2029, 'green'],
  [2025, 2030, 'blue'],
])('marks queens of %i and %i %s', (year, laterYear, color) => {
  expect([markColorOf(year), markColorOf(laterYear)]).toEqual([color, color])
})

it('has no current queen when all have ended', () => {
  expect(currentQueen([a('queen', { endedOn: '2025-03-01', endReason: 'lost' })])).toBeNull()
})

it('takes the later-started of two open queens as current', () => {
  const later = a('queen', { startedOn: '2025-06-02' })

  expect(currentQueen([a('queen', { startedOn: '2025-06-01' }), later])).toBe(later)
})

it('takes the greater id when two open queens started on one day', () => {
  const greater = { ...a('queen'), id: 'b' }

  expect(currentQueen([{ ...a('queen'), id: 'a' }, greater])).toBe(greater)
})

it('shows the other open queen as replaced on the day the current one started', () => {
  const earlier = a('queen', { startedOn: '2025-06-01' })

  expect(pastQueens([earlier, a('queen', { startedOn: '2025-06-09' })])).toEqual([
    { ...earlier, endedOn: '2025-06-09', endReason: 'replaced' },
  ])
})
