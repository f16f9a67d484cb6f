import { demoId } from '@broodbook/dev/demo/entry'
import { demoJournal } from '@broodbook/dev/demo/journal'
import { askPhone, READERS } from '@broodbook/dev/testing/askPhone'
import { adderTo, emptyJournal } from '@broodbook/dev/testing/journal'
import { inDays } from '@broodbook/dev/testing/records'
import { DEFAULT_PREFERENCES as preferences } from '@broodbook/domain/accounts'
import {
  answerQuery,
  MEASURE_NAMES,
  OPERATIONS,
  settle,
  type Query,
} from '@broodbook/domain/assistant'
import { dayOf } from '@broodbook/domain/dates'
import { syrupKg } from '@broodbook/domain/feeding'
import type { NewFields, RecordType } from '@broodbook/domain/records'
import { toKg, toLitres } from '@broodbook/domain/units'
import { beforeAll, describe, expect, it, vi } from 'vitest'
import type { Journal } from '@/core/journal'
import { readFacts } from './readFacts'

async function yard() {
  const journal = await emptyJournal()
  const add = adderTo(journal)
  const { id: apiaryId } = await add('apiary')
  const h1 = (await add('hive', { apiaryId, name: 'H1' })).id
  const h2 = (await add('hive', { apiaryId, name: 'H2' })).id
  return {
    journal,
    add,
    apiaryId,
    h1,
    h2,
    ask: (query: Query) => askPhone(journal, query, new Date()),
  }
}

it('gives a hive its share of a lot that it has with another', async () => {
  const { add, h1, h2, ask } = await yard()
  const { id: lotId } = await add('honeyLot', { lotKg: 30 })
  await add('honeyTake', { hiveId: h1, at: inDays(-2), supersTaken: 2, frames: null, lotId })
  await add('honeyTake', { hiveId: h2, at: inDays(-2), supersTaken: 1, frames: null, lotId })

  expect(await ask({ measure: 'harvest', operation: 'total', hiveIds: [h1] })).toMatch(
    /H1: ≈\s20 kg/,
  )
})

it('counts the supers that went on since the last inspection', async () => {
  const { add, h1, ask } = await yard()
  await add('inspection', { hiveId: h1, at: inDays(-9), supers: 1 })
  await add('boxChange', { hiveId: h1, at: inDays(-2), supersAdded: 2 })

  expect(await ask({ measure: 'supers', operation: 'latest' })).toContain('H1: 3 supers')
})

it('names the hives that are short when asked which are ready for winter', async () => {
  const { add, h1, h2, ask } = await yard()
  await add('inspection', { hiveId: h1, at: inDays(-2), framesOfStores: 2 })
  await add('inspection', { hiveId: h2, at: inDays(-2), framesOfStores: 9 })

  expect(await ask({ measure: 'winterStores', operation: 'above' })).toContain(
    'Below the winter target: H1.',
  )
})

it('counts honey at the apiary where it was taken, also after the hive has moved', async () => {
  const { add, apiaryId, h1, ask } = await yard()
  const { id: heath } = await add('apiary', { name: 'Heath' })
  const moved = {
    kind: 'colonyChange',
    change: 'moved',
    fromApiaryId: heath,
    fromApiaryName: 'Heath',
    toApiaryName: 'Home',
  } as const
  await add('event', { hiveId: h1, at: inDays(-30), kind: 'harvest', honeyKg: 12 })
  await add('event', { hiveId: h1, at: inDays(-20), ...moved })
  await add('event', { hiveId: h1, at: inDays(-10), kind: 'harvest', honeyKg: 5 })
  const honeyAt = (id: string) => ask({ measure: 'harvest', operation: 'total', apiaryIds: [id] })

  expect(await honeyAt(heath)).toContain('In all: 12 kg')
  expect(await honeyAt(apiaryId)).toContain('In all: 5 kg')
})

