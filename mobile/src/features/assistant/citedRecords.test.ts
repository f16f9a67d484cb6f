import { adderTo, emptyJournal } from '@broodbook/dev/testing/journal'
import type { RecordType } from '@broodbook/domain/records'
import { expect, it } from 'vitest'
import { readCited } from './citedRecords'

async function yard() {
  const journal = await emptyJournal()
  const add = adderTo(journal)
  const apiary = await add('apiary', { name: 'Orchard' })
  const hive = await add('hive', { apiaryId: apiary.id, name: 'H7' })
  const queen = await add('queen', { hiveId: hive.id })
  const seen = await add('queenObservation', { queenId: queen.id, date: '2026-05-14' })
  async function cited(recordType: RecordType, { id }: { id: string }) {
    return (await journal.read((db) => readCited(db, [{ recordType, recordId: id }])))[id]
  }
  return { journal, add, apiary, hive, seen, cited }
}

it('finds an observation’s hive through its queen', async () => {
  const { seen, cited } = await yard()

  expect(await cited('queenObservation', seen)).toEqual({
    place: 'H7',
    at: '2026-05-14',
    kind: null,
  })
})

it('names the apiary of a task that has no hive', async () => {
  const { add, apiary, cited } = await yard()
  const task = await add('task', { apiaryId: apiary.id })

  expect(await cited('task', task)).toMatchObject({ place: 'Orchard', at: task.dueAt })
})

it('gives an event its kind', async () => {
  const { add, hive, cited } = await yard()
  const harvest = await add('event', { hiveId: hive.id, kind: 'harvest', honeyKg: 20 })

  expect(await cited('event', harvest)).toMatchObject({ kind: 'harvest' })
})

it('gives a hive no date', async () => {
  const { hive, cited } = await yard()

  expect(await cited('hive', hive)).toEqual({ place: 'H7', at: null, kind: null })
})

it('finds a record that has no parent', async () => {
  const { add, cited } = await yard()

  expect(await cited('chatMessage', await add('chatMessage'))).toMatchObject({ place: '' })
})

it('misses a record whose hive is deleted', async () => {
  const { journal, hive, seen, cited } = await yard()
  await journal.write((writer) => writer.remove('hive', hive.id))

  expect(await cited('queenObservation', seen)).toBeUndefined()
})
