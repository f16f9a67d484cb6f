import sharp from 'sharp'
import { expect, it } from 'vitest'
import { signIn, tap } from '../browser/device'
import { newKeeper } from '../testing/keeper'
import { creation } from '../testing/records'
import { takePhoto } from './support/takePhoto'
import { startWorld } from './support/world'

const LARGE = { width: 3000, height: 1500, channels: 3, background: 'gold' } as const

it('shows a photo taken offline on a second device, which keeps it', async () => {
  const { server, newDevice } = await startWorld()
  const keeper = await newKeeper(server)
  const apiary = creation('apiary')
  await keeper.sync([apiary, creation('hive', { apiaryId: apiary.id })])

  async function deviceAtHive() {
    const device = await newDevice()
    await signIn(device, keeper)
    await tap(device, /^North Field/)
    await tap(device, /^H1/)
    return device
  }

  const first = await deviceAtHive()
  await first.context().setOffline(true)
  await tap(first, 'Add event')
  await tap(first, 'Note')
  await takePhoto(first, await sharp({ create: LARGE }).jpeg().toBuffer())
  await tap(first, 'Save')
  const badge = first.getByLabel('Photo 1, upload pending')
  await badge.waitFor()
  await first.context().setOffline(false)
  await badge.waitFor({ state: 'hidden' })

  const second = await deviceAtHive()
  await second.getByLabel('Photo 1').locator('img').waitFor()
  await second.context().setOffline(true)
  await tap(second, /^Note/)
  await tap(second, 'Photo 1')
  const photo = second.getByAltText('Photo 1')
  await photo.waitFor()
  await expect.poll(() => photo.evaluate((img: HTMLImageElement) => img.naturalWidth)).toBe(2000)
})
