import { randomUUID } from 'node:crypto'
import { afterAll, expect, it } from 'vitest'
import { openJournal, readSyncState, updateSyncState } from '@/core/journal'
import { migrate } from '@/core/journal/migrate'
import migrations from '@/core/journal/migrations.json'
import { startServer } from '../testing/server'
import { openSqlite } from '../testing/sqlite'
import { beforeEachReply } from './adapters'
import { phoneOf, twoPhones } from './phones'

const server = await startServer()
afterAll(() => server.stop())

async function pullFromNewerServer() {
  const { keeper, h1 } = await twoPhones(server)
  const older = await phoneOf(server, keeper)
  const adapter = beforeEachReply(({ records, serverTime }) => {
    for (const { type, fields } of records) {
      if (type === 'hive') Object.assign(fields, { supers: 2, type: 'national' })
    }
    records.push({
      type: 'honeySale',
      id: randomUUID(),
      updatedAt: serverTime,
      fields: { jars: 6 },
    })
  })
  await older.sync({ adapter })
  return { older, h1 }
}

it('passes over a type, a field and a choice that only a newer app knows', async () => {
  const { older, h1 } = await pullFromNewerServer()

  expect(await older.find('hive', h1.id)).toEqual({ ...h1, type: 'other' })
})

it('gets what it passed over by pulling from the start', async () => {
  const { older, h1 } = await pullFromNewerServer()

  await older.write(({ db }) => updateSyncState(db, { fromStart: true }))
  await older.sync()

  expect(await older.find('hive', h1.id)).toEqual(h1)
})

it('asks to pull from the start after a migration, and keeps its cursor', async () => {
  const connection = openSqlite()
  const journal = await openJournal(connection, randomUUID)
  await journal.write(({ db }) => updateSyncState(db, { cursor: 'held', fromStart: false }))

  await migrate(connection, [...migrations, ['alter table hives add supers integer']], randomUUID)

  expect(await journal.read(readSyncState)).toMatchObject({ cursor: 'held', fromStart: true })
})
