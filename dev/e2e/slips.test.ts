import type { Locator } from 'playwright-core'
import { expect, it } from 'vitest'
import { fill, shown, signIn, tap } from '../browser/device'
import { newKeeper } from '../testing/keeper'
import { creation, inDays } from '../testing/records'
import { startWorld } from './support/world'

async function openYard() {
  const { server, newDevice } = await startWorld()
  const keeper = await newKeeper(server)
  const apiary = creation('apiary', { name: 'Orchard' })
  const overdue = (title) => creation('task', { title, apiaryId: apiary.id, dueAt: inDays(-1) })
  const hive = creation('hive', { name: 'H1', apiaryId: apiary.id })
  await keeper.sync([apiary, hive, overdue('Mow'), overdue('Mow')])
  const page = await newDevice()
  await signIn(page, keeper)
  return page
}

/** Whether a finger on its lowest part would meet it, and not something that lies over it. */
function isInReach(locator: Locator) {
  return locator.evaluate((element) => {
    const { x, width, bottom } = element.getBoundingClientRect()
    return element.contains(document.elementFromPoint(x + width / 2, bottom - 2))
  })
}

const expectInReach = (locator: Locator) =>
  expect.poll(() => isInReach(locator), { timeout: 15_000 }).toBe(true)

it('keeps a toast off the + button', async () => {
  const page = await openYard()
  await tap(page, 'Tasks, 2 waiting')

  await tap(page, 'Done: Mow')

  await expectInReach(page.getByRole('button', { name: 'Undo' }))
  expect(await isInReach(page.getByRole('button', { name: 'Add task' }))).toBe(true)
})

it('scrolls to the foulbrood notice as it appears', async () => {
  const page = await openYard()
  for (const name of ['Orchard', 'Start round', 'Health signs']) await tap(page, name)

  await tap(page, 'Seen: Suspected foulbrood')

  await expectInReach(shown(page, 'Foulbrood must be reported'))
})

it('scrolls to a field’s error on Save', async () => {
  const page = await openYard()
  for (const name of ['Orchard', 'Start round']) await tap(page, name)
  await fill(page, 'Hive weight', '4,8,2')
  await tap(page, 'Queen seen: Yes')

  await tap(page, 'Save and finish')

  await expectInReach(shown(page, 'Enter a number'))
})
