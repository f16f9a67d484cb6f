import { randomUUID } from 'node:crypto'
import { File, Paths } from 'expo-file-system'
import { photoFolder } from '@/device/photoFolder'
import { disk, NO_ROOM, written } from './support/disk'

const JPEG = Uint8Array.of(255, 216, 255)

async function folderWithPhoto() {
  const folder = photoFolder(randomUUID())
  await folder.write('frame', JPEG)
  return folder
}

it('moves a photo out of the cache, which the system may empty', async () => {
  const folder = photoFolder('anna')
  const temporary = written('ImageManipulator/1.jpg')

  await folder.keep('frame', temporary.uri)

  expect(await folder.uriOf('frame')).toBe(`${Paths.document.uri}photos/anna/frame.jpg`)
  expect(temporary.exists).toBe(false)
})

it('reads and lists what was written', async () => {
  const folder = await folderWithPhoto()

  expect([await folder.read('frame'), await folder.keys()]).toEqual([JPEG, ['frame']])
})

it('shows an account none of another’s photos', async () => {
  await folderWithPhoto()

  expect(await photoFolder(randomUUID()).keys()).toEqual([])
})

it('has no address for a removed photo', async () => {
  const folder = await folderWithPhoto()

  await folder.remove('frame')

  expect(await folder.uriOf('frame')).toBeNull()
})

it('uploads by address, with the type that Android needs', async () => {
  const folder = await folderWithPhoto()
  const form = { append: jest.fn() }

  await folder.attach('frame', form)

  const uri = await folder.uriOf('frame')
  expect(form.append).toHaveBeenCalledWith('file', { uri, name: 'frame.jpg', type: 'image/jpeg' })
})

it('keeps no half of a photo on a full phone', async () => {
  const folder = photoFolder(randomUUID())
  disk.availableDiskSpace = 0
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function () {
    this.create()
    throw NO_ROOM
  })

  await expect(folder.write('frame', JPEG)).rejects.toThrow('No space left')

  expect(await folder.keys()).toEqual([])
})
