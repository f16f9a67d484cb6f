import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { expect, it } from 'vitest'

// Vitest and production load the server as ES modules, but tsx loads it as CommonJS for dev/.
it('starts the mite detector the way that npm run dev loads it', async () => {
  const script = `require('@broodbook/server/varroa/detector')
    .loadDetector()
    .then(() => console.log('ready'))`

  const { stdout } = await promisify(execFile)(process.execPath, ['--import', 'tsx', '-e', script])

  expect(stdout.trim()).toBe('ready')
})
