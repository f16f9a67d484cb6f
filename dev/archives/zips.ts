import { randomUUID } from 'node:crypto'
import type { NamesakeWay } from '@broodbook/domain/archive'
import type { Journal } from '@/core/journal'
import type { PhotoFolder } from '@/core/services'
import { exportJournal, type ExportOptions } from '@/features/export/exportJournal'
import { openFile } from '@/features/import/openFile'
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
  way?: NamesakeWay,
): Promise<number> {
  const opened = await openFile(pickedFile('archive.zip', zip))
  if ('source' in opened) throw new Error('This is no archive')
  return (await restoreArchive(journal, { ...opened, photos, newId: randomUUID, way })).added
}
