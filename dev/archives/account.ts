import type { NamesakeWay, WholeJournal } from '@broodbook/domain/archive'
import { readWholeJournal, type Journal } from '@/core/journal'
import type { ExportOptions } from '@/features/export/exportJournal'
import { addRecords } from '@/features/import/addRecords'
import { emptyJournal } from '../testing/journal'
import { exportZip, restoreZip, type Photos } from './zips'

export interface TestAccount {
  journal: Journal
  photos: Photos
  jpegs: Map<string, Uint8Array>
  records(): Promise<WholeJournal>
  exportZip(options?: Partial<ExportOptions>): Promise<Buffer>
  /** Returns how many records it added. */
  restore(zip: Uint8Array, way?: NamesakeWay): Promise<number>
}

/** An account on a phone, as far as archives need one. */
export async function accountWith(records: Partial<WholeJournal> = {}): Promise<TestAccount> {
  const journal = await emptyJournal()
  await journal.write((writer) => addRecords(writer, records))
  const jpegs = new Map<string, Uint8Array>()
  const photos: Photos = {
    keys: async () => [...jpegs.keys()],
    read: async (key) => jpegs.get(key) ?? Promise.reject(new Error(`No photo ${key}`)),
    write: async (key, jpeg) => void jpegs.set(key, jpeg),
  }

  return {
    journal,
    photos,
    jpegs,
    records: () => journal.read(readWholeJournal),
    exportZip: (options) => exportZip(journal, photos, options),
    restore: (zip, way) => restoreZip(journal, photos, zip, way),
  }
}
