import { randomUUID } from 'node:crypto'
import { startBucket } from '@broodbook/dev/loopback/bucket'
import { busyKeeper } from '@broodbook/dev/testing/api/busyKeeper'
import { picture, upload } from '@broodbook/dev/testing/api/photos'
import { storedAbout } from '@broodbook/dev/testing/api/stored'
import { deletionOf } from '@broodbook/dev/testing/changes'
import { newGate, PATIENTLY } from '@broodbook/dev/testing/gate'
import { newKeeper } from '@broodbook/dev/testing/keeper'
import { creation } from '@broodbook/dev/testing/records'
import { startServer } from '@broodbook/dev/testing/server'
import { range } from 'es-toolkit'
import { afterAll, afterEach, describe, expect, it } from 'vitest'
import { keepPhoto } from './keepPhoto'
import { sweepPhotos } from './removal'

let log = ''
const bucket = await startBucket()
const server = await startServer({
  photoStore: bucket.photoStore,
  log: { write: (line) => void (log += line) },
})
afterEach(() => void (bucket.before = {}))
afterAll(() => Promise.all([server.stop(), bucket.stop()]))

function stall(method) {
  const gate = newGate()
  bucket.before[method] = gate.pass
  return gate
}

const reached = (gate, arrivals) => expect.poll(() => gate.arrivals, PATIENTLY).toBe(arrivals)
const deny = () => Promise.reject(new Error('Denied'))

function openTransactions() {
  return server.services.database.query(
    `select from pg_stat_activity where datname = current_database() and state = 'idle in transaction'`,
  )
}

it('lets an uploader sync while the bucket stalls ten keepers’ uploads', async () => {
  const keepers = await Promise.all(range(10).map(() => newKeeper(server)))
  const puts = stall('PUT')
  const uploads = Promise.all(keepers.map((keeper) => upload(keeper, picture())))
  await reached(puts, 10)

  expect(await openTransactions()).toEqual([])
  expect((await keepers[0].sync([creation('apiary')])).records).toHaveLength(1)

  puts.open()
  expect((await uploads).map(({ status }) => status)).toEqual(Array(10).fill(200))
})

it('sweeps no photo of a keeper whose next upload is under way', async () => {
  const keeper = await newKeeper(server)
  await upload(keeper, picture())
  const puts = stall('PUT')
  const uploading = upload(keeper, picture())
  await reached(puts, 1)

  await sweepPhotos(server.services)

  puts.open()
  await uploading
  expect(bucket.keysOf(keeper.id)).toHaveLength(2)
})

it('logs why the bucket failed', async () => {
  bucket.before.PUT = deny

  expect((await upload(await newKeeper(server), picture())).status).toBe(502)
  expect(log).toContain('"cause":"AccessDenied')
})

describe('a photo whose record is deleted', () => {
  const deleteRecord = ({ sync, recordId }) =>
    sync([deletionOf(creation('inspection', { id: recordId }))])

  it('does not hold up the sync while its removal stalls', async () => {
    const keeper = await busyKeeper(server)
    const removals = stall('DELETE')

    await deleteRecord(keeper)
    await reached(removals, 1)
    expect(await openTransactions()).toEqual([])

    removals.open()
    await expect.poll(() => bucket.keysOf(keeper.id), PATIENTLY).toEqual([])
  })

  it('is not taken again until its removal, which would undo the upload, has ended', async () => {
    const keeper = await busyKeeper(server)
    const uploadAgain = async () => (await upload(keeper, picture(), keeper.recordId)).status
    const removals = stall('DELETE')
    await deleteRecord(keeper)
    await reached(removals, 1)

    expect(await uploadAgain()).toBe(503)

    removals.open()
    await expect.poll(uploadAgain, PATIENTLY).toBe(200)
    expect(bucket.keysOf(keeper.id)).toHaveLength(1)
  })

  it('is removed by a later sweep when its removal fails', async () => {
    const keeper = await busyKeeper(server)
    bucket.before.DELETE = deny
    await deleteRecord(keeper)
    await expect.poll(() => log, PATIENTLY).toContain('left for the sweep')
    bucket.before = {}

    await server.services.database.query(
      `update photos set removing_since = removing_since - interval '1 hour'`,
    )
    await sweepPhotos(server.services)

    expect(bucket.keysOf(keeper.id)).toEqual([])
  })
})

