import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { ARCHIVE_VERSION } from '@broodbook/domain/records'
import { TextReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { describe, expect, it } from 'vitest'
import { photoUploads } from '@/core/journal'
import { a } from '../testing/records'
import { accountWith } from './account'

const RELEASE_1_0 = readFileSync(join(import.meta.dirname, '../fixtures/1.0/archive.zip'))

const apiary = a('apiary')
const hive = a('hive', { apiaryId: apiary.id })
const inspection = a('inspection', { hiveId: hive.id })

function accountWithHive(photoKeys: string[] = []) {
  return accountWith({ apiary: [apiary], hive: [hive], inspection: [{ ...inspection, photoKeys }] })
}

it('opens an archive of release 1.0, as every later release must', async () => {
  const account = await accountWith()

  expect(await account.restore(RELEASE_1_0)).toBe(13)
  expect(account.jpegs.size).toBe(1)
  expect(await account.records()).toMatchObject({
    hive: [{ name: 'H1', flag: 'red' }],
    inspection: [{ weightKg: 48.2, note: '=2+2', photoKeys: [...account.jpegs.keys()] }],
  })
})

describe('into the same account', () => {
  it('brings back a deleted hive and its records, and leaves the rest alone', async () => {
    const account = await accountWithHive()
    const zip = await account.exportZip()
    await account.journal.write(async (writer) => {
      await writer.remove('hive', hive.id)
      await writer.update('apiary', apiary.id, { name: 'Renamed' })
    })

    await account.restore(zip)

    const records = await account.records()
    expect(records).toMatchObject({
      apiary: [{ id: apiary.id, name: 'Renamed' }],
      hive: [{ id: expect.not.stringMatching(hive.id), apiaryId: apiary.id }],
      inspection: [{ id: expect.not.stringMatching(inspection.id), hiveId: records.hive[0]?.id }],
    })
  })

  it('knows a record however often it was deleted and restored, from whichever archive', async () => {
    const account = await accountWithHive()
    async function deleteAndRestore() {
      const zip = await account.exportZip()
      for (const { id } of (await account.records()).hive) {
        await account.journal.write((writer) => writer.remove('hive', id))
      }
      expect(await account.restore(zip)).toBe(2)
      return zip
    }
    const oldest = await deleteAndRestore()
    await deleteAndRestore()

    expect(await account.restore(oldest)).toBe(0)
  })
})

describe('photos', () => {
  // These bytes are also the signatures by which a zip marks its parts.
  const JPEG = Uint8Array.of(0xff, 0xd8, 0x50, 0x4b, 7, 8, 0x50, 0x4b, 3, 4, 0xff, 0xd9)
  const keys = Array.from({ length: 23 }, () => randomUUID())

  async function zipWithPhotos(withPhotos = true) {
    const account = await accountWithHive(keys)
    for (const key of keys) account.jpegs.set(key, JPEG)
    return account.exportZip({ withPhotos })
  }

  it('restores more than ten on one record, whole and queued for upload', async () => {
    const account = await accountWith()

    await account.restore(await zipWithPhotos())

    expect((await account.records()).inspection[0]?.photoKeys).toEqual(keys)
    expect([...account.jpegs]).toEqual(keys.map((key) => [key, JPEG]))
    expect(await account.journal.read((db) => db.$count(photoUploads))).toBe(23)
  })

  it('leaves them out by choice', async () => {
    const paths = Object.keys(unzipSync(await zipWithPhotos(false)))

    expect(paths.filter((path) => path.endsWith('.jpg'))).toEqual([])
  })

  it('restores all but a damaged one, which a better copy brings later', async () => {
    const [damaged, whole] = [await zipWithPhotos(), await zipWithPhotos()]
    damaged[damaged.lastIndexOf(JPEG)] = 0
    const account = await accountWith()

    expect(await account.restore(damaged)).toBe(3)
    expect(account.jpegs.size).toBe(22)
    expect(await account.restore(whole)).toBe(0)
    expect(account.jpegs.size).toBe(23)
  })
})

describe('as input', () => {
  const files = unzipSync(RELEASE_1_0)
  const json = strFromU8(files['journal.json'] ?? new Uint8Array())
  const edited = (from: string | RegExp, to: string) =>
    zipSync({ 'journal.json': strToU8(json.replace(from, to)) })

  function claiming(size: number) {
    const zip = Buffer.from(zipSync({ 'journal.json': new Uint8Array(1e6) }))
    zip.writeUInt32LE(size, zip.lastIndexOf('PK\x01\x02') + 24)
    return zip
  }

  it('takes an archive that was unpacked and zipped again in a folder', async () => {
    expect(await (await accountWith()).restore(zipSync({ backup: files }))).toBe(13)
  })

  it('takes an archive in the ZIP64 form, which one of over 4 GB needs', async () => {
    const zip = new ZipWriter(new Uint8ArrayWriter(), { zip64: true })
    await zip.add('journal.json', new TextReader(json))

    expect(await (await accountWith()).restore(await zip.close())).toBe(13)
  })

  it.each([
    ['a newer version', 'newer', edited('"version":1', `"version":${ARCHIVE_VERSION + 1}`)],
    ['a zip of other files', 'foreign', zipSync({ 'letter.txt': strToU8('Hello') })],
    ['half a file', 'damaged', RELEASE_1_0.subarray(0, 2000)],
    ['a value out of range', 'damaged', edited('"broodPattern":4', '"broodPattern":9')],
    ['an unknown field', 'damaged', edited('"broodPattern"', '"brood"')],
    ['a record with no parent', 'damaged', edited(/"queenId":"[^"]+"/, `"queenId":"${hive.id}"`)],
    ['a path for a photo key', 'damaged', edited(/"photoKeys":\["[^"]+"/, '"photoKeys":["../a"')],
    ['a gigabyte of records', 'tooLarge', claiming(1e9)],
    ['more bytes than it declares', 'damaged', claiming(100)],
  ])('refuses %s as %s', async (_case, reason, zip) => {
    await expect((await accountWith()).restore(zip)).rejects.toThrow(reason)
  })
})
