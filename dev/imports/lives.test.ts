import { hiveStatus } from '@broodbook/domain/hives'
import { orderBy } from 'es-toolkit'
import { beforeEach, expect, it } from 'vitest'
import { undoAct } from '@/core/data'
import type { Journal } from '@/core/journal'
import { importFile } from '../testing/imports'
import { emptyJournal } from '../testing/journal'
import { recordsIn } from './read'

const QUEENS = 'Hive,Introduced,Queen colour,Notes\nH1,2025-06-10,green,Clipped\nH1,2023-05-20,,'
const DEATH = 'Hive,Date,Change,Cause\nH1,2026-02-14,Died,Starvation'

let journal: Journal
beforeEach(async () => {
  journal = await emptyJournal()
})

async function importAll(...files: string[]) {
  for (const file of files) await importFile(journal, file)
  const records = await recordsIn(journal)
  return { ...records, queen: orderBy(records.queen, ['startedOn'], ['desc']) }
}

it('ends a queen when the next one comes, and tells her year from her colour', async () => {
  expect((await importAll(QUEENS)).queen).toMatchObject([
    { year: 2024, endedOn: null },
    { year: 2023, markColor: 'red', endedOn: '2025-06-10', endReason: 'replaced' },
  ])
})

it('keeps what a queen has no field for as an observation of her', async () => {
  const { queen, queenObservation } = await importAll(QUEENS)

  expect(queenObservation).toMatchObject([{ queenId: queen[0]?.id, text: 'Clipped' }])
})

it.each([
  ['after', [QUEENS, DEATH]],
  ['before', [DEATH, QUEENS]],
])('ends the colony and its queen with a death that is imported %s her', async (_when, files) => {
  expect(await importAll(...files)).toMatchObject({
    hive: [{ status: 'dead' }],
    queen: [{ endedOn: '2026-02-14', endReason: 'died' }, { endReason: 'replaced' }],
    event: [{ change: 'died', deathCause: 'starvation' }],
  })
})

it('lets an imported death be undone alone, like one that was entered', async () => {
  const { event } = await importAll(QUEENS, DEATH)

  await journal.write((writer) => undoAct(writer, { actId: event[0]?.actId ?? '' }))

  expect(await importAll()).toMatchObject({
    hive: [{ status: 'active' }],
    queen: [{ endedOn: null }, {}],
  })
})

it('keeps a hive living that was inspected after the death', async () => {
  expect((await importAll('Hive,Date\nH1,2026-06-01', DEATH)).hive).toMatchObject([
    { status: 'active' },
  ])
})

it('does not call new bees queenless for the queens of the colony before them', async () => {
  const { hive, queen } = await importAll(QUEENS, DEATH, 'Hive,Date,Change\nH1,2026-05-01,New bees')

  expect(hiveStatus(hive[0]?.status ?? 'dead', queen)).toBe('active')
})

it('dates a sale from a list of hives', async () => {
  expect(await importAll('Hive,Status,Died or sold on\nH1,sold,2026-04-20')).toMatchObject({
    hive: [{ status: 'sold' }],
    event: [{ change: 'sold' }],
  })
})
