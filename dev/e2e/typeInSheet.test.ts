import { expect, it } from 'vitest'
import { signIn, tap } from '../browser/device'
import { newKeeper } from '../testing/keeper'
import { startWorld } from './support/world'

it('keeps the cursor in a sheet’s field after the first key', async () => {
  const { server, newDevice } = await startWorld()
  const page = await newDevice()
  await signIn(page, await newKeeper(server))
  await tap(page, 'Settings')
  await tap(page, /^Varroa thresholds/)
  const field = page.getByRole('textbox', { name: 'High above' })

  await field.selectText()
  await page.keyboard.type('12.5')

  expect(await field.inputValue()).toBe('12.5')
})
