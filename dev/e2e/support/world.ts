import type { Services } from '@broodbook/server/services'
import type { BrowserContextOptions, Page } from 'playwright-core'
import { inject, onTestFinished } from 'vitest'
import { launchChromium } from '../../browser/chromium'
import { openDevice } from '../../browser/device'
import { startServer, type TestServer } from '../../testing/server'

export interface World {
  server: TestServer
  /** Another phone, showing the sign-in screen. */
  newDevice(options?: BrowserContextOptions): Promise<Page>
}

/** The real server on PostgreSQL and a browser, for the length of one test. */
export async function startWorld(overrides?: Partial<Services>): Promise<World> {
  const [server, browser] = await Promise.all([startServer(overrides), launchChromium()])
  onTestFinished(async () => {
    await browser.close()
    await server.stop()
  })
  const addresses = { previewUrl: inject('previewUrl'), serverUrl: server.url }
  return { server, newDevice: (options) => openDevice(browser, addresses, options) }
}
