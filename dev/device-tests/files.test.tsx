import { File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import { files } from '@/device/files'
import { disk, NO_ROOM, written } from './support/disk'
import { standIn } from './support/nativeModule'

const picker = standIn('ExpoDocumentPicker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}))
const sharing = standIn('ExpoSharing', () => ({ shareAsync: jest.fn() }))

afterEach(() => jest.restoreAllMocks())

function pickedNext() {
  const file = written('Elsewhere/hives.csv', Paths.document)
  const assets = [{ uri: file.uri, name: 'hives.csv' }]
  picker.getDocumentAsync.mockResolvedValue({ canceled: false, assets })
  return file
}

it('gives nothing when the keeper cancels', async () => {
  expect(await files.pick()).toBeNull()
})

it('reads any part of a picked file', async () => {
  pickedNext()

  const picked = await files.pick()

  expect(picked).toMatchObject({ name: 'hives.csv', size: 4 })
  expect(String.fromCharCode(...(await picked.read(2, 2)))).toBe('es')
})

it('does not let the picker copy on the main thread', async () => {
  await files.pick()

  expect(picker.getDocumentAsync.mock.lastCall).toMatchObject([{ copyToCacheDirectory: false }])
})

it('takes away the copy that iOS hands over, and leaves Android’s original', async () => {
  const handed = pickedNext()

  await files.pick()

  expect(handed.exists).toBe(Platform.OS === 'android')
})

it('fails when the picked file cannot be fetched', async () => {
  pickedNext().delete()

  await expect(files.pick()).rejects.toThrow('does not exist')
})

it('shares what was appended, and nothing of an earlier file with that name', async () => {
  const onDisk = written('hives.csv')
  const file = files.create('hives.csv', 'text/csv')

  file.append(Uint8Array.of(72))
  file.append(Uint8Array.of(49))
  await file.share()

  expect(await onDisk.text()).toBe('H1')
  expect(sharing.shareAsync).toHaveBeenCalledWith(onDisk.uri, { mimeType: 'text/csv' })
})

it.each([
  [0, 'No space left'],
  [5e9, NO_ROOM.message],
])('closes the file when a write fails with %d bytes free, and says "%s"', (free, message) => {
  const file = files.create('hives.csv', 'text/csv')
  const close = jest.fn()
  disk.availableDiskSpace = free
  jest.spyOn(File.prototype, 'open').mockReturnValue({
    close,
    writeBytes() {
      throw NO_ROOM
    },
  })

  expect(() => file.append(Uint8Array.of(72))).toThrow(message)
  expect(close).toHaveBeenCalled()
})
