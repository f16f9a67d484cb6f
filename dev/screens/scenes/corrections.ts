import type { Page } from 'playwright-core'
import { tap } from '../../browser/device'
import { press } from '../../browser/press'
import { demoId } from '../../demo/entry'
import type { Scene } from '../scene'

const hive = (name: string): string => `/hive/${demoId(name)}`
const newChange = (name: string): string => `/event/new?hiveId=${demoId(name)}&kind=colonyChange`

/** By its value, which is the same in every language. */
async function choose(page: Page, value: string): Promise<void> {
  await page.locator(`select:has(option[value="${value}"])`).last().selectOption(value)
}

function revive(answer: number): Scene['prepare'] {
  return async (page) => {
    await choose(page, 'active')
    await press(page.getByRole('radio').nth(answer))
  }
}

export const scenes: Scene[] = [
  { name: 'correct-split', path: `/event/${demoId('H6 split')}` },
  { name: 'correct-batch', path: `/event/${demoId('H2 feeding')}` },
  { name: 'correct-mistake', path: `${hive('H9')}/edit`, prepare: revive(0) },
  { name: 'correct-new-bees', path: `${hive('H9')}/edit`, prepare: revive(1) },
  {
    name: 'correct-apiary',
    path: `${hive('H1')}/edit`,
    prepare: (page) => choose(page, demoId('Garden')),
  },
  { name: 'correct-lives', path: `${hive('H11')}?tab=queen` },
  {
    name: 'correct-split-into',
    path: newChange('H2'),
    async prepare(page) {
      await tap(page, /^Split/)
      await tap(page, /^The bees go to/)
      await tap(page, /^H1\b/)
    },
  },
]
