import { afterAll, expect, it } from 'vitest'
import { readWholeJournal } from '@/core/journal'
import { twoPhones } from '../faults/phones'
import { startServer } from '../testing/server'
import { exportZip, restoreZip } from './zips'

const server = await startServer()
afterAll(() => server.stop())

/** The phone in the yard exports. The one at home deletes H1, and later restores it. */
async function deleteAndRestore() {
  const world = await twoPhones(server)
  const { yard, home, h1, syncBoth } = world
  const photoKey = await yard.takePhoto()
  await yard.add('inspection', { hiveId: h1.id, note: 'Calm', photoKeys: [photoKey] })
  const zip = await exportZip(yard, yard.photos)
  await syncBoth()
  await home.write((writer) => writer.remove('hive', h1.id))
  await syncBoth()
  await restoreZip(home, home.photos, zip)
  await syncBoth()
  return { ...world, zip, photoKey }
}

it('brings a hive that the server has purged back to both phones, with its photo', async () => {
  const { keeper, yard, photoKey } = await deleteAndRestore()

  expect((await yard.read(readWholeJournal)).inspection).toMatchObject([{ note: 'Calm' }])
  expect((await keeper.http.get(`/media/${photoKey}`)).status).toBe(200)
})

it('adds nothing when the other phone restores the same archive', async () => {
  const { yard, zip } = await deleteAndRestore()

  expect(await restoreZip(yard, yard.photos, zip)).toBe(0)
})
