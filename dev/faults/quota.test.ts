import { DEFAULT_QUOTA } from '@broodbook/server/quota/settings'
import { afterAll, beforeEach, expect, it } from 'vitest'
import { retryFailures } from '@/core/sync'
import { startServer } from '../testing/server'
import { twoPhones } from './phones'

const quota = { ...DEFAULT_QUOTA }
const server = await startServer({ quota })
afterAll(() => server.stop())

const fillUp = () => void (quota.journalBytes = 1)
const makeRoom = () => void (quota.journalBytes = DEFAULT_QUOTA.journalBytes)
beforeEach(makeRoom)

async function tryAllAgain(phone) {
  const failures = await phone.failures()
  await phone.write((writer) => retryFailures(writer, failures))
}

it('keeps work that is past the quota on the phone, and sends it once there is room', async () => {
  const { yard, home, apiary, syncBoth } = await twoPhones(server)
  fillUp()
  const hive = await yard.add('hive', { apiaryId: apiary.id, name: 'H3' })
  const inspection = await yard.add('inspection', { hiveId: hive.id, note: 'Calm' })

  await syncBoth()
  expect((await yard.failures()).map(({ refusal }) => refusal.code)).toEqual([
    'over_quota',
    'over_quota',
  ])
  expect(await yard.find('inspection', inspection.id)).toEqual(inspection)

  makeRoom()
  await tryAllAgain(yard)
  await syncBoth()
  expect(await home.find('inspection', inspection.id)).toEqual(inspection)
})

it('keeps an edit that is past the quota until there is room', async () => {
  const { yard, home, h1, syncBoth } = await twoPhones(server)
  fillUp()
  await yard.write((writer) => writer.update('hive', h1.id, { flag: 'red' }))
  await syncBoth()

  makeRoom()
  await tryAllAgain(yard)
  await syncBoth()

  expect(await home.find('hive', h1.id)).toMatchObject({ flag: 'red' })
})

it('lets a delete through past the quota', async () => {
  const { yard, home, h1, syncBoth } = await twoPhones(server)
  fillUp()

  await yard.write((writer) => writer.remove('hive', h1.id))
  await syncBoth()

  expect([await home.find('hive', h1.id), await yard.countUnsent()]).toEqual([null, 0])
})

it('stops listing a refused record that the keeper deletes', async () => {
  const { yard, h1 } = await twoPhones(server)
  fillUp()
  const inspection = await yard.add('inspection', { hiveId: h1.id })
  await yard.sync()

  await yard.write((writer) => writer.remove('inspection', inspection.id))
  await yard.sync()

  expect(await yard.countUnsent()).toBe(0)
})

it('keeps a record whose move was refused when the hive that it left is deleted', async () => {
  const { yard, h1, h2 } = await twoPhones(server)
  const { id } = await yard.add('inspection', { hiveId: h1.id, note: 'Calm' })
  await yard.sync()
  fillUp()

  await yard.write((writer) => writer.update('inspection', id, { hiveId: h2.id }))
  await yard.write((writer) => writer.remove('hive', h1.id))
  await yard.sync()

  expect(await yard.failures()).toMatchObject([{ fields: { hiveId: h2.id, note: 'Calm' } }])
})
