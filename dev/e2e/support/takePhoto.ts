import type { Page } from 'playwright-core'
import { giveFile } from '../../browser/device'

export async function takePhoto(page: Page, jpeg: Buffer): Promise<void> {
  await giveFile(page, 'Take photo', 'photo.jpg', jpeg)
  await page.getByRole('button', { name: 'Photo 1' }).waitFor()
}
