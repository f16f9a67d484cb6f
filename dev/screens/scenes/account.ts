import type { Page } from 'playwright-core'
import { tap } from '../../browser/device'
import type { Scene } from '../scene'

// These screens speak the phone's language from the start, so they are not found by their labels.
async function enter(page: Page, type: 'email' | 'password', text: string): Promise<void> {
  await page.locator(`input[type=${type}]`).last().fill(text)
  await page.keyboard.press('Enter')
}

/** Starts the app with a stored value changed, and puts it back for the scenes that follow. */
async function restartWith(page: Page, key: 'login' | 'settings', changed: object): Promise<void> {
  const store = (value: string): Promise<void> =>
    page.evaluate((item) => localStorage.setItem(item.key, item.value), { key, value })
  const before = (await page.evaluate((name) => localStorage.getItem(name), key)) ?? '{}'
  await store(JSON.stringify({ ...JSON.parse(before), ...changed }))
  await page.goto('/')
  await page.getByRole('heading').first().waitFor()
  await store(before)
}

export const scenes: Scene[] = [
  { name: 'account-sign-in', path: '/sign-in', account: 'nobody' },
  {
    name: 'account-sign-in-refused',
    path: '/sign-in?email=keeper@example.org',
    account: 'nobody',
    prepare: (page) => enter(page, 'password', 'not my password'),
  },
  { name: 'account-sign-up', path: '/sign-up', account: 'nobody' },
  { name: 'account-reset', path: '/reset-password', account: 'nobody' },
  {
    name: 'account-reset-sent',
    path: '/reset-password',
    account: 'nobody',
    prepare: (page) => enter(page, 'email', 'keeper@example.org'),
  },
  {
    name: 'account-lapsed',
    path: '/sign-in',
    account: 'nobody',
    prepare: (page) =>
      restartWith(page, 'settings', { version: 1, state: { lapsedEmail: 'keeper@example.org' } }),
  },
  { name: 'account-privacy', path: '/settings', prepare: (page) => tap(page, 'Privacy policy') },
  {
    name: 'account-rows',
    path: '/settings',
    prepare: (page) => page.getByText('Delete my account and data').scrollIntoViewIfNeeded(),
  },
  { name: 'account-change-email', path: '/change-email' },
  { name: 'account-change-password', path: '/change-password' },
  { name: 'account-delete', path: '/delete-account' },
  {
    name: 'account-held-deleted',
    path: '/',
    prepare: (page) => restartWith(page, 'login', { hold: 'deleted' }),
  },
  {
    name: 'account-held-offered',
    path: '/',
    prepare: (page) => restartWith(page, 'login', { hold: 'offered' }),
  },
  { name: 'settings', path: '/settings' },
  { name: 'settings-language', path: '/settings', prepare: (page) => tap(page, /^Language/) },
  { name: 'settings-units', path: '/settings', prepare: (page) => tap(page, /^Units/) },
  { name: 'settings-thresholds', path: '/settings', prepare: (page) => tap(page, /^Varroa/) },
  { name: 'settings-interval', path: '/settings', prepare: (page) => tap(page, /^Inspection/) },
  { name: 'settings-theme', path: '/settings', prepare: (page) => tap(page, /^Theme/) },
]
