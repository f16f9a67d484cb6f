import { expect, it } from 'vitest'
import { signIn, tap } from '../browser/device'
import { newKeeper } from '../testing/keeper'
import { creation, inDays } from '../testing/records'
import { startWorld } from './support/world'

it('keeps the table’s figures apart on a narrow phone', async () => {
  const { server, newDevice } = await startWorld()
  const keeper = await newKeeper(server)
  const apiary = creation('apiary')
  const hives = ['H1', 'H2', 'H3'].map((name) => creation('hive', { apiaryId: apiary.id, name }))
  const counted = { hiveId: hives[0].id, at: inDays(-1), framesOfBees: 14, framesOfBrood: 10 }
  await keeper.sync([apiary, ...hives, creation('inspection', counted)])
  const page = await newDevice()
  await page.setViewportSize({ width: 320, height: 640 })
  await signIn(page, keeper)
  await tap(page, 'North Field')

  await tap(page, 'Table')

  const row = page.getByRole('button', { name: /^H1, Bees 14/ })
  const edgesOf = (figure) =>
    row.getByText(figure, { exact: true }).evaluate((text) => text.getBoundingClientRect().toJSON())
  expect((await edgesOf('14')).right).toBeLessThan((await edgesOf('10')).left)
})
