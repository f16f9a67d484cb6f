import { emptyJournal } from '@broodbook/dev/testing/journal'
import { a } from '@broodbook/dev/testing/records'
import { expect, it } from 'vitest'
import { putRows } from './db'
import { inspections } from './tables'

const updatedAt = '2026-05-01T10:00:00.000Z'

async function weightsAfter(...puts) {
  const journal = await emptyJournal()
  for (const rows of puts) await journal.write(({ db }) => putRows(db, inspections, rows))
  const stored = await journal.read((db) => db.select().from(inspections))
  return stored.map(({ weightKg }) => weightKg)
}

it('stores a value that only a later row has', async () => {
  const rows = [null, 0].map((weightKg) => ({ ...a('inspection'), updatedAt, weightKg }))

  expect(await weightsAfter(rows)).toEqual([null, 0])
})

it('clears a value that the row no longer has', async () => {
  const row = { ...a('inspection'), updatedAt, weightKg: 31 }

  expect(await weightsAfter([row], [{ ...row, weightKg: null }])).toEqual([null])
})

it('has no default that could take the place of a null', async () => {
  const journal = await emptyJournal()
  const optionalWithDefault = `select tables.name, columns.name
    from sqlite_master as tables, pragma_table_info(tables.name) as columns
    where not columns."notnull" and columns.dflt_value is not null`

  expect(await journal.read((db) => db.$client.query(optionalWithDefault, []))).toEqual([])
})
