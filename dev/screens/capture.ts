import { join } from 'node:path'
import type { Page } from 'playwright-core'
import sharp from 'sharp'

const THEMES = ['light', 'dark'] as const
const GUTTER = 12

/** A browser ignores the phone's text size, so this doubles it, and one-line titles by less. */
export async function enlargeText(page: Page): Promise<void> {
  await page.locator('[dir=auto], input, textarea, select').evaluateAll((elements) => {
    const sizes = elements.map((element) => {
      const { fontSize, whiteSpace } = getComputedStyle(element)
      return parseFloat(fontSize) * (whiteSpace === 'nowrap' ? 1.15 : 2)
    })
    elements.forEach((element, index) =>
      Object.assign(element.style, { fontSize: `${sizes[index]}px`, lineHeight: '1.35' }),
    )
  })
}

export async function settle(page: Page): Promise<void> {
  await page.getByRole('heading').first().waitFor()
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' })
  await page.waitForTimeout(700)
}

/** Saves the page in light and in dark, and returns the files. */
export async function capture(page: Page, folder: string, name: string): Promise<string[]> {
  const paths = THEMES.map((theme) => join(folder, `${name}.${theme}.png`))
  for (const [index, colorScheme] of THEMES.entries()) {
    await page.emulateMedia({ colorScheme })
    await page.waitForTimeout(300)
    await page.screenshot({ path: paths[index] })
  }
  return paths
}

/** Lays pictures side by side, each dark one under its light one. */
export async function saveSheet(
  pairs: string[][],
  size: { width: number; height: number },
  path: string,
): Promise<void> {
  const across = size.width + GUTTER
  const down = size.height + GUTTER
  await sharp({
    create: {
      width: across * pairs.length + GUTTER,
      height: down * 2 + GUTTER,
      channels: 3,
      background: '#777',
    },
  })
    .composite(
      pairs.flatMap((pair, column) =>
        pair.map((input, row) => ({
          input,
          left: GUTTER + column * across,
          top: GUTTER + row * down,
        })),
      ),
    )
    .toFile(path)
}
