import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createRequire } from 'node:module'
import { createServer, type AddressInfo } from 'node:net'
import { resolve } from 'node:path'
import { retry } from 'es-toolkit'

export interface Preview {
  url: string
  stop(): void
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1')
  await once(probe, 'listening')
  const { port } = probe.address() as AddressInfo
  await once(probe.close(), 'close')
  return port
}

/** Serves the browser preview, or uses the one already running at PREVIEW_URL. */
export async function startPreview(): Promise<Preview> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: () => undefined }

  const port = await freePort()
  const cli = createRequire(resolve('dev/package.json')).resolve('expo/bin/cli')
  const expo = spawn(
    process.execPath,
    [cli, 'start', '--web', '--no-dev', '--port', String(port)],
    {
      cwd: resolve('dev'),
      stdio: 'ignore',
      env: {
        ...process.env,
        NODE_ENV: 'production',
        CI: '1',
        BROWSER: 'none',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  )
  process.once('exit', () => expo.kill())

  const url = `http://localhost:${port}`
  // The first request for the script bundles it, which takes longer than a page may.
  const html = await retry(async () => (await fetch(url)).text(), { retries: 120, delay: 1000 })
  await fetch(url + /<script src="([^"]+)"/.exec(html)?.[1])
  return { url, stop: () => void expo.kill() }
}
