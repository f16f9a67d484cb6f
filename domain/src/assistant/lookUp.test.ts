import { lookUpOnFirstOfJune as ask, noon } from '@broodbook/dev/testing/lookUp'
import { aSummary } from '@broodbook/dev/testing/summary'
import { expect, it } from 'vitest'

it('keeps a queen who was not seen apart from one who was not checked', () => {
  const { summary, add, h1, h10 } = aSummary()
  add('inspection', { hiveId: h1, at: noon('05-01'), queenSeen: 'yes' })
  add('inspection', { hiveId: h1, at: noon('05-10'), queenSeen: 'no' })
  add('inspection', { hiveId: h1, at: noon('05-20'), queenSeen: 'no' })
  add('inspection', { hiveId: h10, at: noon('05-10'), queenSeen: 'no' })
  add('inspection', { hiveId: h10, at: noon('05-20'), queenSeen: 'unknown' })

  expect(ask(summary, { name: 'queenNotSeen' }).text.split('\n')).toEqual([
    'Queen not seen in the last 2 inspections:',
    '• H1: 20 May 2027, 10 May 2027',
    'Not counted, as the queen was not checked each time: H10.',
  ])
})

it('tells of the last visit in the keeper’s language, units and time zone', () => {
  const { summary, add, h1 } = aSummary()
  add('inspection', { hiveId: h1, at: noon('05-20'), queenSeen: 'yes', weightKg: 10 })
  const keeper = { locale: 'de', unitWeight: 'lb', timeZone: 'Pacific/Auckland' } as const

  expect(ask(summary, { name: 'lastVisit' }, keeper).text).toContain(
    '• H1: 21. Mai 2027 · Königin gesehen · 22 lb',
  )
})

it('calls an inspection due after 15 days, and not after 14', () => {
  const { summary, add, h1, h10 } = aSummary()
  add('inspection', { hiveId: h1, at: noon('05-17') })
  add('inspection', { hiveId: h10, at: noon('05-18') })

  expect(ask(summary, { name: 'attention' }).text).toBe(
    'These need attention:\n• H1: Inspection due (inspected 17 May 2027)',
  )
})

it('forgets swarm signs that the next inspection no longer found', () => {
  const { summary, add, h1, h10 } = aSummary()
  add('inspection', { hiveId: h1, at: noon('05-10'), swarmSigns: 'chargedCells' })
  add('inspection', { hiveId: h1, at: noon('05-20'), swarmSigns: 'none' })
  const cups = add('inspection', { hiveId: h10, at: noon('05-20'), swarmSigns: 'queenCups' })

  expect(ask(summary, { name: 'swarmSigns' }).citations).toMatchObject([{ recordId: cups }])
})

it('lists overdue tasks as due, but no done task, hidden repeat or later task', () => {
  const { summary, add, h1, apiaryId } = aSummary()
  const previousTaskId = add('task', { apiaryId, title: 'Mow', dueAt: noon('05-30') })
  add('task', { apiaryId, dueAt: noon('06-06'), previousTaskId })
  add('task', { hiveId: h1, dueAt: noon('06-02'), doneAt: noon('06-01') })
  add('task', { hiveId: h1, dueAt: noon('06-08') })

  expect(ask(summary, { name: 'tasksDue', to: '2027-06-07' }).text).toBe(
    'Open tasks due by 7 Jun 2027:\n• North Field: Mow · 30 May 2027 · overdue',
  )
})

it('rates mites by the keeper’s own thresholds', () => {
  const { summary, add, h1 } = aSummary()
  add('varroaCount', { hiveId: h1, at: noon('05-20'), finalCount: 42, days: 7 })

  expect(ask(summary, { name: 'highMites' }, { varroaHighAbove: 5 }).text).toContain(
    '• H1: 6.0 a day · High · 20 May 2027',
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

  expect(ask(summary, { name: 'withdrawal' }).text.split('\n').slice(1)).toEqual([
    '• H1: Strips · from 1 Apr 2027 to 22 May 2027 · withdrawal through 1 Jun 2027',
  ])
})

it('does not take an unrecorded withdrawal period for none', () => {
  const { summary, add, h1 } = aSummary()
  add('event', { hiveId: h1, kind: 'treatment', product: 'Thymol', at: noon('04-01') })

  expect(ask(summary, { name: 'treatments' }).text).toContain(
    '• H1: Thymol · on 1 Apr 2027 · withdrawal period not recorded',
  )
})

it('totals the harvests of a period, those of a sold hive included', () => {
  const { summary, add, h1, apiaryId } = aSummary()
  const sold = add('hive', { apiaryId, name: 'H2', status: 'sold' })
  add('event', { hiveId: h1, kind: 'harvest', at: noon('04-30'), honeyKg: 100 })
  add('event', { hiveId: h1, kind: 'harvest', at: noon('05-01'), honeyKg: 11.5 })
  add('event', { hiveId: h1, kind: 'feeding', at: noon('05-01'), amountKg: 2 })
  add('event', { hiveId: sold, kind: 'harvest', at: noon('05-02'), honeyKg: 8 })

  expect(ask(summary, { name: 'harvest', from: '2027-05-01' }).text).toContain(
    '19.5 kg of honey harvested since 1 May 2027:',
  )
})

it('lists current queens oldest first', () => {
  const { summary, add, h1, h10 } = aSummary()
  add('queen', { hiveId: h1, year: 2022, endedOn: '2026-07-01' })
  const young = add('queen', { hiveId: h1, year: 2026 })
  const old = add('queen', { hiveId: h10, year: 2024 })

  expect(ask(summary, { name: 'queenAges' }).citations).toMatchObject([
    { recordId: old },
    { recordId: young },
  ])
})

it('leaves a super out of a scale’s weight change', () => {
  const { summary, h1 } = aSummary()
  summary.weights = [40, 41, 53, 54.5].map((weightKg, day) => ({
    hiveId: h1,
    at: noon(`05-2${day}`),
    weightKg,
  }))

  expect(ask(summary, { name: 'weightChange' }).text).toContain(
    '• H1: +2.5 kg · from 20 May 2027 to 23 May 2027',
  )
})

it('compares weighed inspections where there is no scale', () => {
  const { summary, add, h1 } = aSummary()
  add('inspection', { hiveId: h1, at: noon('05-10'), weightKg: 40 })
  add('inspection', { hiveId: h1, at: noon('05-20'), weightKg: 31 })
  add('inspection', { hiveId: h1, at: noon('05-30') })

  expect(ask(summary, { name: 'weightChange' }).text).toContain(
    '• H1: -9 kg · from 10 May 2027 to 20 May 2027',
  )
})

it('names a hive that was not weighed when it finds no loss of weight', () => {
  const { summary, add, h1 } = aSummary()
  add('inspection', { hiveId: h1, at: noon('05-10'), weightKg: 40 })
  add('inspection', { hiveId: h1, at: noon('05-20'), weightKg: 44 })

  expect(ask(summary, { name: 'weightLoss' }).text).toBe(
    'I found no loss of weight since 2 May 2027.\nNo two weights to compare: H10.',
  )
})

it('does not cite a hive that lost weight among those that gained', () => {
  const { summary, add, h1 } = aSummary()
  add('inspection', { hiveId: h1, at: noon('05-10'), weightKg: 40 })
  add('inspection', { hiveId: h1, at: noon('05-20'), weightKg: 38 })

  expect(ask(summary, { name: 'weightGain' }).citations).toEqual([])
})
