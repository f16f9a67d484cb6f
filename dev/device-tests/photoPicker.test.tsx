import { isStorageFull } from '@/core/journal'
import { photoPicker } from '@/device/photoPicker'
import { disk, NO_ROOM, written } from './support/disk'
import { standIn } from './support/nativeModule'
import { inMemory, manipulator } from './support/pictures'

const WHOLE = { inPieces: false }
const CANCELLED = { canceled: true, assets: null }

const picker = standIn('ExponentImagePicker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => CANCELLED),
  launchImageLibraryAsync: jest.fn(async () => CANCELLED),
  getPendingResultAsync: jest.fn(async () => null),
}))

/** The picker's own sizes may be 0. */
function gives(launch, ...names: string[]) {
  const originals = names.map((name) => written(`ImagePicker/${name}`))
  const assets = originals.map(({ uri }) => ({ uri, width: 0, height: 0 }))
  launch.mockResolvedValue({ canceled: false, assets })
  return originals
}

it('shrinks a large photo and never enlarges a small one, each to a JPEG', async () => {
  gives(picker.launchImageLibraryAsync, '3000x4000.heic', '800x600.png')

  expect(await photoPicker.choose(2, WHOLE)).toEqual([
    { uri: '1500x2000+0+0.jpeg', pieces: [] },
    { uri: '800x600+0+0.jpeg', pieces: [] },
  ])
})

it('cuts a board’s photo into overlapping pieces, and frees every picture', async () => {
  gives(picker.launchCameraAsync, '3900x1000.jpg')

  const [{ pieces }] = await photoPicker.take({ inPieces: true })

  expect(pieces.map(({ uri }) => uri)).toEqual(['2000x1000+0+0.jpeg', '2000x1000+1900+0.jpeg'])
  expect(inMemory.size).toBe(0)
})

it.each([
  [1, false],
  [7, true],
])('lets the keeper choose %i', async (selectionLimit, allowsMultipleSelection) => {
  await photoPicker.choose(selectionLimit, WHOLE)

  expect(picker.launchImageLibraryAsync.mock.lastCall).toMatchObject([
    { selectionLimit, allowsMultipleSelection },
  ])
})

it('does not open a camera that is denied', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })

  expect(await photoPicker.take(WHOLE)).toBe('denied')
  expect(picker.launchCameraAsync).not.toHaveBeenCalled()
})

it('gives no photos when the keeper cancels', async () => {
  expect(await photoPicker.take(WHOLE)).toEqual([])
})

it('recovers the photo that was taken while the app was ended', async () => {
  gives(picker.getPendingResultAsync, '800x600.jpg')

  expect(await photoPicker.recover(WHOLE)).toMatchObject([{ uri: '800x600+0+0.jpeg' }])
})

it.each([null, { code: 'ERR_CAMERA', message: 'Failed' }])(
  'recovers nothing from %j',
  async (result) => {
    picker.getPendingResultAsync.mockResolvedValue(result)

    expect(await photoPicker.recover(WHOLE)).toEqual([])
  },
)

it('removes the original, with any copy that the picker did not report', async () => {
  const copies = [...gives(picker.launchCameraAsync, '8x8.jpg'), written('ImagePicker/2.jpg')]

  await photoPicker.take(WHOLE)

  expect(copies.map(({ exists }) => exists)).toEqual([false, false])
})

it('leaves nothing behind of a file that is no picture', async () => {
  const [original] = gives(picker.launchImageLibraryAsync, 'broken.jpg')

  await expect(photoPicker.choose(1, WHOLE)).rejects.toThrow('Not a picture')

  expect([original.exists, inMemory.size]).toEqual([false, 0])
})

it('names a full phone when a photo cannot be saved', async () => {
  gives(picker.launchCameraAsync, '8x8.jpg')
  disk.availableDiskSpace = 0
  manipulator.encode.mockImplementation(() => {
    throw NO_ROOM
  })

  expect(await photoPicker.take(WHOLE).catch(isStorageFull)).toBe(true)
})
