import { randomUUID } from 'node:crypto'
import { adder, emptyJournal } from '@broodbook/dev/testing/journal'
import { readSheet, readTable, suggestChoices } from '@broodbook/domain/spreadsheet'
import { beforeEach, expect, it } from 'vitest'
import { outbox, readWholeJournal, type Journal } from '@/core/journal'
import { importRows, previewRows } from './importRows'

const FEEDINGS = `Apiary,Hive,Date,Feed,Amount
North Field,H1,2025-09-20,Fondant,2
north field, h1 ,2025-09-13,Fondant,2
North Field,H1,2025-09-13,Fondant,2`

let journal: Journal
beforeEach(async () => {
  journal = await emptyJournal()
})

const held = () => journal.read(readWholeJournal)

function rowsOf(text: string, apiary?: string) {
  const table = readTable(Buffer.from(text))
  const choices = suggestChoices(table.headers, 'kg')
  const { rows } = readSheet(table, choices, 'en')
  return { kind: choices.kind, rows, apiary, apiaryForStrays: 'Imported', newId: randomUUID }
}

function addH1In(name: string) {
  return journal.write(async (writer) => {
    const apiary = await adder(writer)('apiary', { name })
    return adder(writer)('hive', { name: 'H1', apiaryId: apiary.id })
  })
}

it('makes a missing apiary and hive once, dated from the first record', async () => {
  await importRows(journal, rowsOf(FEEDINGS))

  expect(await held()).toMatchObject({
    apiary: [{ name: 'North Field' }],
    hive: [{ name: 'H1', establishedOn: '2025-09-13' }],
    event: { length: 3 },
  })
})

it('adds nothing the second time, even after edits and a rename', async () => {
  await importRows(journal, rowsOf(FEEDINGS))
  const { hive, event } = await held()
  await journal.write(async (writer) => {
    for (const { id } of hive) await writer.update('hive', id, { name: 'Borage' })
    for (const { id } of event) await writer.update('event', id, { amountKg: 3 })
  })
  const before = await held()

  await importRows(journal, rowsOf(FEEDINGS))

  expect(await held()).toEqual(before)
})

it('adds only the row that the file has gained', async () => {
  await importRows(journal, rowsOf(FEEDINGS))

  expect(
    await importRows(journal, rowsOf(`${FEEDINGS}\nNorth Field,H1,2025-09-13,Fondant,2`)),
  ).toBe(1)
})

it('brings the rows of a deleted hive back under ids that were never used', async () => {
  await importRows(journal, rowsOf(FEEDINGS))
  const first = await held()
  await journal.write((writer) => writer.remove('hive', first.hive[0]?.id ?? ''))

  await importRows(journal, rowsOf(FEEDINGS))

  const both = [first, await held()].flatMap(({ hive, event }) => [...hive, ...event])
  expect(new Set(both.map(({ id }) => id)).size).toBe(8)
})

it('writes nothing when it fails near the end', async () => {
  const importing = importRows(journal, rowsOf(FEEDINGS), async (fraction) => {
    if (fraction === 1) throw new Error('disk is full')
  })

  await expect(importing).rejects.toThrow('disk is full')
  expect((await held()).apiary).toEqual([])
  expect(await journal.read((db) => db.$count(outbox))).toBe(0)
})

it('does not guess between two hives of one name', async () => {
  await addH1In('North Field')
  await addH1In('Garden')

  const plan = await journal.read((db) => previewRows(db, rowsOf('Hive,Date\nH1,2025-05-14')))

  expect(plan).toMatchObject({
    rows: [],
    problems: [{ line: 2, fault: { cause: 'severalHives' } }],
  })
})

it('puts rows with no apiary in the chosen one', async () => {
  await addH1In('North Field')
  const { id: hiveId } = await addH1In('Garden')

  await importRows(journal, rowsOf('Hive,Date\nH1,2025-05-14', 'Garden'))

  expect((await held()).inspection).toMatchObject([{ hiveId }])
})

it('adds the new hives of a list, and leaves a known one as it is', async () => {
  await addH1In('Garden')

  await importRows(journal, rowsOf('Volk;Beutentyp;Status\nh1;Warré;tot\nH2;Zander;verkauft'))

  expect(await held()).toMatchObject({
    apiary: [{ name: 'Garden' }],
    hive: [
      { name: 'H1', type: 'dadant', status: 'active' },
      { name: 'H2', type: 'other', status: 'sold' },
    ],
  })
})

it('keeps a hive’s rows together when only one of them names the apiary', async () => {
  await importRows(journal, rowsOf('Apiary,Hive,Date\n,H1,2025-05-14\nGarden,H1,2025-05-21'))

  expect(await held()).toMatchObject({ apiary: [{ name: 'Garden' }], hive: [{ name: 'H1' }] })
})

it('finds a hive by the apiary where it stood at the time', async () => {
  const { id: hiveId } = await addH1In('Garden')
  const move = { change: 'moved', fromApiaryId: randomUUID(), fromApiaryName: 'Moor' } as const
  await journal.write((writer) =>
    adder(writer)('event', { ...move, hiveId, kind: 'colonyChange', at: '2025-09-01T12:00:00Z' }),
  )

  await importRows(journal, rowsOf('Apiary,Hive,Date\nMoor,H1,2025-08-14'))

  expect((await held()).inspection).toMatchObject([{ hiveId }])
})
