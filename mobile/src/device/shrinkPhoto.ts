import { File, Paths } from 'expo-file-system'
import type { ShrinkPhoto } from '@/core/services'
import { writing } from './fullDisk'
import { shrink } from './shrink'

export const shrinkPhoto: ShrinkPhoto = async (photo, key) => {
  const original = new File(Paths.cache, `${key}.original.jpg`)
  writing(() => original.write(photo))
  const { uri } = await shrink(original.uri, { inPieces: false }).finally(() => original.delete())
  const shrunk = new File(uri)
  const jpeg = await shrunk.bytes()
  shrunk.delete()
  return jpeg
}
