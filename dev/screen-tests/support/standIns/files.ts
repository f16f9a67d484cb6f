import type { Files } from '@/core/services'
import { pickedFile } from '../../../archives/pickedFile'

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
    pick: async () => files.next && pickedFile(files.next.name, files.next.bytes),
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
