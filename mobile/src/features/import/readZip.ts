// fflate, which writes the archive, can only read a zip whole or from its start. zip.js stays at
// 2.7, because its newest releases hold an `import()` that Hermes cannot compile.
import { Reader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js/lib/zip-no-worker-inflate.js'
import type { PickedFile } from '@/core/services'

export interface ZippedFile {
  /** As the zip declares it. Unpacking stops and fails when there is more. */
  size: number
  unpack(): Promise<Uint8Array>
}

export type Zip = Map<string, ZippedFile>

class PickedFileReader extends Reader<PickedFile> {
  constructor(private readonly file: PickedFile) {
    super(file)
    this.size = file.size
  }

  override readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    return this.file.read(offset, Math.min(length, this.size - offset))
  }
}

/** A zip's files by their paths. Each stays on the disk until it is unpacked. */
export async function readZip(file: PickedFile): Promise<Zip> {
  const zip = new ZipReader(new PickedFileReader(file), {
    checkSignature: true,
    // A phone has neither.
    useWebWorkers: false,
    useCompressionStream: false,
  })
  const files: Zip = new Map()
  for (const entry of await zip.getEntries()) {
    if (entry.directory) continue
    files.set(entry.filename, {
      size: entry.uncompressedSize,
      unpack: () => entry.getData(new Uint8ArrayWriter()),
    })
  }
  return files
}
