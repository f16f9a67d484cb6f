import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import { afterAll, beforeEach, expect, it } from 'vitest'
import { inspections, updateSyncState } from '@/core/journal'
import { backUp } from '../simulation/backup'
import { startServer } from '../testing/server'
import { losingTheReply } from './adapters'
import { phoneOf, twoPhones, type TwoPhones } from './phones'

const server = await startServer()
afterAll(() => server.stop())

let world: TwoPhones
let restore: () => Promise<void>

beforeEach(async () => {
  world = await twoPhones(server)
  restore = await backUp(server.services.database, world.keeper.id)
})

it('gets back the records and photos made since the backup', async () => {
  const { keeper, yard, h1 } = world
  const key = await yard.takePhoto()
  const inspection = await yard.add('inspection', { hiveId: h1.id, photoKeys: [key] })
  await yard.sync()
  await restore()
  await rm(join(server.mediaDir, keeper.id), { recursive: true })

  await yard.sync()

  const newPhone = await phoneOf(server, keeper)
  await newPhone.sync()
  expect(await newPhone.find('inspection', inspection.id)).toEqual(inspection)
  expect((await keeper.http.get(`/media/${key}`)).status).toBe(200)
})

it('is noticed even when another phone has brought the count of changes level', async () => {
  const { yard, home, h1, syncBoth } = world
  const inspection = await yard.add('inspection', { hiveId: h1.id })
  await yard.sync()
  await restore()
  await home.add('inspection', { hiveId: h1.id })

  await syncBoth()

  expect(await home.find('inspection', inspection.id)).toEqual(inspection)
})

it('is noticed by a phone that was updated meanwhile, and whose first reply is lost', async () => {
  const { yard, home, h1, syncBoth } = world
  const queen = await yard.add('queen', { hiveId: h1.id })
  await yard.sync()
  await restore()
  await yard.write(({ db }) => updateSyncState(db, { fromStart: true }))

  await expect(yard.sync({ adapter: losingTheReply })).rejects.toThrow('Network Error')
  await syncBoth()

  expect(await home.find('queen', queen.id)).toEqual(queen)
})

it('does not let a phone with an older copy overwrite a newer one', async () => {
  const { yard, home, h1, syncBoth } = world
  await yard.write((writer) => writer.update('hive', h1.id, { name: 'Older' }))
  await syncBoth()
  await home.write((writer) => writer.update('hive', h1.id, { name: 'Newer' }))
  await home.sync()
  await yard.write((writer) => writer.update('hive', h1.id, { flag: 'red' }))
  await restore()

  await syncBoth()

  expect(await home.find('hive', h1.id)).toMatchObject({ name: 'Newer', flag: 'red' })
})

it('takes a waiting edit of a record that the backup lacks', async () => {
  const { yard, home, h1, syncBoth } = world
  const { id } = await yard.add('inspection', { hiveId: h1.id, broodPattern: 4 })
  await yard.sync()
  await yard.write((writer) => writer.update('inspection', id, { note: 'Calm' }))
  await restore()

  await syncBoth()

  expect(await home.find('inspection', id)).toMatchObject({ broodPattern: 4, note: 'Calm' })
})

it('takes a waiting delete of a hive that the backup lacks, and lists nothing as failed', async () => {
  const { yard, home, apiary, syncBoth } = world
  const hive = await home.add('hive', { apiaryId: apiary.id, name: 'H3' })
  await home.add('inspection', { hiveId: hive.id })
  await syncBoth()
  await home.write((writer) => writer.remove('hive', hive.id))
  await restore()

  await syncBoth()

  for (const phone of [home, yard]) {
    expect([await phone.read((db) => db.$count(inspections)), await phone.countUnsent()]).toEqual([
      0, 0,
    ])
  }
})

it('spares a task that left a hive before the hive’s waiting delete', async () => {
  const { keeper, yard, home, h1, h2, syncBoth } = world
  const { id } = await yard.add('task', { hiveId: h1.id })
  await yard.sync()
  const restoreWithTask = await backUp(server.services.database, keeper.id)
  await yard.write((writer) => writer.update('task', id, { hiveId: h2.id }))
  await yard.sync()
  await yard.write((writer) => writer.remove('hive', h1.id))
  await restoreWithTask()

  await syncBoth()

  expect(await home.find('hive', h1.id)).toBeNull()
  expect(await home.find('task', id)).toMatchObject({ hiveId: h2.id })
})

it('keeps an edit of a deleted hive listed, and the hive deleted', async () => {
  const { yard, home, h1, syncBoth } = world
  await home.write((writer) => writer.remove('hive', h1.id))
  await yard.write((writer) => writer.update('hive', h1.id, { name: 'Lime' }))
  await syncBoth()
  await restore()

  await syncBoth()

  expect(await home.find('hive', h1.id)).toBeNull()
  expect(await yard.failures()).toMatchObject([{ fields: { name: 'Lime' } }])
})
