import { adderTo, emptyJournal } from '@broodbook/dev/testing/journal'
import { lifeOn } from '@broodbook/domain/hives'
import { expect, it } from 'vitest'
import { readLives, readLivesFrom } from './lives'

const DAYS = ['2025-01-01', '2025-04-01', '2025-08-01', '2026-04-01']

it.each([
  ['active', { 2023: 'died', 2024: 'restocked' }],
  ['active', { 2024: 'died', 2026: 'restocked' }],
  ['dead', { 2023: 'died', 2024: 'restocked', 2026: 'died' }],
  ['dead', {}],
  ['active', { 2024: 'died' }],
  ['dead', { 2024: 'died', 2026: 'died' }],
])('reads from a day on what the whole history shows: %s after %o', async (status, changes) => {
  const journal = await emptyJournal()
  const add = adderTo(journal)
  const { id: apiaryId } = await add('apiary')
  const { id: hiveId } = await add('hive', { apiaryId, status, establishedOn: '2020-01-01' })
  await add('inspection', { hiveId, at: '2025-06-01T12:00:00.000Z' })
  for (const [year, change] of Object.entries(changes)) {
    await add('event', { hiveId, kind: 'colonyChange', change, at: `${year}-03-01T12:00:00.000Z` })
  }
  const ends = (lives) => DAYS.map((day) => lifeOn(lives.get(hiveId), day)?.end)

  const recent = await journal.read((db) => readLivesFrom(db, DAYS[0]))

  expect(ends(recent)).toEqual(ends(await journal.read(readLives)))
})
