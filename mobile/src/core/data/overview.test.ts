import { adder, emptyJournal } from '@broodbook/dev/testing/journal'
import { expect, it } from 'vitest'
import { readHiveSummaries } from './overview'

async function summaryAfter(fill) {
  const journal = await emptyJournal()
  await journal.write(async (writer) => {
    const add = adder(writer)
    const hive = await add('hive', { apiaryId: (await add('apiary')).id })
    await fill((type, given) => add(type, { hiveId: hive.id, ...given }), writer)
  })
  const [summary] = await journal.read((db) => readHiveSummaries(db))
  return summary
}

const MAY = '2027-05-01T09:00:00.000Z'
const JUNE = '2027-06-01T09:00:00.000Z'

it('is not moved back by a back-dated inspection', async () => {
  const summary = await summaryAfter(async (add) => {
    await add('inspection', { at: JUNE })
    await add('inspection', { at: MAY })
  })

  expect(summary.lastInspectionAt).toBe(JUNE)
})

it('falls back to the inspection before when the last is deleted', async () => {
  const summary = await summaryAfter(async (add, writer) => {
    await add('inspection', { at: MAY })
    await writer.remove('inspection', (await add('inspection', { at: JUNE })).id)
  })

  expect(summary.lastInspectionAt).toBe(MAY)
})

it.each([
  ['leaves charged cells standing when the next visit did not check', null, MAY],
  ['clears charged cells when the next visit found none', 'none', null],
])('%s', async (_title, swarmSigns, chargedCellsAt) => {
  const summary = await summaryAfter(async (add) => {
    await add('inspection', { at: MAY, swarmSigns: 'chargedCells' })
    await add('inspection', { at: '2027-05-22T20:00:00.000Z', swarmSigns })
  })

  expect(summary.chargedCellsAt).toBe(chargedCellsAt)
})

it('passes over a repeat whose task before it is open again', async () => {
  const summary = await summaryAfter(async (add) => {
    const reopened = await add('task', { dueAt: JUNE })
    await add('task', { dueAt: MAY, previousTaskId: reopened.id })
  })

  expect(summary.nextTaskDueAt).toBe(JUNE)
})

it('sorts a dead hive after the living', async () => {
  const journal = await emptyJournal()
  await journal.write(async (writer) => {
    const add = adder(writer)
    const apiaryId = (await add('apiary')).id
    await add('hive', { apiaryId, name: 'H1', status: 'dead' })
    await add('hive', { apiaryId, name: 'H2' })
  })

  expect(await journal.read((db) => readHiveSummaries(db))).toMatchObject([
    { name: 'H2' },
    { name: 'H1' },
  ])
})
