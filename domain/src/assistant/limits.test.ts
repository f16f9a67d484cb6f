import { askOnFirstOfJune as ask, noon } from '@broodbook/dev/testing/askQuery'
import { aSummary } from '@broodbook/dev/testing/summary'
import { expect, it } from 'vitest'

it('says since when a hive has no inspection, rather than that it never had one', () => {
  expect(ask(aSummary().summary, { measure: 'inspection', operation: 'without' }).text).toContain(
    'H1: no record since 1 Jun 2026',
  )
})

it('gives a total only for the days that a cut summary holds in full', () => {
  const { summary, add, h1, h10 } = aSummary()
  add('event', { hiveId: h1, kind: 'harvest', at: noon('05-10'), honeyKg: 10 })
  add('event', { hiveId: h10, kind: 'harvest', at: noon('03-10'), honeyKg: 7 })
  summary.leftOut = { count: 1200, through: '2027-04-30' }

  const { text, basis } = ask(summary, { measure: 'harvest', operation: 'total' })

  expect(text).toContain('since 1 May 2027\nIn all: 10 kg')
  expect(text).toContain('Records before 1 May 2027 were not looked at.')
  expect(basis).toContain('1,200 records did not fit and were left out.')
})

it('does not say that nothing was harvested in a year that it cannot see', () => {
  const { text } = ask(aSummary().summary, {
    measure: 'harvest',
    operation: 'total',
    from: '2025-01-01',
    to: '2025-12-31',
  })

  expect(text.split('\n').slice(1)).toEqual(['Records before 1 Jun 2026 were not looked at.'])
})

it('does not call an inspection due when a recent one may have been dropped', () => {
  const { summary } = aSummary()
  summary.leftOut = { count: 9, through: '2027-05-30' }

  expect(ask(summary, { measure: 'inspectionDue', operation: 'with' }).citations).toEqual([])
})

it('shows the first ten lines of a long answer, and leads to the rest', () => {
  const { summary, add, h1 } = aSummary()
  for (let task = 0; task < 40; task++) add('task', { hiveId: h1, title: '🐝'.repeat(100) })

  const answer = ask(summary, { measure: 'tasks', operation: 'list' })

  expect(answer.citations).toHaveLength(10)
  expect(answer.text).toContain('And 30 more.')
  expect(answer.reading?.next).toBe('showAll')
})
