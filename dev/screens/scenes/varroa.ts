import type { Page } from 'playwright-core'
import { drawBoard } from '../../boards/drawBoard'
import { giveFile, shown, tap } from '../../browser/device'
import { demoId } from '../../demo/entry'
import type { Scene } from '../scene'

/** Each scene takes a hive of its own, since a hive keeps its unfinished count. */
function analysed(name: string, hive: string, then?: (page: Page) => Promise<void>): Scene {
  return {
    name,
    path: `/varroa/new?hiveId=${demoId(hive)}`,
    async prepare(page) {
      await tap(page, 'Drop days: one more')
      await tap(page, 'Drop days: one more')
      await giveFile(page, 'Take photo', 'board.jpg', (await drawBoard()).jpeg)
      await shown(page, /^Review \d+ mites/).waitFor()
      await then?.(page)
    },
  }
}

export const scenes: Scene[] = [
  { name: 'varroa-new', path: `/varroa/new?hiveId=${demoId('H1')}` },
  analysed('varroa-proposal', 'H14'),
  analysed('varroa-review', 'H15', (page) => tap(page, /^Review \d+ mites/)),
  analysed('varroa-marks', 'H16', (page) => tap(page, 'Open the photo')),
  { name: 'varroa-high', path: `/varroa/${demoId('H12 count 0')}` },
  {
    name: 'varroa-history',
    path: `/hive/${demoId('H12')}?tab=monitoring`,
    prepare: (page) => shown(page, 'Count mites').scrollIntoViewIfNeeded(),
  },
]
