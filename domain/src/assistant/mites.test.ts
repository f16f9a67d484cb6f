import { askOnFirstOfJune as ask, noon } from '@broodbook/dev/testing/askQuery'
import { aSummary } from '@broodbook/dev/testing/summary'
import { expect, it } from 'vitest'

it('answers with a wash, its limit, and the treatment that it followed', () => {
  const { summary, h1, add } = aSummary()
  add('miteWash', { hiveId: h1, at: noon('05-01'), mites: 9 })
  add('event', { hiveId: h1, at: noon('05-02'), kind: 'treatment', product: 'Oxalic acid' })
  add('miteWash', { hiveId: h1, at: noon('05-20'), mites: 3 })

  const { text, citations } = ask(summary, { measure: 'mites', operation: 'latest' })

  expect(text).toContain(
    'H1: 1.0% · Low · 20 May 2027 · Month’s limit: 1% · Oxalic acid (3% → 1%, within the limit)',
  )
  expect(citations.map(({ recordType }) => recordType)).toEqual(['miteWash', 'event', 'miteWash'])
})

it('takes 2 a day in a southern May for too many', () => {
  const { summary, apiaryId, h1, add } = aSummary()
  add('varroaCount', { hiveId: h1, at: noon('05-20'), finalCount: 14, days: 7, perDay: 2 })
  const inTheSouth = { ...summary, southernApiaryIds: [apiaryId] }

  expect(ask(summary, { measure: 'mites', operation: 'above' }).citations).toEqual([])
  expect(ask(inTheSouth, { measure: 'mites', operation: 'above' }).text).toContain(
    'Over the month’s limit of 1',
  )
})

it('finds a count’s month in the keeper’s time zone', () => {
  const { summary, h1, add } = aSummary()
  add('varroaCount', {
    hiveId: h1,
    at: '2027-02-28T20:00:00.000Z',
    finalCount: 14,
    days: 7,
    perDay: 2,
  })

  expect(
    ask(summary, { measure: 'mites', operation: 'latest' }, { timeZone: 'Asia/Tokyo' }).text,
  ).toContain('1 Mar 2027 · Month’s limit: 3')
})

it('says that a hive is under treatment between two passes', () => {
  const { summary, apiaryId, h1, add } = aSummary()
  const series = { courseId: apiaryId, passes: 2, passEveryDays: 7, withdrawalDays: 0 }
  add('event', {
    ...series,
    hiveId: h1,
    at: noon('05-28'),
    kind: 'treatment',
    product: 'Acid',
    pass: 1,
  })
  add('task', { courseId: apiaryId, apiaryId, pass: 2, dueAt: noon('06-04') })

  expect(ask(summary, { measure: 'withdrawal', operation: 'with' }).text).toContain(
    '1 of 2 passes given · withdrawal through 4 Jun 2027',
  )
})
