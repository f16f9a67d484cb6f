import type { Page } from 'playwright-core'
import { tap } from '../../browser/device'

/** The preview's camera is the browser's file dialog. */
export async function takePhoto(page: Page, jpeg: Buffer): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Take photo')])
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: jpeg })
  await page.getByRole('button', { name: 'Photo 1' }).waitFor()
}
