import type { Page } from 'playwright-core'
import { tap } from '../../browser/device'
import type { Scene } from '../scene'

// These screens speak the phone's language from the start, so they are not found by their labels.
async function enter(page: Page, type: 'email' | 'password', text: string): Promise<void> {
  await page.locator(`input[type=${type}]`).last().fill(text)
  await page.keyboard.press('Enter')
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
  { name: 'account-delete', path: '/delete-account' },
  { name: 'settings', path: '/settings' },
  { name: 'settings-language', path: '/settings', prepare: (page) => tap(page, /^Language/) },
  { name: 'settings-units', path: '/settings', prepare: (page) => tap(page, /^Units/) },
  { name: 'settings-thresholds', path: '/settings', prepare: (page) => tap(page, /^Varroa/) },
  { name: 'settings-interval', path: '/settings', prepare: (page) => tap(page, /^Inspection/) },
  { name: 'settings-theme', path: '/settings', prepare: (page) => tap(page, /^Theme/) },
]
