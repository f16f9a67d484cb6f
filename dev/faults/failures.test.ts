import { afterAll, describe, expect, it } from 'vitest'
import { inspections, photoUploads } from '@/core/journal'
import { discardFailure, retryFailures } from '@/core/sync'
import { startServer } from '../testing/server'
import { losingTheReply, objectingTo } from './adapters'
import { twoPhones } from './phones'

const server = await startServer()
afterAll(() => server.stop())

describe('an inspection of a hive that another phone has deleted', () => {
  async function inspectDeletedHive() {
    const world = await twoPhones(server)
    await world.home.write((writer) => writer.remove('hive', world.h1.id))
    const inspection = await world.yard.add('inspection', { hiveId: world.h1.id, note: 'Calm' })
    await world.syncBoth()
    return { ...world, inspection, failures: await world.yard.failures() }
  }

  it('is listed whole, and leaves no row behind', async () => {
    const { yard, inspection, failures } = await inspectDeletedHive()

    expect(failures).toMatchObject([
      { refusal: { code: 'missing_parent' }, fields: { note: 'Calm' } },
    ])
    expect(await yard.find('inspection', inspection.id)).toBeNull()
  })

  it('reaches the other phone once it is moved to another hive', async () => {
    const { yard, home, h2, inspection, failures, syncBoth } = await inspectDeletedHive()

    await yard.write((writer) => retryFailures(writer, failures, { type: 'hive', id: h2.id }))
    await syncBoth()

    expect(await home.find('inspection', inspection.id)).toEqual({ ...inspection, hiveId: h2.id })
  })

  it('leaves nothing to send once it is discarded', async () => {
    const { yard, failures } = await inspectDeletedHive()

    await yard.write((writer) => discardFailure(writer, failures[0]))

    expect(await yard.countUnsent()).toBe(0)
  })
})

it('moves an edit of a deleted inspection as a new record, and uploads its photo again', async () => {
  const { keeper, yard, home, h1, h2, syncBoth } = await twoPhones(server)
  const key = await yard.takePhoto()
  const { id } = await yard.add('inspection', { hiveId: h1.id, broodPattern: 4, photoKeys: [key] })
  await syncBoth()
  await home.write((writer) => writer.remove('hive', h1.id))
  await yard.write((writer) => writer.update('inspection', id, { note: 'Calm' }))
  await syncBoth()
  expect((await keeper.http.get(`/media/${key}`)).status).toBe(404)

  const failures = await yard.failures()
  await yard.write((writer) => retryFailures(writer, failures, { type: 'hive', id: h2.id }))
  await syncBoth()

  expect(await home.read((db) => db.select().from(inspections))).toMatchObject([
    { hiveId: h2.id, broodPattern: 4, note: 'Calm', photoKeys: [key] },
  ])
  expect((await keeper.http.get(`/media/${key}`)).status).toBe(200)
})

describe('a new hive in an apiary that another phone has deleted', () => {
  async function fillDeletedApiary() {
    const world = await twoPhones(server)
    const orchard = await world.home.add('apiary', { name: 'Orchard' })
    await world.syncBoth()
    await world.home.write((writer) => writer.remove('apiary', orchard.id))
    const hive = await world.yard.add('hive', { apiaryId: orchard.id, name: 'H3' })
    const queen = await world.yard.add('queen', { hiveId: hive.id })
    const seen = await world.yard.add('queenObservation', { queenId: queen.id })
    await world.syncBoth()
    return { ...world, seen, failure: { id: hive.id, kind: 'creation' as const } }
  }

  it('takes its queen and her observation along when it is moved', async () => {
    const { yard, home, apiary, seen, failure, syncBoth } = await fillDeletedApiary()

    await yard.write((writer) =>
      retryFailures(writer, [failure], { type: 'apiary', id: apiary.id }),
    )
    await syncBoth()

    expect(await home.find('queenObservation', seen.id)).toEqual(seen)
  })

  it('takes them along when it is discarded', async () => {
    const { yard, failure } = await fillDeletedApiary()

    await yard.write((writer) => discardFailure(writer, failure))

    expect(await yard.countUnsent()).toBe(0)
  })
})

it('sends a refused hive whole when it is fixed, and its inspection after it', async () => {
  const { yard, home, apiary, syncBoth } = await twoPhones(server)
  const hive = await yard.add('hive', { apiaryId: apiary.id, name: 'Odd' })
  const inspection = await yard.add('inspection', { hiveId: hive.id })
  await yard.sync({ adapter: objectingTo('Odd') })

  await yard.write((writer) => writer.update('hive', hive.id, { name: 'H3' }))
  await syncBoth()

  expect(await home.find('hive', hive.id)).toEqual({ ...hive, name: 'H3' })
  expect(await home.find('inspection', inspection.id)).toEqual(inspection)
})

