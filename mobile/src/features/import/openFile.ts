import { readTable, refuseIfTooLarge, type Table } from '@broodbook/domain/spreadsheet'
import type { PickedFile } from '@/core/services'
import { openArchive, type Archive } from './openArchive'

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04]

export type OpenedFile = { name: string } & ({ table: Table } | { archive: Archive })

export async function openFile(file: PickedFile): Promise<OpenedFile> {
  const { name, size } = file
  const start = await file.read(0, ZIP_SIGNATURE.length)
  if (ZIP_SIGNATURE.every((byte, index) => start[index] === byte)) {
    return { name, archive: await openArchive(file) }
  }
  refuseIfTooLarge(size)
  return { name, table: readTable(await file.read(0, size)) }
}
