import { randomUUID } from 'node:crypto'
import { adder } from '@broodbook/dev/testing/journal'
import { inDays } from '@broodbook/dev/testing/records'
import { openSqlite } from '@broodbook/dev/testing/sqlite'
import { fieldNames, RECORD_TYPES } from '@broodbook/domain/records'
import { expect, it } from 'vitest'
import { openJournal } from '@/core/journal'
import { readEntries } from './entries'

const HISTORY = 30
const datedOfHives = RECORD_TYPES.filter((type) =>
  ['hiveId', 'at'].every((name) => fieldNames(type).includes(name)),
)

// A type that the timeline shows fails here until `findPageStart` knows it.
it.each(datedOfHives)('does not read every %s of a hive to show one page', async (type) => {
  const sqlite = openSqlite()
  let mostRows = 0
  async function query(sql, params) {
    const rows = await sqlite.query(sql, params)
    mostRows = Math.max(mostRows, rows.length)
    return rows
  }
  const journal = await openJournal({ ...sqlite, query }, randomUUID)
  const hiveId = await journal.write(async (writer) => {
    const add = adder(writer)
    const { id } = await add('hive', { apiaryId: (await add('apiary')).id })
    for (let day = 1; day <= HISTORY; day++) await add(type, { hiveId: id, at: inDays(-day) })
    return id
  })
  mostRows = 0

  await journal.read((db) => readEntries(db, { hiveId, filter: 'all', limit: 3, miteLimits: true }))

  expect(mostRows).toBeLessThan(HISTORY)
})
