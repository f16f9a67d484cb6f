import { File, Paths } from 'expo-file-system'
import { standIn } from './nativeModule'

/** How an iPhone that is set to German words a full disk. */
export const NO_ROOM = new Error('Die Datei konnte nicht gesichert werden, da das Volume voll ist.')

export const disk = standIn('FileSystem', () => ({ availableDiskSpace: 5e9 }))

/** A file of four bytes, in the file system that Expo keeps in memory for tests. */
export function written(path: string, folder = Paths.cache): File {
  const file = new File(folder, path)
  file.create({ intermediates: true, overwrite: true })
  file.write('bees')
  return file
}
