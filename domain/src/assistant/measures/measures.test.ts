import { askOnFirstOfJune as ask, noon } from '@broodbook/dev/testing/askQuery'
import { aSummary } from '@broodbook/dev/testing/summary'
import { expect, it } from 'vitest'

it('tells of the last visit in the keeper’s language, units and time zone', () => {
  const { summary, add, h1 } = aSummary()
  add('inspection', { hiveId: h1, at: noon('05-20'), queenSeen: 'yes', weightKg: 10 })
  const keeper = { locale: 'de', unitWeight: 'lb', timeZone: 'Pacific/Auckland' } as const

  expect(ask(summary, { measure: 'inspection', operation: 'whenLast' }, keeper).text).toContain(
    '• H1: 21. Mai 2027 · Königin gesehen · 22 lb',
  )
})

it('forgets swarm signs that the next inspection no longer found', () => {
  const { summary, add, h1, h10 } = aSummary()
  add('inspection', { hiveId: h1, at: noon('05-10'), swarmSigns: 'chargedCells' })
  add('inspection', { hiveId: h1, at: noon('05-20'), swarmSigns: 'none' })
  const cups = add('inspection', { hiveId: h10, at: noon('05-20'), swarmSigns: 'queenCups' })

  expect(ask(summary, { measure: 'swarmSigns', operation: 'with' }).citations).toMatchObject([
    { recordId: cups },
  ])
})

it('lists overdue tasks as due, but no done task, hidden repeat or later task', () => {
  const { summary, add, h1, apiaryId } = aSummary()
  const previousTaskId = add('task', { apiaryId, title: 'Mow', dueAt: noon('05-30') })
  add('task', { apiaryId, dueAt: noon('06-06'), previousTaskId })
  add('task', { hiveId: h1, dueAt: noon('06-02'), doneAt: noon('06-01') })
  add('task', { hiveId: h1, dueAt: noon('06-08') })

  expect(ask(summary, { measure: 'tasks', operation: 'list', to: '2027-06-07' }).text).toBe(
    'Open tasks · by 7 Jun 2027\n1 task\n• North Field: Mow · 30 May 2027 · overdue',
  )
})

it('keeps a count’s severity when the thresholds change, as the screens do', () => {
  const { summary, add, h1 } = aSummary()
  add('varroaCount', {
    hiveId: h1,
    at: noon('05-20'),
    finalCount: 42,
    perDay: 6,
    severity: 'moderate',
  })

  expect(
    ask(summary, { measure: 'mites', operation: 'latest' }, { varroaHighAbove: 5 }).text,
  ).toContain('• H1: 6.0 a day · Moderate · 20 May 2027')
})

it('does not take a drop under treatment for a rise', () => {
  const { summary, add, h1 } = aSummary()
  add('varroaCount', { hiveId: h1, at: noon('05-01'), finalCount: 14, days: 7, perDay: 2 })
  add('event', { hiveId: h1, at: noon('05-15'), kind: 'treatment', product: 'Thymol' })
  add('varroaCount', {
    hiveId: h1,
    at: noon('05-20'),
    finalCount: 140,
    days: 7,
    perDay: 20,
    severity: 'high',
  })

  expect(ask(summary, { measure: 'mites', operation: 'trend' }).text).toContain(
    'not comparable · 2.0 a day (1 May 2027) → 20.0 a day · During treatment (20 May 2027)',
  )
})

it('counts withdrawal from a treatment’s last day, through its own last day', () => {
  const { summary, add, h1, h10 } = aSummary()
  const strips = {
    kind: 'treatment',
    product: 'Strips',
    at: noon('04-01'),
    withdrawalDays: 10,
  } as const
  add('event', { ...strips, hiveId: h1, lastDayOn: '2027-05-22' })
  add('event', { ...strips, hiveId: h10, lastDayOn: '2027-05-21' })

  expect(
    ask(summary, { measure: 'withdrawal', operation: 'with' }).text.split('\n').slice(2),
  ).toEqual(['• H1: Strips · from 1 Apr 2027 to 22 May 2027 · withdrawal through 1 Jun 2027'])
})

it('does not take an unrecorded withdrawal period for none', () => {
  const { summary, add, h1 } = aSummary()
  add('event', { hiveId: h1, kind: 'treatment', product: 'Thymol', at: noon('04-01') })

  expect(
    ask(summary, { measure: 'withdrawal', operation: 'latest', hiveIds: [h1] }).text,
  ).toContain('last: Thymol · on 1 Apr 2027 · withdrawal period not recorded')
})

it('leaves a super out of the daily weights that release 1.0 sends', () => {
  const { summary, h1 } = aSummary()
  summary.weights = [40, 41, 53, 54.5].map((weightKg, day) => ({
    hiveId: h1,
    at: noon(`05-2${day}`),
    weightKg,
  }))

  expect(ask(summary, { measure: 'weight', operation: 'trend' }).text).toContain(
    '• H1: +2.5 kg · from 20 May 2027 to 23 May 2027',
  )
})

it('compares weighed inspections where there is no scale, and names a hive with none', () => {
  const { summary, add, h1 } = aSummary()
  add('inspection', { hiveId: h1, at: noon('05-10'), weightKg: 40 })
  add('inspection', { hiveId: h1, at: noon('05-20'), weightKg: 31 })

  expect(ask(summary, { measure: 'weight', operation: 'falling' }).text).toMatch(
    /H1: -9 kg · from 10 May 2027 to 20 May 2027.*\nNo two figures to compare: H10\./,
  )
})
