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

/** Lays columns of pictures side by side. */
export async function saveSheet(
  columns: string[][],
  size: { width: number; height: number },
  path: string,
): Promise<void> {
  const across = size.width + GUTTER
  const down = size.height + GUTTER
  await sharp({
    create: {
      width: across * columns.length + GUTTER,
      height: down * Math.max(...columns.map(({ length }) => length)) + GUTTER,
      channels: 3,
      background: '#777',
    },
  })
    .composite(
      columns.flatMap((pictures, column) =>
        pictures.map((input, row) => ({
          input,
          left: GUTTER + column * across,
          top: GUTTER + row * down,
        })),
      ),
    )
    .png({ palette: true, dither: 0 })
    .toFile(path)
}
