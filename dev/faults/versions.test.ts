import { randomUUID } from 'node:crypto'
import { understood } from '@broodbook/domain/sync'
import { afterAll, describe, expect, it } from 'vitest'
import { NeedsUpdate, openJournal, readGap, readSyncState, updateSyncState } from '@/core/journal'
import { migrate } from '@/core/journal/migrate'
import migrations from '@/core/journal/migrations.json'
import { retryFailures } from '@/core/sync'
import released from '../fixtures/1.0/records.json'
import { backUp } from '../simulation/backup'
import { startServer } from '../testing/server'
import { openSqlite } from '../testing/sqlite'
import { beforeEachReply, overHttp } from './adapters'
import { twoPhones } from './phones'

const server = await startServer()
afterAll(() => server.stop())

type Novelty = Record<string, unknown>

/** The phone in the yard has the older app. Its `adapter` gives an inspection a newer shape. */
async function writeNewerData({ type = 'inspection', ...fields }: Novelty) {
  const world = await twoPhones(server)
  const restore = await backUp(server.services.database, world.keeper.id)
  const inspection = await world.home.add('inspection', { hiveId: world.h1.id })
  await world.home.sync()
  const adapter = beforeEachReply(({ records }) => {
    for (const record of records.filter(({ id }) => id === inspection.id)) {
      Object.assign(record, { type, fields: { ...record.fields, ...fields } })
    }
  })
  return { ...world, inspection, adapter, restore, newerShape: { type, fields } }
}

async function meetNewerData(novelty: Novelty) {
  const world = await writeNewerData(novelty)
  await world.yard.sync({ adapter: world.adapter })
  return world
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

  it('does not save a form that was open on the record', async () => {
    const { yard, inspection } = await meetNewerData(novelty)

    const edit = yard.write((writer) =>
      writer.edit('inspection', inspection, { healthSigns: ['waxMoth'] }),
    )

    await expect(edit).rejects.toBeInstanceOf(NeedsUpdate)
  })

  it('deletes any hive but the record’s own', async () => {
    const { yard, h1, h2 } = await meetNewerData(novelty)
    const remove = (id: string) => yard.write((writer) => writer.remove('hive', id))

    await remove(h2.id)

    await expect(remove(h1.id)).rejects.toBeInstanceOf(NeedsUpdate)
  })

  it('cannot insist on a delete that it made before it knew', async () => {
    const { yard, h1, adapter } = await writeNewerData(novelty)
    await yard.write((writer) => writer.remove('hive', h1.id))
    await yard.sync({ adapter })
    const failures = await yard.failures()

    const insisting = yard.write((writer) => retryFailures(writer, failures))

    await expect(insisting).rejects.toBeInstanceOf(NeedsUpdate)
  })

  it('sends the record back just as it came after a restore', async () => {
    const { yard, inspection, restore, newerShape } = await meetNewerData(novelty)
    const sent = []
    await restore()

    await yard.sync({
      adapter(config) {
        sent.push(...JSON.parse(config.data).changes)
        return overHttp(config)
      },
    })

    expect(sent.filter(({ id }) => id === inspection.id)).toMatchObject([newerShape])
  })

  it('is whole again once the newer app deletes the record', async () => {
    const { yard, home, inspection, syncBoth } = await meetNewerData(novelty)

    await home.write((writer) => writer.remove('inspection', inspection.id))
    await syncBoth()

    expect(await yard.read(readGap)).toBeNull()
  })
})

it('does not end a series whose repeat it does not know', async () => {
  const { yard, home, h1 } = await twoPhones(server)
  const task = await home.add('task', { hiveId: h1.id })
  await home.sync()

  await yard.sync({
    adapter: beforeEachReply(({ records }) => (records[0].fields.repeat = 'fromTheFuture')),
  })

  expect([await yard.find('task', task.id), await yard.read(readGap)]).toEqual([null, 'newer'])
})

it('reads every record of release 1.0 in full', () => {
  expect(released.filter((record) => !understood(record).isComplete)).toEqual([])
})

it('asks to pull from the start after a migration, and keeps its cursor', async () => {
  const connection = openSqlite()
  const journal = await openJournal(connection, randomUUID)
  await journal.write(({ db }) => updateSyncState(db, { cursor: 'held', fromStart: false }))

  await migrate(connection, [...migrations, ['alter table hives add supers integer']], randomUUID)

  expect(await journal.read(readSyncState)).toMatchObject({ cursor: 'held', fromStart: true })
})
