import { MAX_JOURNAL_MB, UnreadableArchive } from '@broodbook/domain/archive'
import { MAX_UPLOAD_BYTES } from '@broodbook/domain/media'
import { sumBy } from 'es-toolkit/math/sumBy'
import { strFromU8 } from 'fflate'
import type { Zip, ZippedFile } from './readZip'

/** The formats that the server takes. */
const PHOTO = /^(.+)\.(?:jpe?g|png|webp)$/i

export type ZippedPhotos = Map<string, ZippedFile>

/** Files go by their names alone, since a zip that was unpacked and zipped again has a folder more. */
export interface ZipContents {
  has(name: string): boolean
  readText(name: string): Promise<string>
  /** By their names with no ending. */
  photos: ZippedPhotos
}

/** Holds an export to its limits, so that a small file cannot unpack to fill the phone. */
export function contentsOf(zip: Zip, zipBytes: number): ZipContents {
  const find = (name: string): ZippedFile | undefined =>
    [...zip].find(([path]) => `/${path}`.endsWith(`/${name}`))?.[1]
  let textBytesLeft = zipBytes + MAX_JOURNAL_MB * 1e6

  async function readText(name: string): Promise<string> {
    const file = find(name)
    if (!file) throw new UnreadableArchive('damaged')
    textBytesLeft -= file.size
    if (file.size > MAX_JOURNAL_MB * 1e6 || textBytesLeft < 0) {
      throw new UnreadableArchive('tooLarge')
    }
    return strFromU8(await file.unpack())
  }

  const photos: ZippedPhotos = new Map()
  for (const [path, file] of zip) {
    const name = PHOTO.exec(path.slice(path.lastIndexOf('/') + 1))?.[1]
    if (name) photos.set(name, file)
  }
  // Photos hardly shrink in a zip. One that is too large is never unpacked.
  const photoBytes = sumBy([...photos.values()], ({ size }) => (size > MAX_UPLOAD_BYTES ? 0 : size))
  if (photoBytes > 2 * zipBytes + MAX_UPLOAD_BYTES) throw new UnreadableArchive('tooLarge')

  return { has: (name) => find(name) !== undefined, readText, photos }
}
