import type { Page } from 'playwright-core'
import { tap } from '../../browser/device'
import { demoId } from '../../demo/entry'
import type { Scene } from '../scene'

async function scrollDown(page: Page): Promise<void> {
  await page.mouse.move(160, 400)
  await page.mouse.wheel(0, 3000)
}

export const scenes: Scene[] = [
  { name: 'take-many', path: `/apiary/${demoId('North Field')}/batch?job=take` },
  { name: 'take', path: `/take/${demoId('H6 clover take')}` },
  { name: 'honey-book', path: '/honey-book' },
  { name: 'honey-book-empty', path: '/honey-book', account: 'empty' },
  { name: 'lot', path: `/lot/${demoId('clover lot')}` },
  { name: 'lot-new', path: '/lot/new' },
  { name: 'lot-choice', path: '/lot/new', prepare: (page) => tap(page, /^Honey in this lot/) },
  { name: 'apiary-timeline', path: `/apiary/${demoId('North Field')}/timeline` },
  { name: 'apiary-left', path: `/apiary/${demoId('Heather Moor')}/timeline` },
  { name: 'apiary-put-away', path: `/apiary/${demoId('Heather Moor')}` },
  { name: 'reports', path: '/', prepare: scrollDown },
  { name: 'declaration', path: '/declaration' },
  {
    name: 'pedigree',
    path: `/queen/${demoId('H4 new queen')}`,
    prepare: (page) => tap(page, /^Breeding/),
  },
]
