import { lookUpOnFirstOfJune as ask, noon } from '@broodbook/dev/testing/lookUp'
import { aSummary } from '@broodbook/dev/testing/summary'
import { expect, it } from 'vitest'
import { chatMessageFields } from '../records'

it('says since when a hive has no inspection, rather than that it never had one', () => {
  expect(ask(aSummary().summary, { name: 'lastVisit' }).text).toContain(
    'No inspection since 1 Jun 2026: H1, H10.',
  )
})

it('gives a total only for the days that a cut summary holds in full', () => {
  const { summary, add, h1, h10 } = aSummary()
  add('event', { hiveId: h1, kind: 'harvest', at: noon('05-10'), honeyKg: 10 })
  add('event', { hiveId: h10, kind: 'harvest', at: noon('03-10'), honeyKg: 7 })
  summary.leftOut = { count: 1200, through: '2027-04-30' }

  const { text, basis } = ask(summary, { name: 'harvest' })

  expect(text).toContain('10 kg of honey harvested since 1 May 2027:')
  expect(text).toContain('Records before 1 May 2027 were not looked at.')
  expect(basis).toContain('1,200 records did not fit and were left out.')
})

it('does not say that nothing was harvested in a year that it cannot see', () => {
  const { text } = ask(aSummary().summary, {
    name: 'harvest',
    from: '2025-01-01',
    to: '2025-12-31',
  })

  expect(text).toBe('Records before 1 Jun 2026 were not looked at.')
})

it('does not call an inspection due when a recent one may have been dropped', () => {
  const { summary } = aSummary()
  summary.leftOut = { count: 9, through: '2027-05-30' }

  expect(ask(summary, { name: 'inspectionDue' }).citations).toEqual([])
})

it('keeps the longest answer within a chat message, and says how much is missing', () => {
  const { summary, add, h1 } = aSummary()
  for (let task = 0; task < 4000; task++) add('task', { hiveId: h1, title: '🐝'.repeat(100) })

  const answer = ask(summary, { name: 'tasksDue' })

  expect(
    chatMessageFields.safeParse({ ...answer, role: 'assistant', at: noon('06-01') }).success,
  ).toBe(true)
  expect(answer.text).toContain(
    `And ${(4000 - answer.citations.length).toLocaleString('en')} more.`,
  )
})
