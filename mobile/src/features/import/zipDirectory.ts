import { strFromU8 } from 'fflate'
import type { PickedFile } from '@/core/services'

// fflate either takes a whole zip in memory, or streams it and finds each entry's end by a
// signature, which a photo can hold by chance. So we read the directory at the zip's end.
// The offsets are those of PKWARE's APPNOTE.TXT, section 4.3.

const END_SIGNATURE = 0x06054b50
const END_LENGTH = 22
const ZIP64_END_LENGTH = 76
const LONGEST_COMMENT = 0xffff
const SEE_ZIP64 = 0xffffffff
const MAX_DIRECTORY_BYTES = 20e6

export interface ZipEntry {
  deflated: boolean
  crc: number
  size: number
  packedSize: number
  offset: number
}

export async function viewOf(file: PickedFile, offset: number, length: number): Promise<DataView> {
  const bytes = await file.read(offset, length)
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
}

function uint64(view: DataView, at: number): number {
  return view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32
}

async function findDirectory(file: PickedFile): Promise<{ offset: number; length: number }> {
  const tailLength = Math.min(file.size, ZIP64_END_LENGTH + END_LENGTH + LONGEST_COMMENT)
  const tail = await viewOf(file, file.size - tailLength, tailLength)
  let end = tailLength - END_LENGTH
  while (tail.getUint32(end, true) !== END_SIGNATURE) end -= 1

  const offset = tail.getUint32(end + 16, true)
  if (offset !== SEE_ZIP64) return { offset, length: tail.getUint32(end + 12, true) }
  const zip64 = end - ZIP64_END_LENGTH
  return { offset: uint64(tail, zip64 + 48), length: uint64(tail, zip64 + 40) }
}

function entryAt(directory: DataView, at: number, extraAt: number): ZipEntry {
  // Past 4 GB, the numbers that do not fit stand in the extra field, in this order.
  let wideAt = extraAt - 4
  const [size = 0, packedSize = 0, offset = 0] = [24, 20, 42]
    .map((field) => directory.getUint32(at + field, true))
    .map((value) => (value === SEE_ZIP64 ? uint64(directory, (wideAt += 8)) : value))
  const deflated = directory.getUint16(at + 10, true) !== 0
  return { deflated, crc: directory.getInt32(at + 16, true), size, packedSize, offset }
}

/** A zip's entries by name. Throws a RangeError for one that is cut short or is no zip. */
export async function readZipDirectory(file: PickedFile): Promise<Map<string, ZipEntry>> {
  const { offset, length } = await findDirectory(file)
  const directory = await viewOf(file, offset, Math.min(length, MAX_DIRECTORY_BYTES))
  const entries = new Map<string, ZipEntry>()
  for (let at = 0; at < length;) {
    const nameLength = directory.getUint16(at + 28, true)
    const name = new Uint8Array(directory.buffer, directory.byteOffset + at + 46, nameLength)
    const extraAt = at + 46 + nameLength
    entries.set(strFromU8(name), entryAt(directory, at, extraAt))
    at = extraAt + directory.getUint16(at + 30, true) + directory.getUint16(at + 32, true)
  }
  return entries
}
