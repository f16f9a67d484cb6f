import { adderTo, emptyJournal } from '@broodbook/dev/testing/journal'
import { expect, it } from 'vitest'
import { readPossibleMothers } from './mothers'

it('offers no mother who was long gone, or not yet born', async () => {
  const journal = await emptyJournal()
  const add = adderTo(journal)
  const { id: hiveId } = await add('hive', { apiaryId: (await add('apiary')).id })
  await add('queen', { hiveId, year: 2022, startedOn: '2022-06-01', endedOn: '2023-12-31' })
  const mother = await add('queen', {
    hiveId,
    year: 2023,
    startedOn: '2023-12-31',
    endedOn: '2024-12-20',
  })
  await add('queen', { hiveId, year: 2026, startedOn: '2026-06-01' })

  const daughter = { hiveId, year: 2025, startedOn: '2025-01-10' }

  expect(await journal.read((db) => readPossibleMothers(db, daughter))).toMatchObject([
    { id: mother.id },
  ])
})
