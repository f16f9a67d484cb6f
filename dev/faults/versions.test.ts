import { randomUUID } from 'node:crypto'
import { afterAll, describe, expect, it } from 'vitest'
import { openJournal, readGap, readSyncState, updateSyncState } from '@/core/journal'
import { migrate } from '@/core/journal/migrate'
import migrations from '@/core/journal/migrations.json'
import { startServer } from '../testing/server'
import { openSqlite } from '../testing/sqlite'
import { beforeEachReply } from './adapters'
import { twoPhones } from './phones'

const server = await startServer()
afterAll(() => server.stop())

/** The phone in the yard has the older app, and pulls an inspection in a shape it does not know. */
async function meetNewerData({ type = 'inspection', ...fields }: Record<string, unknown>) {
  const world = await twoPhones(server)
  const inspection = await world.home.add('inspection', { hiveId: world.h1.id })
  await world.home.sync()
  const adapter = beforeEachReply(({ records }) => {
    for (const record of records.filter(({ id }) => id === inspection.id)) {
      Object.assign(record, { type, fields: { ...record.fields, ...fields } })
    }
  })
  await world.yard.sync({ adapter })
  return { ...world, inspection }
}

describe.each([
  ['an unknown type', { type: 'fromTheFuture' }],
  ['an unknown field', { fromTheFuture: 2 }],
  ['an unknown choice', { healthSigns: ['fromTheFuture'] }],
  ['a wider range', { broodPattern: 9 }],
  ['a null in a required field', { at: null }],
])('an app that meets %s', (_what, novelty) => {
  it('counts its journal as partial', async () => {
    const { yard } = await meetNewerData(novelty)

    expect(await yard.read(readGap)).toBe('newer')
  })

  it('goes on sending', async () => {
    const { yard, home, h1, syncBoth } = await meetNewerData(novelty)

    const task = await yard.add('task', { hiveId: h1.id })
    await syncBoth()

    expect(await home.find('task', task.id)).toEqual(task)
  })

  it('is whole again once the newer app deletes the record', async () => {
    const { yard, home, inspection, syncBoth } = await meetNewerData(novelty)

    await home.write((writer) => writer.remove('inspection', inspection.id))
    await syncBoth()

    expect(await yard.read(readGap)).toBeNull()
  })
})

it('asks to pull from the start after a migration, and keeps its cursor', async () => {
  const connection = openSqlite()
  const journal = await openJournal(connection, randomUUID)
  await journal.write(({ db }) => updateSyncState(db, { cursor: 'held', fromStart: false }))

  await migrate(connection, [...migrations, ['alter table hives add supers integer']], randomUUID)

  expect(await journal.read(readSyncState)).toMatchObject({ cursor: 'held', fromStart: true })
})
