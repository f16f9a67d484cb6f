import type { Page } from 'playwright-core'
import sharp from 'sharp'
import { drawBoard } from '../../boards/drawBoard'
import { giveFile, shown, tap } from '../../browser/device'
import { demoId } from '../../demo/entry'
import type { Scene } from '../scene'

/** A whole board with tiny mites, and one quarter of it in the dark. */
async function poorPhoto(): Promise<Buffer> {
  const { jpeg } = await drawBoard({ width: 2800, height: 2100, miteLength: 7, debris: 900 })
  const shadow = { width: 1500, height: 1150, channels: 4, background: '#000000ee' } as const
  return sharp(jpeg)
    .composite([{ input: { create: shadow }, gravity: 'northeast' }])
    .toBuffer()
}

const goodPhoto = async (): Promise<Buffer> => (await drawBoard()).jpeg

const review = (page: Page): Promise<void> => tap(page, /^Review \d+ mites/)

/** Each scene takes a hive of its own, since a hive keeps its unfinished count. */
function analysed(
  name: string,
  hive: string,
  photo: () => Promise<Buffer>,
  then?: (page: Page) => Promise<void>,
): Scene {
  return {
    name,
    path: `/varroa/new?hiveId=${demoId(hive)}`,
    async prepare(page) {
      await tap(page, 'Drop days: one more')
      await tap(page, 'Drop days: one more')
      await giveFile(page, 'Take photo', 'board.jpg', await photo())
      await shown(page, /^Review \d+ mites/).waitFor()
      await then?.(page)
    },
  }
}

export const scenes: Scene[] = [
  { name: 'varroa-new', path: `/varroa/new?hiveId=${demoId('H1')}` },
  analysed('varroa-proposal', 'H14', goodPhoto),
  analysed('varroa-review', 'H15', goodPhoto, review),
  analysed('varroa-marks', 'H16', goodPhoto, (page) => tap(page, 'Open the photo')),
  analysed('varroa-doubt', 'H13', poorPhoto),
  { name: 'varroa-high', path: `/varroa/${demoId('H12 count 0')}` },
]
