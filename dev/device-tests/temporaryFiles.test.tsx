import { removeTemporaryFiles } from '@/device/temporaryFiles'
import { written } from './support/disk'

it.each([
  'broodbook-2026-05-01.zip',
  'Medicine register 2026.pdf',
  'DocumentPicker/1.csv',
  'ImageManipulator/1.jpg',
  'ImagePicker/1.heic',
  'Print/1.pdf',
])('removes %s from the cache', async (path) => {
  const file = written(path)

  await removeTemporaryFiles()

  expect(file.exists).toBe(false)
})

it.each(['ExponentAsset-1.ttf', 'http-cache/journal'])('leaves %s alone', async (path) => {
  const file = written(path)

  await removeTemporaryFiles()

  expect(file.exists).toBe(true)
})

it('spares a file that is newer than the given time', async () => {
  const [older, newer] = [written('older.zip'), written('newer.zip')]

  await removeTemporaryFiles(new Date(Number(newer.lastModified)))

  expect([older.exists, newer.exists]).toEqual([false, true])
})
