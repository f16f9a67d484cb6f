import { File, Paths } from 'expo-file-system'
import { shrinkPhoto } from '@/device/shrinkPhoto'
import { written } from './support/disk'
import { manipulator } from './support/pictures'

const PHOTO = Uint8Array.of(255, 216, 255)

it('encodes a large photo anew at 2000 px, and removes the temporary copy', async () => {
  const saved = written('ImageManipulator/1.jpg')
  const jpeg = await saved.bytes()
  manipulator.encode.mockReturnValue(saved.uri)

  expect(await shrinkPhoto(PHOTO, '4000x3000')).toEqual(jpeg)

  expect(manipulator.encode.mock.lastCall).toMatchObject([{ width: 2000, height: 1500 }, 'jpeg'])
  expect(saved.exists).toBe(false)
})

it('leaves nothing behind of a file that is no picture', async () => {
  await expect(shrinkPhoto(PHOTO, 'broken')).rejects.toThrow('Not a picture')

  expect(new File(Paths.cache, 'broken.original.jpg').exists).toBe(false)
})