it('keeps the rest of a refused edit when one field of it is fixed', async () => {
  const { yard, home, h1, syncBoth } = await twoPhones(server)
  await yard.write((writer) => writer.update('hive', h1.id, { name: 'Odd', type: 'warre' }))
  await yard.sync({ adapter: objectingTo('Odd') })

  await yard.write((writer) => writer.update('hive', h1.id, { name: 'H3' }))
  await syncBoth()

  expect(await home.find('hive', h1.id)).toMatchObject({ name: 'H3', type: 'warre' })
  expect(await yard.countUnsent()).toBe(0)
})

it('keeps an edit made in mid-sync when the refused one before it is discarded', async () => {
  const { yard, home, h1, syncBoth } = await twoPhones(server)
  await yard.write((writer) => writer.update('hive', h1.id, { name: 'Odd' }))
  const cutOff = yard.sync({
    async adapter(config) {
      if (!config.data.includes('Odd')) throw new Error('Cut off')
      await yard.write((writer) => writer.update('hive', h1.id, { flag: 'red' }))
      return objectingTo('Odd')(config)
    },
  })
  await expect(cutOff).rejects.toThrow('Cut off')

  await yard.write((writer) => discardFailure(writer, { id: h1.id, kind: 'edit' }))
  await syncBoth()

  expect(await home.find('hive', h1.id)).toMatchObject({ name: 'H1', flag: 'red' })
})

describe('nothing is listed as failed', () => {
  it('for work in a hive that both phones deleted', async () => {
    const { yard, home, h1, syncBoth } = await twoPhones(server)
    await yard.add('inspection', { hiveId: h1.id })
    await yard.write((writer) => writer.update('hive', h1.id, { flag: 'red' }))
    for (const phone of [home, yard]) await phone.write((writer) => writer.remove('hive', h1.id))

    await syncBoth()

    expect(await yard.countUnsent()).toBe(0)
  })

  it('for work that arrived unanswered, and was then deleted on the other phone', async () => {
    const { yard, home, h1, syncBoth } = await twoPhones(server)
    await yard.add('inspection', { hiveId: h1.id })
    await yard.write((writer) => writer.update('hive', h1.id, { flag: 'red' }))
    await expect(yard.sync({ adapter: losingTheReply })).rejects.toThrow('Network Error')
    await home.sync()
    await home.write((writer) => writer.remove('hive', h1.id))

    await syncBoth()

    expect(await yard.countUnsent()).toBe(0)
  })
})

it('lists a record saved into a hive after this same phone deleted it', async () => {
  const { yard, h1 } = await twoPhones(server)
  await yard.write((writer) => writer.remove('hive', h1.id))
  await expect(yard.sync({ adapter: losingTheReply })).rejects.toThrow('Network Error')
  const { id } = await yard.add('inspection', { hiveId: h1.id })

  await yard.sync()

  expect(await yard.failures()).toMatchObject([{ id }])
})

it('lists a refused move into a hive that both phones deleted', async () => {
  const { yard, home, h1, h2, syncBoth } = await twoPhones(server)
  const { id } = await yard.add('task', { hiveId: h1.id })
  await syncBoth()
  await home.write((writer) => writer.remove('hive', h2.id))
  await home.sync()
  await yard.write((writer) => writer.update('task', id, { hiveId: h2.id }))
  await yard.write((writer) => writer.remove('hive', h2.id))

  await yard.sync()

  expect(await yard.failures()).toMatchObject([{ id }])
})

it('marks a photo that the server refuses, and uploads the next', async () => {
  const { keeper, yard, h1 } = await twoPhones(server)
  const [broken, sound] = [await yard.takePhoto(), await yard.takePhoto()]
  await yard.photos.write(broken, Uint8Array.of(1, 2, 3))
  await yard.add('inspection', { hiveId: h1.id, photoKeys: [broken, sound] })

  await yard.sync()

  const left = await yard.read((db) => db.select().from(photoUploads))
  expect(left).toEqual([{ key: broken, refusal: 'invalid' }])
  expect((await keeper.http.get(`/media/${sound}`)).status).toBe(200)
})

it('lists an edit whole whose record was deleted while its form was open', async () => {
  const { yard, home, h1, syncBoth } = await twoPhones(server)
  const opened = await yard.add('inspection', { hiveId: h1.id, broodPattern: 4 })
  await syncBoth()
  await home.write((writer) => writer.remove('inspection', opened.id))
  await syncBoth()

  await yard.write((writer) => writer.edit('inspection', opened, { note: 'Typed meanwhile' }))
  await syncBoth()

  expect(await yard.failures()).toMatchObject([
    { refusal: { code: 'deleted' }, fields: { broodPattern: 4, note: 'Typed meanwhile' } },
  ])
})
