import { randomUUID } from 'node:crypto'
import { DEFAULT_PREFERENCES } from '@broodbook/domain/accounts'
import { cardHtml } from '@broodbook/domain/hiveCard'
import type { HiveEvent } from '@broodbook/domain/records'
import { expect, it } from 'vitest'
import { editWork, readPortions, workOf } from '@/core/data'
import { readSeasonCard } from '@/features/colony/queries'
import { SEASON } from './screens'
import { extraction, noon } from './yard'

/** One figure of 27 kg for each of four hives. Release 1.0 gave it no act. */
async function batch(actId: string | null) {
  const { journal, add, hives, moor } = await extraction()
  const fourth = await add('hive', { apiaryId: moor.id, name: 'H4' })
  const harvest = { kind: 'harvest', at: noon('2025-06-01'), honeyKg: 27, actId } as const
  const isEstimate = actId ? true : null
  const harvests: HiveEvent[] = []
  for (const { id } of [...hives, fourth])
    harvests.push(await add('event', { ...harvest, isEstimate, hiveId: id }))

  async function basisOf({ id, hiveId }) {
    const portions = await journal.read((db) => readPortions(db, { hiveIds: [hiveId] }))
    return portions.find((one) => one.id === id)?.basis
  }
  return {
    journal,
    first: harvests[0],
    bases: () => Promise.all(harvests.map(basisOf)),
    weigh: (opened, honeyKg, scope) =>
      journal.write((writer) => editWork(writer, opened, { ...workOf(opened), honeyKg }, scope)),
  }
}

it('knows an old batch for an estimate when one hive is read alone', async () => {
  const { bases } = await batch(null)

  expect(await bases()).toEqual(['estimate', 'estimate', 'estimate', 'estimate'])
})

it.each([
  ['an old', null],
  ['a new', randomUUID()],
])('keeps the rest of %s batch estimates when one hive is weighed', async (_age, actId) => {
  const { first, weigh, bases } = await batch(actId)

  await weigh(first, 12, 'one')

  expect(await bases()).toEqual(['weighed', 'estimate', 'estimate', 'estimate'])
})

it('makes no weighings of one hive’s weight that is given to all', async () => {
  const { first, weigh, bases } = await batch(randomUUID())
  await weigh(first, 12, 'one')

  await weigh({ ...first, honeyKg: 12, isEstimate: null }, 20, 'all')

  expect(await bases()).toEqual(['estimate', 'estimate', 'estimate', 'estimate'])
})

it('marks an old batch and a share on the printed hive card', async () => {
  const { journal, first } = await batch(null)

  const card = await journal.read((db) => readSeasonCard(db, first.hiveId, SEASON, true))

  expect(cardHtml(card, DEFAULT_PREFERENCES).match(/≈\s\d+/g)).toEqual(['≈\u00a027', '≈\u00a015'])
})
