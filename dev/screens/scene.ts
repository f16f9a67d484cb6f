import type { Page } from 'playwright-core'

export interface Scene {
  name: string
  path: string
  /** Who is signed in. The demo account unless said otherwise. */
  account?: 'demo' | 'empty' | 'nobody'
  /** What to do before the picture is taken, in English. */
  prepare?(page: Page): Promise<void>
}
