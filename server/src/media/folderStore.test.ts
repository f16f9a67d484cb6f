import { execFile } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { afterEach, beforeEach, expect, it } from 'vitest'
import { folderStore, prepareFolder } from './folderStore'

const [owner, key] = [randomUUID(), randomUUID()]
let root = ''
beforeEach(async () => void (root = await mkdtemp(join(tmpdir(), 'broodbook-media-'))))
afterEach(() => rm(root, { recursive: true }))

const contents = () => readdir(root, { recursive: true })

/** Makes a call in a process whose writes fail part way, as on a full disk. Gives what it logs. */
async function failureOnFullDisk(call) {
  const script = `
    import { causeOf } from './server/src/http/causeOf.ts'
    import { folderStore, prepareFolder } from './server/src/media/folderStore.ts'
    const root = process.env.MEDIA_DIR
    await ${call}.catch((error) => console.log(causeOf(error)))`
  const node = [process.execPath, '--import', 'tsx', '--input-type=module', '-e', script]
  const env = { ...process.env, MEDIA_DIR: root, TSX_DISABLE_CACHE: '1' }
  const limited = ['-c', 'ulimit -f 8 && exec "$@"', 'sh', ...node]
  return (await promisify(execFile)('sh', limited, { env })).stdout
}

it('names the setting and the cause when a photo does not fit, and leaves no part of it', async () => {
  const put = `folderStore(root).put('${owner}', '${key}', Buffer.alloc(100_000))`

  expect(await failureOnFullDisk(put)).toContain('Check MEDIA_DIR: EFBIG')
  expect(await contents()).toEqual([owner])
})

it('fails at start when the folder cannot take a photo', async () => {
  expect(await failureOnFullDisk('prepareFolder(root)')).toContain('EFBIG')
  expect(await contents()).toEqual([])
})

it('clears at start what a crash left half written, and nothing else', async () => {
  await folderStore(root).put(owner, key, Buffer.of(1))
  await writeFile(join(root, owner, `${randomUUID()}.partial`), 'half')

  await prepareFolder(root)

  expect(await contents()).toEqual([owner, join(owner, `${key}.jpg`)])
})
