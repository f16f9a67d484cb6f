import { randomUUID } from 'node:crypto'
import {
  control,
  expectGone,
  expectShown,
  launch,
  phoneWithHive,
  screen,
  tap,
  tapAll,
  waitFor,
} from './support'

it('shows a photo at once, with a badge until it is uploaded', async () => {
  const { phone, hive } = await phoneWithHive()
  phone.disconnect()
  await launch(phone, `/hive/${hive.id}`)
  await tapAll('Add event', 'Note', 'Take photo')
  await control('Photo 1')
  await tap('Save')
  await screen.findByLabelText('Photo 1, upload pending')

  phone.reconnect()

  expect(await screen.findByLabelText('Photo 1')).toBeOnTheScreen()
})

it('takes a photo from the gallery when the camera is denied', async () => {
  const { phone, hive } = await phoneWithHive()
  phone.camera.allowed = false
  await launch(phone, `/queen/new?hiveId=${hive.id}`)

  await tap('Take photo')
  await expectShown(/^The camera is not allowed/)
  await tap('Gallery')

  expect(await control('Photo 1')).toBeOnTheScreen()
})

it('takes no eleventh photo until one is removed', async () => {
  const { phone, hive } = await phoneWithHive()
  const photoKeys = Array.from({ length: 10 }, () => randomUUID())
  const queen = await phone.add('queen', { hiveId: hive.id, photoKeys })
  await launch(phone, `/queen/${queen.id}`)
  await tap('Photo 1')
  await expectGone('Take photo')

  await tap('Previous photo')
  await expectShown('Photo 10')
  await tap('Remove photo')

  await expectShown('Take photo')
})

it('gives the restored draft a photo that was taken while the app was ended', async () => {
  const { phone, hive } = await phoneWithHive()
  const path = `/inspection/new?hiveId=${hive.id}`
  phone.camera.outlivesApp = true
  await launch(phone, path)
  await tap('Brood pattern: 4')
  await tap('Take photo')
  await waitFor(() => expect(phone.camera.unclaimed).toHaveLength(1))

  await launch(phone, path)

  expect(await control('Photo 1')).toBeOnTheScreen()
  expect(await control('Brood pattern: 4')).toBeChecked()
})

it('fetches a photo that this phone lacks before anyone looks at it', async () => {
  const { phone, hive } = await phoneWithHive()
  const folder = phone.services.photoFolder(phone.user.id)
  const key = randomUUID()
  await phone.server.photos.write(key, Uint8Array.of(0xff, 0xd8))
  await phone.add('inspection', { hiveId: hive.id, photoKeys: [randomUUID(), key] })

  await launch(phone)

  await waitFor(async () => expect(await folder.keys()).toEqual([key]))
})
