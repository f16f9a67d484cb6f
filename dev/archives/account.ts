import { randomUUID } from 'node:crypto'
import type { WholeJournal } from '@broodbook/domain/archive'
import type { Journal } from '@/core/journal'
import { readWholeJournal } from '@/core/journal/wholeJournal'
import type { PhotoFolder } from '@/core/services'
import { exportJournal, type ExportOptions } from '@/features/export/exportJournal'
import { addRecords } from '@/features/import/addRecords'
import { openArchive } from '@/features/import/openArchive'
import { restoreArchive } from '@/features/import/restoreArchive'
import { emptyJournal } from '../testing/journal'
import { pickedFile } from './pickedFile'

export interface TestAccount {
  journal: Journal
  jpegs: Map<string, Uint8Array>
  records(): Promise<WholeJournal>
  exportZip(options?: Partial<ExportOptions>): Promise<Buffer>
  /** Returns how many records it added. */
  restore(zip: Uint8Array): Promise<number>
}

/** An account on a phone, as far as archives need one. */
export async function accountWith(records: Partial<WholeJournal> = {}): Promise<TestAccount> {
  const journal = await emptyJournal()
  await journal.write((writer) => addRecords(writer, records))
  const jpegs = new Map<string, Uint8Array>()
  const photos: Pick<PhotoFolder, 'keys' | 'read' | 'write'> = {
    keys: async () => [...jpegs.keys()],
    read: async (key) => jpegs.get(key) ?? Promise.reject(new Error(`No photo ${key}`)),
    write: async (key, jpeg) => void jpegs.set(key, jpeg),
  }

  return {
    journal,
    jpegs,
    records: () => journal.read(readWholeJournal),
    async exportZip(options) {
      const parts: Uint8Array[] = []
      await exportJournal(
        { journal, photos },
        { append: (bytes) => void parts.push(bytes.slice()) },
        {
          locale: 'en',
          unitWeight: 'kg',
          withPhotos: true,
          ...options,
        },
      )
      return Buffer.concat(parts)
    },
    async restore(zip) {
      const archive = await openArchive(pickedFile('archive.zip', zip))
      return restoreArchive(journal, { archive, photos, newId: randomUUID })
    },
  }
}
