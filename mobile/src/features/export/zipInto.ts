import { Zip, ZipPassThrough } from 'fflate'
import type { OutgoingFile } from '@/core/services'

interface ZipWriter {
  /** Adds to the last file, or starts the next one if the path is another. */
  append(path: string, bytes: Uint8Array): void
  end(): void
}

/** Nothing is compressed: on a phone, that takes longer than all the rest of an export. */
export function zipInto(file: Pick<OutgoingFile, 'append'>): ZipWriter {
  const zip = new Zip((error, bytes) => {
    if (error) throw error
    file.append(bytes)
  })
  let entry: ZipPassThrough | undefined
  const endEntry = (): void => entry?.push(new Uint8Array(), true)

  return {
    append(path, bytes) {
      if (entry?.filename !== path) {
        endEntry()
        entry = new ZipPassThrough(path)
        zip.add(entry)
      }
      entry.push(bytes)
    },
    end() {
      endEntry()
      zip.end()
    },
  }
}
