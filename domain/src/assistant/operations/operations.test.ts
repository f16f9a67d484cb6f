import { askOnFirstOfJune as ask, noon } from '@broodbook/dev/testing/askQuery'
import { aSummary } from '@broodbook/dev/testing/summary'
import { expect, it } from 'vitest'
import type { Query } from '../query'

const { summary, add, h1, h10, apiaryId } = aSummary()
const rose = add('hive', { apiaryId, name: 'Rose', status: 'dead' })
add('inspection', { hiveId: rose, at: noon('03-01'), framesOfBees: 20, note: 'Strong and healthy' })
add('event', { hiveId: rose, at: noon('03-02'), kind: 'harvest', honeyKg: 8 })
add('event', { hiveId: rose, at: noon('04-01'), kind: 'colonyChange', change: 'died' })
add('inspection', { hiveId: h1, at: noon('05-01'), queenSeen: 'yes', framesOfBees: 8 })
add('inspection', { hiveId: h1, at: noon('05-10'), queenSeen: 'no', framesOfBees: 12 })
add('inspection', { hiveId: h1, at: noon('05-17'), queenSeen: 'no' })
add('inspection', { hiveId: h10, at: noon('05-10'), queenSeen: 'no', framesOfBees: 9 })
add('inspection', { hiveId: h10, at: noon('05-18'), queenSeen: 'unknown', framesOfBees: 5 })
add('event', { hiveId: h1, at: noon('05-02'), kind: 'harvest', honeyKg: 11.5 })
add('event', { hiveId: h1, at: noon('05-03'), kind: 'treatment', product: 'Oxuvar' })

const linesOf = (query: Query) => ask(summary, query).text.split('\n')

it.each<[string, Query, string[]]>([
  [
    'keeps a queen who was not seen apart from one who was not checked',
    { measure: 'queenSeen', operation: 'without', count: 2 },
    [
      'Queen not seen · last 2 inspections',
      '1 of 2 hives',
      '• H1: 17 May 2027 · Queen not seen; 10 May 2027 · Queen not seen',
      'Not checked, so not counted: H10.',
    ],
  ],
  [
    'finds the last time that the queen was seen, and not the last visit',
    { measure: 'queenSeen', operation: 'whenLast', hiveIds: [h1] },
    ['H1 — Queen seen · the last time', '• H1: 1 May 2027 · Queen seen'],
  ],
  [
    'ranks living hives by their last count',
    { measure: 'bees', operation: 'most' },
    [
      'Frames of bees · highest first',
      '• H1: 12 frames · 10 May 2027',
      '• H10: 5 frames · 18 May 2027',
    ],
  ],
  [
    'does not take a figure to be above itself',
    { measure: 'bees', operation: 'above', amount: 5 },
    ['Frames of bees · more than 5 frames', '1 of 2 hives', '• H1: 12 frames · 10 May 2027'],
  ],
  [
    'names only the hives whose figure fell',
    { measure: 'bees', operation: 'falling' },
    [
      'Frames of bees · falling',
      '1 of 2 hives',
      '• H10: falling · 9 frames (10 May 2027) → 5 frames (18 May 2027)',
    ],
  ],
  [
    'names the hives that are still to be treated, and not the treated one',
    { measure: 'treatment', operation: 'without', kind: 'oxalic' },
    [
      'Not treated (oxalic acid) · since 19 Mar 2027',
      '1 of 2 hives',
      '• H10: no record since 1 Jun 2026',
    ],
  ],
  [
    'takes 15 days, and not 14, for more than 14 without an inspection',
    { measure: 'inspection', operation: 'without' },
    [
      'Not inspected · since 18 May 2027',
      '1 of 2 hives',
      '• H1: last: 17 May 2027 · Queen not seen',
    ],
  ],
  [
    'sums each month’s honey, that of a dead colony included',
    { measure: 'harvest', operation: 'trend' },
    [
      'Honey harvested · by month · since 1 Jun 2026',
      'In all: 19.5 kg · 2 times',
      '• March 2027: 8 kg · 1 time',
      '• May 2027: 11.5 kg · 1 time',
    ],
  ],
  [
    'says of a dead colony that it is dead, and not how it last looked',
    { measure: 'overview', operation: 'latest', hiveIds: [rose] },
    ['Rose (Dead) — Overview', '• Dead: 1 Apr 2027'],
  ],
  [
    'names the colonies that died',
    { measure: 'death', operation: 'with' },
    ['Colonies that died', '1 hive', '• Rose (Dead): 1 Apr 2027'],
  ],
])('%s', (_idea, query, lines) => {
  expect(linesOf(query)).toEqual(lines)
})

it('marks a dead colony’s note', () => {
  expect(linesOf({ measure: 'notes', operation: 'list', hiveIds: [rose] })).toContain(
    '• Rose (Dead): 1 Mar 2027 · Strong and healthy',
  )
})

it('does not say that a forecast rests on records', () => {
  expect(ask(summary, { measure: 'forecast', operation: 'list' }).basis).toBe(
    'Looked up: the forecast from Open-Meteo.com.',
  )
})
