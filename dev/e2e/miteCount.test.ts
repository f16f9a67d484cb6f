import { expect, it } from 'vitest'
import { drawBoard } from '../boards/drawBoard'
import { giveFile, shown, signIn, tap } from '../browser/device'
import { newKeeper } from '../testing/keeper'
import { creation } from '../testing/records'
import { startWorld } from './support/world'

it('puts a mark where the keeper taps a zoomed photo, with no signal', async () => {
  const { server, newDevice } = await startWorld()
  const keeper = await newKeeper(server)
  const apiary = creation('apiary')
  await keeper.sync([apiary, creation('hive', { apiaryId: apiary.id })])
  const page = await newDevice({ reducedMotion: 'reduce' })
  await signIn(page, keeper)
  for (const name of ['North Field', /^H1/, 'Monitoring', 'Count mites', 'Drop days: one more'])
    await tap(page, name)
  await page.context().setOffline(true)
  await giveFile(page, 'Take photo', 'board.jpg', (await drawBoard()).jpeg)
  await tap(page, 'Mark by hand')

  const photo = page.getByRole('dialog').locator('img')
  await expect
    .poll(async () => (await photo.boundingBox()).width, { timeout: 30_000 })
    .toBeCloseTo(390, 1)
  await tap(page, 'Zoom in')
  await expect
    .poll(async () => (await photo.boundingBox()).width, { timeout: 30_000 })
    .toBeCloseTo(780, 1)
  const { x, y, width, height } = await photo.boundingBox()
  await page.mouse.click(x + 0.4 * width, y + 0.7 * height)
  await shown(page, '1 mite marked').waitFor()
  await tap(page, 'Done')
  await tap(page, 'Save')
  await page.context().setOffline(false)

  const points = async () =>
    (await keeper.sync()).records.flatMap(({ fields }) => fields.points ?? [])
  await expect
    .poll(points, { timeout: 30_000 })
    .toEqual([{ x: expect.closeTo(0.4, 2), y: expect.closeTo(0.7, 2) }])
})
