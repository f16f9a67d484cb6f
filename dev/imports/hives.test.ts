import { randomUUID } from 'node:crypto'
import { beforeEach, expect, it } from 'vitest'
import type { Journal } from '@/core/journal'
import { importFile } from '../testing/imports'
import { adder, emptyJournal } from '../testing/journal'
import { addApiary, read, recordsIn } from './read'

let journal: Journal
beforeEach(async () => {
  journal = await emptyJournal()
})

const addH1In = async (apiary: string) => (await addApiary(journal, apiary, { name: 'H1' }))[0]?.id

it('makes a missing apiary and hive once, dated from the first record', async () => {
  await importFile(
    journal,
    'Apiary,Hive,Date\nNorth Field,H1,2025-09-20\nnorth field, h1 ,2025-09-13',
  )

  expect(await recordsIn(journal)).toMatchObject({
    apiary: [{ name: 'North Field' }],
    hive: [{ name: 'H1', establishedOn: '2025-09-13' }],
  })
})

it.each([
  ['a row', 'Hive,Date\nH1,2025-09-20'],
  ['a list', 'Hive,Hive type,Origin\nH1,Dadant,\nH2,Dadant,Nucleus'],
])('makes up no origin for a hive of %s', async (_kind, file) => {
  expect((await read(file)).plan.records.hive[0]).toMatchObject({ name: 'H1', origin: 'unknown' })
})

it('takes a hive’s origin from a later list', async () => {
  await importFile(journal, 'Hive,Hive type,Origin\nH1,Dadant,')

  await importFile(journal, 'Hive,Hive type,Origin\nH1,Dadant,Swarm')

  expect((await recordsIn(journal)).hive).toMatchObject([{ origin: 'swarm' }])
})

it('does not guess between two hives of one name', async () => {
  await addH1In('North Field')
  await addH1In('Garden')

  const { problems } = await read('Hive,Date\nH1,2025-05-14', {}, journal)

  expect(problems).toEqual([expect.stringContaining('2 leftOut: Hive: several hives')])
})

it('puts rows with no apiary in the chosen one', async () => {
  await addH1In('North Field')
  const hiveId = await addH1In('Garden')

  await importFile(journal, 'Hive,Date\nH1,2025-05-14', { answers: { apiary: 'Garden' } })

  expect((await recordsIn(journal)).inspection).toMatchObject([{ hiveId }])
})

it('adds the new hives of a list, and leaves a known one as it is', async () => {
  await addH1In('Garden')

  await importFile(journal, 'Volk;Beutentyp;Status\nh1;Warré;tot\nH2;Zander;verkauft')

  expect(await recordsIn(journal)).toMatchObject({
    apiary: [{ name: 'Garden' }],
    hive: [
      { name: 'H1', type: 'dadant', status: 'active' },
      { name: 'H2', type: 'zander', status: 'sold' },
    ],
  })
})

it('lets a list describe a hive that an earlier import made for its rows', async () => {
  await importFile(journal, 'Hive,Date\nH1,2025-05-14')

  await importFile(journal, 'Hive,Hive type,Origin\nH1,WBC,Swarm')

  expect((await recordsIn(journal)).hive).toMatchObject([{ type: 'wbc', origin: 'swarm' }])
})

it('keeps a hive’s rows together when only one of them names the apiary', async () => {
  await importFile(journal, 'Apiary,Hive,Date\n,H1,2025-05-14\nGarden,H1,2025-05-21')

  expect(await recordsIn(journal)).toMatchObject({
    apiary: [{ name: 'Garden' }],
    hive: [{ name: 'H1' }],
  })
})

it('finds a hive by the apiary where it stood at the time', async () => {
  const hiveId = await addH1In('Garden')
  const move = { change: 'moved', fromApiaryId: randomUUID(), fromApiaryName: 'Moor' } as const
  await journal.write((writer) =>
    adder(writer)('event', { ...move, hiveId, kind: 'colonyChange', at: '2025-09-01T12:00:00Z' }),
  )

  await importFile(journal, 'Apiary,Hive,Date\nMoor,H1,2025-08-14')

  expect((await recordsIn(journal)).inspection).toMatchObject([{ hiveId }])
})
