import { busyKeeper } from '@broodbook/dev/testing/api/busyKeeper'
import { picture, upload } from '@broodbook/dev/testing/api/photos'
import { bucketIfNamed } from '@broodbook/dev/testing/bucket'
import { deletionOf } from '@broodbook/dev/testing/changes'
import { PATIENTLY } from '@broodbook/dev/testing/gate'
import type { Keeper } from '@broodbook/dev/testing/keeper'
import { creation } from '@broodbook/dev/testing/records'
import { startServer } from '@broodbook/dev/testing/server'
import { afterAll, expect, it } from 'vitest'
import { sweepPhotos } from './removal'

const server = await startServer(await bucketIfNamed())
afterAll(server.stop)

async function isKept({ http }: Keeper, key: string) {
  return (await http.get(`/media/${key}`)).status === 200
}

async function inspectionWithPhoto() {
  const keeper = await busyKeeper(server)
  const { key } = (await upload(keeper, picture())).data
  const inspection = creation('inspection', { hiveId: keeper.recordId, photoKeys: [key] })
  await keeper.sync([inspection])
  return { keeper, key, inspection }
}

async function sweepAfter(days: number) {
  await server.services.database.query(
    'update photos set uploaded_at = now() - make_interval(days => $1)',
    [days],
  )
  await sweepPhotos(server.services)
}

it('removes a photo with the last record that refers to it', async () => {
  const { keeper, key, inspection } = await inspectionWithPhoto()
  const count = creation('varroaCount', { hiveId: keeper.recordId, photoKey: key })
  await keeper.sync([count])

  await keeper.sync([deletionOf(inspection)])
  expect(await isKept(keeper, key)).toBe(true)

  await keeper.sync([deletionOf(count)])
  await expect.poll(() => isKept(keeper, key), PATIENTLY).toBe(false)
})

it('removes the photos of a deleted hive’s records', async () => {
  const { keeper, key } = await inspectionWithPhoto()

  await keeper.sync([deletionOf(creation('hive', { id: keeper.recordId }))])

  await expect.poll(() => isKept(keeper, key), PATIENTLY).toBe(false)
})

it('removes a photo that is taken off its record', async () => {
  const { keeper, key, inspection } = await inspectionWithPhoto()
  const fields = { photoKeys: [], removedPhotoKeys: [key] }

  await keeper.sync([{ ...inspection, updatedAt: new Date().toISOString(), fields }])

  await expect.poll(() => isKept(keeper, key), PATIENTLY).toBe(false)
})

it('sweeps a photo that no record refers to after 30 days, and no sooner', async () => {
  const keeper = await busyKeeper(server)
  const { key } = (await upload(keeper, picture())).data

  await sweepAfter(29)
  expect(await isKept(keeper, key)).toBe(true)

  await sweepAfter(31)
  expect(await isKept(keeper, key)).toBe(false)
})

it('never sweeps a photo that a record refers to', async () => {
  const { keeper, key } = await inspectionWithPhoto()

  await sweepAfter(1000)

  expect(await isKept(keeper, key)).toBe(true)
})