it('gives a hive’s overview a labelled line for each figure, from the visit that checked it', async () => {
  const { add, h1, ask } = await yard()
  await add('inspection', { hiveId: h1, at: inDays(-9), framesOfBees: 8, framesOfStores: 4 })
  await add('inspection', { hiveId: h1, at: inDays(-2), framesOfBees: 12, queenSeen: 'yes' })

  const answer = await ask({ measure: 'overview', operation: 'latest', hiveIds: [h1] })

  expect(answer.replace(/\d+ \w+ \d{4}/g, 'DATE').split('\n')).toEqual([
    'H1 — Overview',
    '• Needs attention: no',
    '• Inspection: DATE · Queen seen',
    '• Bees: 12 frames',
    '• Stores: 4 frames · DATE',
  ])
})

it('tells the origin of bees that came more than a year ago', async () => {
  const { add, h1, ask } = await yard()
  const change = { hiveId: h1, kind: 'colonyChange' } as const
  await add('event', { ...change, at: '2025-02-01T12:00:00.000Z', change: 'died' })
  await add('event', {
    ...change,
    at: '2025-04-10T12:00:00.000Z',
    change: 'restocked',
    origin: 'package',
  })

  expect(await ask({ measure: 'hives', operation: 'latest', hiveIds: [h1] })).toMatch(
    /Package · since 1\d Apr 2025/,
  )
})

it('adds up syrup by volume too', async () => {
  const { journal, add, h1 } = await yard()
  const feed = { hiveId: h1, at: inDays(-2), kind: 'feeding' } as const
  await add('event', {
    ...feed,
    feedType: 'heavySyrup',
    amountKg: syrupKg(toLitres(2, 'gal'), 'heavySyrup'),
  })
  await add('event', { ...feed, feedType: 'fondant', amountKg: toKg(5, 'lb') })
  const american = { ...preferences, unitWeight: 'lb', unitVolume: 'gal' } as const

  expect(
    await askPhone(journal, { measure: 'feeding', operation: 'total' }, new Date(), american),
  ).toMatch(/In all: 27.2\slb · including 2\sgal of syrup · 2 times/)
})

it('looks further back than a year when it is asked to', async () => {
  const { add, h1, ask } = await yard()
  await add('event', { hiveId: h1, at: inDays(-500), kind: 'feeding', amountKg: 4 })

  expect(
    await ask({ measure: 'feeding', operation: 'total', from: dayOf(inDays(-600)) }),
  ).toContain('In all: 4 kg')
})

it.each([
  ['latest', 0],
  ['trend', 1],
] as const)('reads a scale’s days for its %s weight %d times', async (operation, times) => {
  const { journal } = await yard()
  const readWeights = vi.fn(READERS.readWeights)

  await readFacts(
    { ...READERS, readWeights, journal, preferences },
    { measure: 'weight', operation },
    new Date(),
  )

  expect(readWeights).toHaveBeenCalledTimes(times)
})

describe('on the demo journal', () => {
  let journal: Journal
  beforeAll(async () => {
    journal = await emptyJournal()
    await journal.write(async (writer) => {
      for (const { type, id, fields } of demoJournal()) {
        await writer.createOnce(type, id, fields as NewFields<RecordType>)
      }
    })
  })

  it.each(MEASURE_NAMES)('words every operation that %s takes', async (measure) => {
    const asked: Query = { measure, operation: 'trend', apiaryIds: [demoId('North Field')] }
    const facts = await readFacts({ ...READERS, journal, preferences }, asked, new Date())
    const queries = OPERATIONS.flatMap((operation) => {
      const query = settle({ ...asked, operation, amount: 2 }, facts.today)
      return query?.operation === operation ? query : []
    })

    expect(queries).not.toEqual([])
    for (const query of queries) {
      expect(answerQuery(facts, query).text).not.toMatch(/undefined|NaN|null|\[missing|\[object/)
    }
  })
})
