import { expect, it } from 'vitest'
import { fill, shown, signIn, tap } from '../browser/device'
import { startWorld } from './support/world'

const LOGIN = { email: 'new@example.org', password: 'smoke and veil' }

it('shows an inspection saved offline on a second device', async () => {
  const { newDevice } = await startWorld()
  const first = await newDevice()
  await tap(first, 'Create an account')
  await fill(first, 'E-mail', LOGIN.email)
  await fill(first, 'Password', LOGIN.password)
  await tap(first, 'Sign up')
  await tap(first, 'Add apiary')
  await fill(first, 'Name', 'North Field')
  await tap(first, 'Save')
  await tap(first, 'North Field')
  await tap(first, 'Add hive')
  await fill(first, 'Name', 'H1')
  await tap(first, 'Save')
  await tap(first, /^H1/)

  await first.context().setOffline(true)
  await tap(first, 'Add inspection')
  await tap(first, 'Brood pattern: 4')
  await fill(first, 'Hive weight', '41,5')
  await tap(first, 'Save')
  await shown(first, 'Pending sync').waitFor()
  await first.context().setOffline(false)
  await shown(first, 'Pending sync').waitFor({ state: 'hidden' })

  const second = await newDevice()
  await signIn(second, LOGIN)
  await tap(second, 'North Field')
  await tap(second, /^H1/)
  const findings = second.getByLabel(/^Pattern/)
  expect(await findings.getAttribute('aria-label')).toBe('Pattern 4/5, Weight 41.5 kg')
})
