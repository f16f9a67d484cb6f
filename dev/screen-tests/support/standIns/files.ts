import type { Files } from '@/core/services'

interface TestFile {
  name: string
  bytes: Buffer
}

export interface TestFiles extends Files {
  /** What the keeper picks next. */
  next: TestFile | null
  shared: TestFile[]
}

export function testFiles(): TestFiles {
  const files: TestFiles = {
    next: null,
    shared: [],
    async pick() {
      if (!files.next) return null
      const { name, bytes } = files.next
      return {
        name,
        size: bytes.length,
        read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
      }
    },
    create(name) {
      const parts: Uint8Array[] = []
      return {
        append: (bytes) => void parts.push(bytes.slice()),
        share: async () => void files.shared.push({ name, bytes: Buffer.concat(parts) }),
      }
    },
  }
  return files
}
