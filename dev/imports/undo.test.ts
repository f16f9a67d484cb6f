import { beforeEach, expect, it } from 'vitest'
import type { Journal } from '@/core/journal'
import { readImports } from '@/features/import/readImports'
import { undoImport } from '@/features/import/undoImport'
import { accountWith } from '../archives/account'
import { importFile } from '../testing/imports'
import { adder, emptyJournal } from '../testing/journal'
import { addApiary, recordsIn } from './read'

const VISITS = 'Apiary,Hive,Date,Bees\nGarden,H1,2025-05-14,9\nMoor,M1,2025-05-15,7'
const AS_FRAMES = { answers: { 'column 3': 'framesOfBees' }, name: 'Again.csv' }

let journal: Journal
beforeEach(async () => {
  journal = await emptyJournal()
  const [hive] = await addApiary(journal, 'Garden', { name: 'H1' })
  await journal.write((writer) =>
    adder(writer)('queen', { hiveId: hive?.id, startedOn: '2024-06-01' }),
  )
})

async function undo(name = 'bees.csv') {
  const imports = await journal.read(readImports)
  await undoImport(journal, imports.find((one) => one.name === name)?.importId ?? '')
}

it.each([
  ['inspections with a new apiary', VISITS],
  ['queens with observations', 'Hive,Queen year,Notes\nH1,2022,Dark\nH2,2025,Clipped'],
  ['tasks', 'Apiary,Task,Due\nMoor,Mow,2025-06-01'],
  ['a death', 'Hive,Date,Change\nH1,2026-02-14,Died\nH2,2026-02-14,Sold'],
  ['a death and new bees', 'Hive,Date,Change\nH1,2026-02-14,Died\nH1,2026-05-01,New bees'],
])('leaves the journal as it was before %s', async (_what, file) => {
  const before = await recordsIn(journal)
  expect(await importFile(journal, file)).toBeGreaterThan(0)

  await undo()

  expect(await recordsIn(journal)).toEqual(before)
  expect(await journal.read(readImports)).toEqual([])
})

it('keeps a hive and its apiary that have got a record since', async () => {
  await importFile(journal, VISITS)
  const hiveId = (await recordsIn(journal)).hive[1]?.id
  await journal.write((writer) => adder(writer)('inspection', { hiveId, note: 'Mine' }))

  await undo()

  expect(await recordsIn(journal)).toMatchObject({
    apiary: [{}, { name: 'Moor' }],
    inspection: [{ hiveId, note: 'Mine' }],
  })
  expect(await journal.read(readImports)).toEqual([])
})

it('empties what it filled, but not what the keeper has changed since', async () => {
  await importFile(journal, VISITS)
  await importFile(journal, VISITS, AS_FRAMES)
  const { inspection } = await recordsIn(journal)
  await journal.write((writer) =>
    writer.update('inspection', inspection[1]?.id ?? '', { framesOfBees: 8 }),
  )

  await undo('Again.csv')

  const frames = (await recordsIn(journal)).inspection.map(({ framesOfBees }) => framesOfBees)
  expect(new Set(frames)).toEqual(new Set([null, 8]))
})

it('lists an import with its time on a phone that has only its records', async () => {
  await importFile(journal, VISITS)
  const [own] = await journal.read(readImports)

  const other = await accountWith(await recordsIn(journal))

  expect(await other.journal.read(readImports)).toEqual([{ ...own, name: undefined, records: 2 }])
  expect(Date.now() - Date.parse(own?.at ?? '')).toBeLessThan(600_000)
})

it('imports the file again afterwards', async () => {
  await importFile(journal, VISITS)
  await undo()

  expect(await importFile(journal, VISITS)).toBe(2)
})
