import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'
import { chromium, type Browser } from 'playwright-core'

export function launchChromium(): Promise<Browser> {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder: string) => ['chromium', 'chromium-browser'].map((name) => join(folder, name)))
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync)
  if (!executablePath) throw new Error('Chromium is not on the PATH. Set CHROMIUM_PATH to it.')
  return chromium.launch({ executablePath })
}
