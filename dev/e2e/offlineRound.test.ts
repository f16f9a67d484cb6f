import { expect, it } from 'vitest'
import { shown, signIn, tap } from '../browser/device'
import { newKeeper } from '../testing/keeper'
import { creation } from '../testing/records'
import { startWorld } from './support/world'

it('syncs a whole round that was done offline and killed halfway', async () => {
  const { server, newDevice } = await startWorld()
  const keeper = await newKeeper(server)
  const apiary = creation('apiary')
  const hives = ['H1', 'H2', 'H3', 'H4'].map((name) =>
    creation('hive', { apiaryId: apiary.id, name }),
  )
  await keeper.sync([apiary, ...hives])
  const page = await newDevice()
  await signIn(page, keeper)
  await tap(page, 'North Field')

  async function inspect(number) {
    await shown(page, `Inspect H${number}`).waitFor()
    await tap(page, `Brood pattern: ${number}`)
    await tap(page, /^Save and /)
  }

  // Only the server is cut off, since a browser has to load the app again after the kill.
  await page.route(`${server.url}/**`, (route) => route.abort())
  await tap(page, 'Start round')
  await inspect(1)
  await inspect(2)
  await shown(page, 'Inspect H3').waitFor()
  await page.goto('/')
  await tap(page, /^Resume round/)
  await inspect(3)
  await inspect(4)
  await shown(page, '4 inspected').waitFor()
  await page.unrouteAll()
  await page.evaluate(() => window.dispatchEvent(new Event('online')))

  async function broodByHive() {
    const { records } = await keeper.sync()
    return hives.map(({ id }) =>
      records.filter(({ fields }) => fields.hiveId === id).map(({ fields }) => fields.broodPattern),
    )
  }
  await expect.poll(broodByHive, { timeout: 30_000 }).toEqual([[1], [2], [3], [4]])
})