describe('deleting an account', () => {
  async function keeperWithPhotos(count) {
    const keeper = await newKeeper(server)
    range(count).forEach(() => bucket.objects.set(`${keeper.id}/${randomUUID()}.jpg`, Buffer.of(1)))
    return keeper
  }

  it('removes 50 photos at a time, and leaves the bucket and the database to others', async () => {
    const leaving = await keeperWithPhotos(120)
    const removals = stall('DELETE')
    const deletion = leaving.http.delete('/account')
    await reached(removals, 50)

    expect((await upload(await newKeeper(server), picture())).status).toBe(200)
    expect([removals.arrivals, await openTransactions()]).toEqual([50, []])

    removals.open()
    expect((await deletion).status).toBe(204)
  })

  it('can be repeated after it was cut off', async () => {
    const { http, id } = await keeperWithPhotos(120)
    let calls = 0
    bucket.before.DELETE = () => ++calls > 60 && deny()
    expect((await http.delete('/account')).status).toBe(502)
    bucket.before = {}

    expect((await http.delete('/account')).status).toBe(204)
    expect(bucket.keysOf(id)).toEqual([])
  })

  it('leaves no photo that arrived while the others were being removed', async () => {
    const keeper = await keeperWithPhotos(1)
    const removals = stall('DELETE')
    const deletion = keeper.http.delete('/account')
    await reached(removals, 1)
    expect((await upload(keeper, picture())).status).toBe(200)

    removals.open()
    await deletion

    expect(bucket.keysOf(keeper.id)).toEqual([])
  })

  it('leaves no photo that reached the bucket after the account was gone', async () => {
    const keeper = await newKeeper(server)
    const puts = stall('PUT')
    const uploading = upload(keeper, picture())
    await reached(puts, 1)
    await keeper.http.delete('/account')

    puts.open()

    expect((await uploading).status).toBe(401)
    expect(bucket.keysOf(keeper.id)).toEqual([])
  })

  it('leaves it to the sweep if the bucket fails once the account is gone', async () => {
    const keeper = await keeperWithPhotos(1)
    const removals = stall('DELETE')
    const deletion = keeper.http.delete('/account')
    await reached(removals, 1)
    await upload(keeper, picture())
    bucket.before.DELETE = deny
    removals.open()
    expect((await deletion).status).toBe(204)
    expect(bucket.keysOf(keeper.id)).toHaveLength(1)
    bucket.before = {}

    await sweepPhotos(server.services)

    expect(bucket.keysOf(keeper.id)).toEqual([])
    expect((await storedAbout(server, keeper)).leftovers).toEqual([])
  })

  it('leaves it to the sweep if the process dies just after a late upload', async () => {
    const keeper = await newKeeper(server)
    const death = newGate()
    async function put(ownerId, key, jpeg) {
      await keeper.http.delete('/account')
      await bucket.photoStore.put(ownerId, key, jpeg)
      await death.pass()
    }
    const dying = { ...server.services, photoStore: { ...bucket.photoStore, put } }
    void keepPhoto(dying, keeper.id, randomUUID(), Buffer.from('A photo'))
    await reached(death, 1)

    await sweepPhotos(server.services)

    expect(bucket.keysOf(keeper.id)).toEqual([])
  })

  it('leaves it to the sweep if a late upload cannot remove its own photo', async () => {
    const keeper = await newKeeper(server)
    const puts = stall('PUT')
    const uploading = upload(keeper, picture())
    await reached(puts, 1)
    await keeper.http.delete('/account')
    bucket.before.DELETE = deny
    puts.open()
    await uploading
    expect(bucket.keysOf(keeper.id)).toHaveLength(1)
    bucket.before = {}

    await sweepPhotos(server.services)

    expect(bucket.keysOf(keeper.id)).toEqual([])
  })
})
