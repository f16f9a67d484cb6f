import { a } from '@broodbook/dev/testing/records'
import { expect, it } from 'vitest'
import { journalOf, parseJournalJson, planRestore } from '.'

const EMPTY = journalOf(() => [])
const apiary = a('apiary')
const hive = a('hive', { apiaryId: apiary.id })

function restoreQueen(given: object) {
  const queen = [a('queen', { hiveId: hive.id, ...given })]
  return planRestore({ ...EMPTY, apiary: [apiary], hive: [hive], queen }, EMPTY, () =>
    crypto.randomUUID(),
  ).records
}

it('lets a link follow a record that is not its parent', () => {
  const restored = restoreQueen({ movedToHiveId: hive.id })

  expect(restored.hive[0]?.id).not.toBe(hive.id)
  expect(restored.queen[0]?.movedToHiveId).toBe(restored.hive[0]?.id)
})

it('leaves an empty link empty', () => {
  expect(restoreQueen({}).queen[0]?.movedToHiveId).toBeNull()
})

it('opens an archive that was written before a record type existed', () => {
  const json = { format: 'broodbook', version: 1, records: { apiary: [apiary] } }

  expect(parseJournalJson(json)).toEqual({ ...EMPTY, apiary: [apiary] })
})
