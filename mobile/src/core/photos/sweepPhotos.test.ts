import { randomUUID } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { adder, emptyJournal } from '@broodbook/dev/testing/journal'
import { diskPhotoFolder } from '@broodbook/dev/testing/photoFolder'
import { beforeEach, expect, it } from 'vitest'
import { outbox, photoUploads, writeLocal, type Journal } from '@/core/journal'
import type { PhotoFolder } from '@/core/services'
import { sweepPhotos } from './sweepPhotos'

const key = randomUUID()
let journal: Journal
let folder: PhotoFolder

beforeEach(async () => {
  const path = await mkdtemp(join(tmpdir(), 'broodbook-photos-'))
  journal = await emptyJournal()
  folder = diskPhotoFolder(path)
  await folder.write(key, Uint8Array.of(1))
  return () => rm(path, { recursive: true })
})

async function keysAfterTwoRuns() {
  await sweepPhotos(journal, folder)
  await sweepPhotos(journal, folder)
  return folder.keys()
}

it('spares a stray photo at first, since a form may be open with it', async () => {
  await sweepPhotos(journal, folder)

  expect(await folder.keys()).toEqual([key])
})

it('removes a photo that two runs found stray', async () => {
  expect(await keysAfterTwoRuns()).toEqual([])
})

it.each(['inspection', 'event', 'queen', 'varroaCount'] as const)(
  'keeps the photo of a synced %s',
  async (type) => {
    await journal.write(async (writer) => {
      await adder(writer)(type, type === 'varroaCount' ? { photoKey: key } : { photoKeys: [key] })
      await writer.db.delete(outbox)
      await writer.db.delete(photoUploads)
    })

    expect(await keysAfterTwoRuns()).toEqual([key])
  },
)

it('keeps a photo that only an unsent change refers to', async () => {
  await journal.write(async (writer) => {
    const { id } = await adder(writer)('inspection', { photoKeys: [key] })
    await writer.remove('inspection', id)
    await writer.db.delete(photoUploads)
  })

  expect(await keysAfterTwoRuns()).toEqual([key])
})

it('keeps the photo of a draft', async () => {
  await journal.write(({ db }) => writeLocal(db, 'a draft', { alsoDone: [{ photoKeys: [key] }] }))

  expect(await keysAfterTwoRuns()).toEqual([key])
})
