import { JOURNAL_FILE, UnreadableArchive } from '@broodbook/domain/archive'
import type { Source } from '@broodbook/domain/importing'
import { csvSource, sheetSource } from '@broodbook/domain/sheetImport'
import { refuseIfTooLarge, UnreadableSheet } from '@broodbook/domain/spreadsheet'
import type { PickedFile } from '@/core/services'
import { openArchive, type Archive } from './openArchive'
import { openOtherApp } from './openOtherApp'
import { isWorkbook, readWorkbook } from './readWorkbook'
import { readZip } from './readZip'
import { contentsOf, type ZipContents, type ZippedPhotos } from './zipContents'

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04]

/** The app's own archive is restored. Any other file is a source of entries. */
type Content = { source: Source; zipped?: ZippedPhotos } | { archive: Archive }

export type OpenedFile = { name: string } & Content

function asDamage(error: unknown): never {
  throw error instanceof UnreadableArchive
    ? error
    : new UnreadableArchive('damaged', { cause: error })
}

async function openExport(contents: ZipContents): Promise<Content> {
  if (contents.has(JOURNAL_FILE)) return { archive: await openArchive(contents) }
  return openOtherApp(contents)
}

async function openZip(file: PickedFile): Promise<Content> {
  const zip = await readZip(file).catch((cause: unknown) => {
    throw /\.xlsx$/i.test(file.name)
      ? new UnreadableSheet('damagedWorkbook', 1, { cause })
      : new UnreadableArchive('damaged', { cause })
  })
  if (isWorkbook(zip)) return { source: sheetSource(await readWorkbook(zip)) }
  return openExport(contentsOf(zip, file.size)).catch(asDamage)
}

async function openCsv(file: PickedFile): Promise<Content> {
  refuseIfTooLarge(file.size)
  return { source: csvSource(file.name.replace(/\.\w+$/, ''), await file.read(0, file.size)) }
}

export async function openFile(file: PickedFile): Promise<OpenedFile> {
  const start = await file.read(0, ZIP_SIGNATURE.length)
  const isZip = ZIP_SIGNATURE.every((byte, index) => start[index] === byte)
  const content = isZip ? await openZip(file) : await openCsv(file)
  return { name: file.name, ...content }
}
