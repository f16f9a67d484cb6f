import { countRecords } from '@broodbook/domain/archive'
import { afterAll, expect, it } from 'vitest'
import { importWithPhotos } from '@/features/import/importWithPhotos'
import { openFile } from '@/features/import/openFile'
import { readImports } from '@/features/import/readImports'
import { undoImport } from '@/features/import/undoImport'
import { pickedFile } from '../archives/pickedFile'
import { twoPhones, type Phone } from '../faults/phones'
import { picture } from '../testing/api/photos'
import { previewSource } from '../testing/imports'
import { hivePalInspection, hivePalZip } from '../testing/otherApps'
import { startServer } from '../testing/server'
import { recordsIn } from './read'

const server = await startServer()
afterAll(() => server.stop())

const ZIP = hivePalZip(
  { inspections: [hivePalInspection({ queen_seen: true })] },
  { photos: [{ id: 'p', date: '2025-05-10', fileName: 'comb.jpg', inspectionId: 'i' }] },
  await picture().toBuffer(),
)

async function importOn(phone: Phone) {
  const opened = await openFile(pickedFile('export.zip', ZIP))
  if ('archive' in opened) throw new Error('This is an archive')
  const preview = await previewSource(phone, opened.source)
  await importWithPhotos(
    { journal: phone, photos: phone.photos },
    { ...preview, ...opened, shrinkPhoto: async (photo) => photo },
  )
}

async function importedInYardAndUndoneAtHome() {
  const world = await twoPhones(server)
  const { yard, home, syncBoth } = world
  const before = countRecords(await recordsIn(yard))
  await importOn(yard)
  await syncBoth()
  for (const { importId } of await home.read(readImports)) await undoImport(home, importId)
  await syncBoth()
  return { ...world, before }
}

it('undoes an import from the other phone', async () => {
  const { yard, home, before } = await importedInYardAndUndoneAtHome()

  expect(countRecords(await recordsIn(yard))).toBe(before)
  expect([await yard.read(readImports), await home.failures()]).toEqual([[], []])
})

it('takes an undone file again, with its photo', async () => {
  const { keeper, yard, home, syncBoth } = await importedInYardAndUndoneAtHome()

  await importOn(yard)
  await syncBoth()

  const [inspection] = (await recordsIn(home)).inspection
  expect((await keeper.http.get(`/media/${inspection?.photoKeys[0]}`)).status).toBe(200)
})
