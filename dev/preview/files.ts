import type { Files } from '@/core/services'
import { chooseFiles } from './chooseFiles'

/** The browser's file dialog, and a download in place of the share sheet. */
export const files: Files = {
  async pick() {
    const [file] = await chooseFiles()
    if (!file) return null
    return {
      name: file.name,
      size: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    }
  },
  create(name, type) {
    const parts: BlobPart[] = []
    return {
      append: (bytes) => void parts.push(bytes.slice()),
      async share() {
        const href = URL.createObjectURL(new Blob(parts, { type }))
        Object.assign(document.createElement('a'), { href, download: name }).click()
      },
    }
  },
}
