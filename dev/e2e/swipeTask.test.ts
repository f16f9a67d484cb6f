import type { Page } from 'playwright-core'
import { assert, expect, it } from 'vitest'
import { shown, signIn, tap } from '../browser/device'
import { newKeeper } from '../testing/keeper'
import { creation, inDays } from '../testing/records'
import { startWorld } from './support/world'

const STEPS = 12

/** Drags a finger sideways from the middle of a text. */
async function swipe(page: Page, text: string, distance: number) {
  const box = await shown(page, new RegExp(`^${text}$`)).boundingBox()
  assert(box)
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2]
  const touch = await page.context().newCDPSession(page)
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] })
  for (let step = 1; step <= STEPS; step++) {
    const touchPoints = [{ x: x + (distance * step) / STEPS, y }]
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints })
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}

it('completes a task with a swipe either way', async () => {
  const { server, newDevice } = await startWorld()
  const keeper = await newKeeper(server)
  const apiary = creation('apiary')
  const overdue = (title: string) =>
    creation('task', { title, apiaryId: apiary.id, dueAt: inDays(-1) })
  await keeper.sync([apiary, overdue('Add supers'), overdue('Mow')])
  const page = await newDevice({ hasTouch: true })
  await signIn(page, keeper)
  await tap(page, 'Tasks, 2 waiting')

  await swipe(page, 'Add supers', 160)
  await page.getByRole('checkbox', { name: 'Done: Add supers', checked: true }).waitFor()
  await swipe(page, 'Mow', -160)
  await page.getByRole('checkbox', { name: 'Done: Mow', checked: true }).waitFor()

  const groups = page.getByRole('heading', { name: /^(Overdue|Done)$/ })
  expect(await groups.allTextContents()).toEqual(['Done'])
})
