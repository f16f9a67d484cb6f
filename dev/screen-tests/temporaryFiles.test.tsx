import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { ImageManipulator } from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { files } from '@/device/files'
import { photoPicker } from '@/device/photoPicker'
import { removeTemporaryFiles } from '@/device/temporaryFiles'
import { launch, newPhone } from './support'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }))
jest.mock('expo-image-manipulator', () => {
  const image = { width: 8, height: 8, release() {}, saveAsync: async () => ({ uri: 'shrunk' }) }
  const context = { renderAsync: async () => image, release() {} }
  return { SaveFormat: {}, ImageManipulator: { manipulate: jest.fn(() => context) } }
})

function written(path: string, folder = Paths.cache) {
  const file = new File(folder, path)
  file.create({ intermediates: true, overwrite: true })
  file.write('bees')
  return file
}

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

it('removes the older files when the app starts', async () => {
  const phone = newPhone()

  await launch(phone)

  expect(phone.services.removeTemporaryFiles).toHaveBeenCalledWith(expect.any(Date))
})

it('removes a picked file that the system put outside the cache', async () => {
  const handed = written('Inbox/hives.csv', Paths.document)
  const asset = { uri: handed.uri, name: 'hives.csv', lastModified: 0 }
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] })

  expect(await files.pick()).toMatchObject({ name: 'hives.csv', size: 4 })

  expect(handed.exists).toBe(false)
})

describe('a picked original', () => {
  function pickedNext() {
    const original = written('ImagePicker/1.jpg')
    const assets = [{ uri: original.uri, width: 8, height: 8 }]
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets })
    return original
  }

  it('goes once it is shrunk, with any copy that the picker did not report', async () => {
    const copies = [pickedNext(), written('ImagePicker/2.jpg')]

    expect(await photoPicker.choose(1)).toEqual(['shrunk'])

    expect(copies.map(({ exists }) => exists)).toEqual([false, false])
  })

  it('also goes when it cannot be read', async () => {
    const original = pickedNext()
    jest.mocked(ImageManipulator.manipulate).mockImplementationOnce(() => {
      throw new Error('Not a picture')
    })

    await expect(photoPicker.choose(1)).rejects.toThrow('Not a picture')

    expect(original.exists).toBe(false)
  })
})
