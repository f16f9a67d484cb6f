import { randomUUID } from 'node:crypto'
import { at } from '@broodbook/dev/testing/changes'
import { adder } from '@broodbook/dev/testing/journal'
import { a } from '@broodbook/dev/testing/records'
import { openSqlite } from '@broodbook/dev/testing/sqlite'
import type { Hive } from '@broodbook/domain/records'
import { beforeEach, expect, it } from 'vitest'
import { findRecord, openJournal, outbox, updateSyncState, type Journal } from '.'

let time: string
let journal: Journal
let hive: Hive

beforeEach(async () => {
  time = '09:00'
  journal = await openJournal(openSqlite(), randomUUID, () => Date.parse(at(time)))
  hive = await journal.write((writer) => adder(writer)('hive'))
})

const lastChange = async () => (await journal.read((db) => db.select().from(outbox))).at(-1)
const rename = () => journal.write((writer) => writer.update('hive', hive.id, { name: 'H2' }))

it('stamps an edit by the server’s clock', async () => {
  await journal.write(({ db }) => updateSyncState(db, { clockOffsetMs: 30 * 60_000 }))

  await rename()

  expect(await lastChange()).toMatchObject({ updatedAt: at('09:30'), fields: { name: 'H2' } })
})

it('stamps an edit after the version it edits, though the clock went back', async () => {
  time = '08:00'

  await rename()

  expect((await lastChange())?.updatedAt).toBe('2025-06-01T09:00:00.001Z')
})

it('stamps a delete after all that it takes with it', async () => {
  time = '11:00'
  await journal.write((writer) => adder(writer)('inspection', { hiveId: hive.id }))
  time = '10:00'

  await journal.write((writer) => writer.remove('hive', hive.id))

  expect((await lastChange())?.updatedAt).toBe('2025-06-01T11:00:00.001Z')
})

it('saves neither the row nor its change when a later step of the write fails', async () => {
  const write = journal.write(async (writer) => {
    await writer.update('hive', hive.id, { name: 'H2' })
    await writer.update('hive', hive.id, { name: '' })
  })

  await expect(write).rejects.toMatchObject({ fields: { name: 'required' } })
  expect(await journal.read((db) => findRecord(db, 'hive', hive.id))).toEqual(hive)
  expect((await lastChange())?.fields.name).toBe('H1')
})

it('does not make a repeat again while its delete is waiting', async () => {
  const { id, ...fields } = a('task', { hiveId: hive.id })

  await journal.write(async (writer) => {
    await writer.createOnce('task', id, fields)
    await writer.remove('task', id)
    await writer.createOnce('task', id, fields)
  })

  expect(await journal.read((db) => findRecord(db, 'task', id))).toBeNull()
})
