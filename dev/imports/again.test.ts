import { randomUUID } from 'node:crypto'
import { idIn, lineageOfText } from '@broodbook/domain/archive'
import { instantOf } from '@broodbook/domain/importing'
import { beforeEach, expect, it } from 'vitest'
import { outbox, type Journal } from '@/core/journal'
import { runImport } from '@/features/import/runImport'
import { importFile, previewFile } from '../testing/imports'
import { adder, emptyJournal } from '../testing/journal'
import { addApiary, read, recordsIn } from './read'

const FEEDINGS = `Apiary,Hive,Date,Feed,Amount
North Field,H1,2025-09-20,Fondant,2
North Field,H1,2025-09-13,Fondant,2
North Field,H1,2025-09-13,Fondant,2`
const ONE_MORE = `${FEEDINGS}\nNorth Field,H1,2025-09-13,Fondant,2`
const VISIT = 'Hive,Date,Eggs,Bees,Notes\nH1,2025-05-14,yes,9,Calm'
const AS_FRAMES = { 'column 3': 'framesOfBees' }

let journal: Journal
beforeEach(async () => {
  journal = await emptyJournal()
})

async function renameAndEdit() {
  const { hive, event } = await recordsIn(journal)
  await journal.write(async (writer) => {
    for (const { id } of hive) await writer.update('hive', id, { name: 'Borage' })
    for (const { id } of event) await writer.update('event', id, { amountKg: 3, feedType: null })
  })
}

it('changes nothing the second time, even after edits and a rename', async () => {
  await importFile(journal, FEEDINGS)
  await renameAndEdit()
  const before = await recordsIn(journal)

  await importFile(journal, FEEDINGS)

  expect(await recordsIn(journal)).toEqual(before)
})

it('adds only the row that the file has gained, to the hive under its new name', async () => {
  await importFile(journal, FEEDINGS)
  await renameAndEdit()

  await importFile(journal, ONE_MORE)

  expect(await recordsIn(journal)).toMatchObject({
    hive: [{ name: 'Borage' }],
    event: { length: 4 },
  })
})

it('offers a row that is matched differently as the same record', async () => {
  await importFile(journal, VISIT)

  expect((await read(VISIT, AS_FRAMES, journal)).toCheck).toEqual({ 'same time': 'fill' })
})

it('fills only the empty fields of a record that release 1.0 imported, and lists the rest', async () => {
  const [hive] = await addApiary(journal, 'Garden', { name: 'H1' })
  const id = idIn(lineageOfText('a row with other matching'), randomUUID())
  const fields = {
    hiveId: hive?.id ?? '',
    at: instantOf('2025-05-14'),
    eggsSeen: false,
    note: 'Calm',
  }
  await journal.write((writer) => writer.createMany('inspection', [{ id, fields }]))

  const { problems } = await read(VISIT, AS_FRAMES, journal)
  await importFile(journal, VISIT, { answers: AS_FRAMES })

  expect((await recordsIn(journal)).inspection).toMatchObject([
    { id, eggsSeen: false, framesOfBees: 9 },
  ])
  expect(problems).toEqual([expect.stringContaining('2 notTaken: Eggs seen: the file says “Yes”.')])
})

it('adds it as a new record if the keeper says so', async () => {
  await importFile(journal, VISIT)

  await importFile(journal, VISIT, { answers: { ...AS_FRAMES, 'same time': 'add' } })

  expect((await recordsIn(journal)).inspection).toHaveLength(2)
})

it('leaves alone a record that the keeper entered and that says the same', async () => {
  const [hive] = await addApiary(journal, 'Garden', { name: 'H1' })
  const fields = {
    hiveId: hive?.id,
    at: instantOf('2025-05-14T09:30'),
    eggsSeen: true,
    note: 'Calm',
  }
  await journal.write((writer) => adder(writer)('inspection', fields))

  expect(await importFile(journal, VISIT)).toBe(0)
})

it('brings the rows of a deleted hive back under ids that were never used', async () => {
  await importFile(journal, FEEDINGS)
  const first = await recordsIn(journal)
  await journal.write((writer) => writer.remove('hive', first.hive[0]?.id ?? ''))

  await importFile(journal, FEEDINGS)

  const both = [first, await recordsIn(journal)].flatMap(({ hive, event }) => [...hive, ...event])
  expect(new Set(both.map(({ id }) => id)).size).toBe(8)
})

it('adds nothing that has arrived since the preview', async () => {
  const preview = await previewFile(journal, FEEDINGS)
  await importFile(journal, FEEDINGS)

  expect(await runImport(journal, { ...preview, name: 'Feed.csv' })).toBe(0)
})

it('writes nothing when it fails near the end', async () => {
  const preview = await previewFile(journal, FEEDINGS)

  const importing = runImport(journal, { ...preview, name: 'Feed.csv' }, async (fraction) => {
    if (fraction === 1) throw new Error('disk is full')
  })

  await expect(importing).rejects.toThrow('disk is full')
  expect((await recordsIn(journal)).apiary).toEqual([])
  expect(await journal.read((db) => db.$count(outbox))).toBe(0)
})
