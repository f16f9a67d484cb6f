import type { Browser, BrowserContextOptions, Locator, Page } from 'playwright-core'
import { press } from './press'

export interface Addresses {
  previewUrl: string
  serverUrl: string
}

/** Opens the preview as a phone of its own, with its own storage. It says yes to every question. */
export async function openDevice(
  browser: Browser,
  { previewUrl, serverUrl }: Addresses,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const context = await browser.newContext({
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    ...options,
  })
  context.setDefaultNavigationTimeout(120_000)
  await context.addInitScript(`localStorage.setItem('serverUrl', ${JSON.stringify(serverUrl)})`)
  const page = await context.newPage()
  page.on('dialog', (dialog) => void dialog.accept())
  await page.goto('/')
  return page
}

/** Text that is on screen. Screens further down the stack stay in the page, hidden. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first()
}

/** Taps a button, choice, switch or tab by its whole name. */
export async function tap(page: Page, name: string | RegExp): Promise<void> {
  const controls = (['button', 'radio', 'checkbox', 'switch', 'tab'] as const)
    .map((role) => page.getByRole(role, { name, exact: true }))
    .reduce((either, other) => either.or(other))
  await press(controls.last())
}

export async function fill(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text)
}

export async function signIn(
  page: Page,
  login: { email: string; password: string },
): Promise<void> {
  await page.locator('input[type=email]').fill(login.email)
  await page.locator('input[type=password]').fill(login.password)
  await page.keyboard.press('Enter')
  await page.getByRole('tablist').waitFor()
}

/** Taps a button that opens the camera, the gallery or the file picker, and hands it a file. */
export async function giveFile(
  page: Page,
  button: string,
  name: string,
  buffer: Buffer,
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)])
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer })
}
