import { randomUUID } from 'node:crypto'
import type { Journal } from '@/core/journal'
import type { PhotoFolder } from '@/core/services'
import { exportJournal, type ExportOptions } from '@/features/export/exportJournal'
import { openArchive } from '@/features/import/openArchive'
import { restoreArchive } from '@/features/import/restoreArchive'
import { pickedFile } from './pickedFile'

export type Photos = Pick<PhotoFolder, 'keys' | 'read' | 'write'>

export async function exportZip(
  journal: Journal,
  photos: Photos,
  chosen?: Partial<ExportOptions>,
): Promise<Buffer> {
  const parts: Uint8Array[] = []
  const options: ExportOptions = { locale: 'en', unitWeight: 'kg', withPhotos: true, ...chosen }
  await exportJournal({ journal, photos }, { append: (part) => parts.push(part.slice()) }, options)
  return Buffer.concat(parts)
}

/** Returns how many records it added. */
export async function restoreZip(
  journal: Journal,
  photos: Photos,
  zip: Uint8Array,
): Promise<number> {
  const archive = await openArchive(pickedFile('archive.zip', zip))
  return restoreArchive(journal, { archive, photos, newId: randomUUID })
}
