import { askOnFirstOfJune as ask, noon } from '@broodbook/dev/testing/askQuery'
import { aSummary } from '@broodbook/dev/testing/summary'
import { expect, it } from 'vitest'

const kind = 'colonyChange'

it('counts the inspections of colonies that have died since', () => {
  const { summary, add, apiaryId, h1 } = aSummary()
  const rose = add('hive', { apiaryId, name: 'Rose', status: 'dead' })
  add('inspection', { hiveId: rose, at: noon('03-01') })
  add('inspection', { hiveId: h1, at: noon('03-01') })
  add('event', { hiveId: h1, at: noon('05-01'), kind, change: 'restocked', origin: 'swarm' })

  expect(ask(summary, { measure: 'inspection', operation: 'howMany' }).text).toContain(
    'In all: 2 times',
  )
})

it('counts the mite counts made before a hive got new bees, and gives none as theirs', () => {
  const { summary, add, h1 } = aSummary()
  add('varroaCount', { hiveId: h1, at: noon('03-01'), finalCount: 14, days: 7, perDay: 2 })
  add('miteWash', { hiveId: h1, at: noon('04-01'), mites: 9 })
  add('event', { hiveId: h1, at: noon('05-01'), kind, change: 'restocked', origin: 'swarm' })

  expect(ask(summary, { measure: 'miteCount', operation: 'howMany' }).text).toContain(
    'In all: 2 times',
  )
  expect(ask(summary, { measure: 'mites', operation: 'latest' }).citations).toEqual([])
})

it('does not name a dead colony for giving no honey', () => {
  const { summary, add, apiaryId, h1 } = aSummary()
  add('hive', { apiaryId, name: 'Rose', status: 'dead' })
  add('event', { hiveId: h1, at: noon('05-02'), kind: 'harvest', honeyKg: 9 })

  expect(ask(summary, { measure: 'harvest', operation: 'most' }).text).toContain(
    'No record found: H10.',
  )
})

it('names a hive that was moved out of an apiary among its moves', () => {
  const { summary, add, h1 } = aSummary()
  const heath = add('apiary', { name: 'Heath' })
  const places = { fromApiaryId: heath, fromApiaryName: 'Heath', toApiaryName: 'North Field' }
  add('event', { hiveId: h1, at: noon('05-01'), kind, change: 'moved', ...places })

  expect(ask(summary, { measure: 'move', operation: 'with', apiaryIds: [heath] }).text).toContain(
    'H1: 1 May 2027 · Heath → North Field',
  )
})

it('does not call a colony unfed in a month before it came', () => {
  const { summary, add, apiaryId } = aSummary()
  add('hive', { apiaryId, name: 'Old', establishedOn: '2026-05-20' })
  add('hive', { apiaryId, name: 'Nuc', establishedOn: '2027-05-20' })
  const march = { from: '2027-03-01', to: '2027-03-31' }

  const { text } = ask(summary, { measure: 'feeding', operation: 'without', ...march })

  expect(text).toContain('Old')
  expect(text).not.toContain('Nuc')
})

it('says how far back "before May" reaches', () => {
  const { text } = ask(aSummary().summary, {
    measure: 'feeding',
    operation: 'total',
    to: '2027-04-30',
  })

  expect(text).toContain('from 1 Jun 2026 to 30 Apr 2027')
})

it('says of a high count that the colony has been treated since', () => {
  const { summary, add, h1 } = aSummary()
  add('varroaCount', {
    hiveId: h1,
    at: noon('05-01'),
    finalCount: 140,
    days: 7,
    perDay: 20,
    severity: 'high',
  })
  add('event', { hiveId: h1, at: noon('05-02'), kind: 'treatment', product: 'Oxuvar' })

  expect(ask(summary, { measure: 'mites', operation: 'above' }).text).toContain('treated since')
})

it('does not head a hive that has its queen with "Queenless"', () => {
  const { summary, add, h1 } = aSummary()
  add('queen', { hiveId: h1, year: 2027, startedOn: '2027-05-01' })

  expect(ask(summary, { measure: 'queenless', operation: 'latest', hiveIds: [h1] }).text).toContain(
    'H1 — Queenless?\n• H1: Not recorded as queenless',
  )
})
