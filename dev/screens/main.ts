import { mkdir, readdir } from 'node:fs/promises'
import { join } from 'node:path'
import { parseArgs } from 'node:util'
import { chunk, groupBy } from 'es-toolkit'
import type { Page } from 'playwright-core'
import { launchChromium } from '../browser/chromium'
import { openDevice, shown, signIn } from '../browser/device'
import { startPreview } from '../browser/preview'
import { loadDemo } from '../demo/load'
import { DEMO_LOGIN } from '../demo/login'
import { newKeeper } from '../testing/keeper'
import { startServer, type TestServer } from '../testing/server'
import { capture, enlargeText, saveSheet, settle } from './capture'
import { isInDocs, saveDocPictures } from './docPictures'
import type { Scene } from './scene'

const { values: options, positionals: wanted } = parseArgs({
  allowPositionals: true,
  options: {
    out: { type: 'string', default: 'dev/.data/screens' },
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    language: { type: 'string', default: 'en' },
    'large-text': { type: 'boolean', default: false },
    docs: { type: 'boolean', default: false },
    offline: { type: 'boolean', default: false },
  },
})
const viewport = { width: Number(options.width), height: Number(options.height) }

async function wantedScenes(): Promise<Scene[]> {
  const files = await readdir(join(__dirname, 'scenes'))
  const modules = await Promise.all(files.map((file) => import(`./scenes/${file}`)))
  const scenes: Scene[] = modules.flatMap((module) => module.scenes)
  if (options.docs) return scenes.filter(({ name }) => isInDocs(name))
  return scenes.filter(
    ({ name }) => wanted.length === 0 || wanted.some((start) => name.startsWith(start)),
  )
}

async function stage(page: Page, scene: Scene, server: TestServer): Promise<void> {
  // Scenes are prepared in English. The language then arrives as it would from another phone.
  async function speak(locale: string): Promise<void> {
    await server.services.database.query('update accounts set preferences = preferences || $1', [
      { locale },
    ])
    await page.evaluate(`window.dispatchEvent(new Event('online'))`)
    await page.waitForTimeout(500)
  }

  await page.context().setOffline(false)
  if (options.language !== 'en') await speak('en')
  await page.goto(scene.path)
  await settle(page)
  await scene.prepare?.(page)
  if (options.language !== 'en') await speak(options.language)
  if (options.offline) {
    await page.context().setOffline(true)
    await page.evaluate(`window.dispatchEvent(new Event('online'))`)
  }
  await settle(page)
  if (options['large-text']) await enlargeText(page)
}

async function main(): Promise<void> {
  await mkdir(options.out, { recursive: true })
  const [server, preview, browser] = await Promise.all([
    startServer(),
    startPreview(),
    launchChromium(),
  ])
  const pictures: string[][] = []
  try {
    await loadDemo(server.app)
    const byAccount = groupBy(await wantedScenes(), (scene) => scene.account ?? 'demo')
    for (const [account, scenes] of Object.entries(byAccount)) {
      const addresses = { previewUrl: preview.url, serverUrl: server.url }
      const page = await openDevice(browser, addresses, { viewport, locale: options.language })
      page.on('pageerror', (error) => console.error(error))
      if (account !== 'nobody')
        await signIn(page, account === 'demo' ? DEMO_LOGIN : await newKeeper(server))
      if (account === 'demo') await shown(page, 'North Field').waitFor()
      for (const scene of scenes) {
        await stage(page, scene, server).catch((error: Error) => {
          console.error(`${scene.name}: ${error.message}`)
          process.exitCode = 1
        })
        pictures.push(await capture(page, options.out, scene.name))
      }
    }
  } finally {
    await Promise.all([browser.close(), server.stop(), preview.stop()])
  }

  for (const [index, pairs] of chunk(pictures, 5).entries()) {
    await saveSheet(pairs, viewport, join(options.out, `sheet-${index + 1}.png`))
  }
  if (options.docs) await saveDocPictures(options.out, viewport)
  console.log(`Saved ${pictures.length} screens, light and dark, in ${options.out}`)
}

void main()
