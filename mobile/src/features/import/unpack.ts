import { UnreadableArchive } from '@broodbook/domain/archive'
import { Inflate, ZipPassThrough } from 'fflate'
import type { PickedFile } from '@/core/services'
import { viewOf, type ZipEntry } from './zipDirectory'

const LOCAL_HEADER_LENGTH = 30
const BYTES_PER_STEP = 16_384

/** Goes in steps, so that an entry which lies about its size overflows and stops at once. */
function inflate(packed: Uint8Array, size: number): Uint8Array {
  const bytes = new Uint8Array(size)
  let filled = 0
  const inflater = new Inflate((piece) => {
    bytes.set(piece, filled)
    filled += piece.length
  })
  for (let at = 0; at < packed.length; at += BYTES_PER_STEP) {
    inflater.push(packed.subarray(at, at + BYTES_PER_STEP), at + BYTES_PER_STEP >= packed.length)
  }
  return bytes
}

/** fflate offers its CRC-32 only as a part of packing. */
function checksum(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('')
  entry.ondata = () => undefined
  entry.push(bytes, true)
  return entry.crc | 0
}

export async function unpack(
  file: PickedFile,
  entry: ZipEntry,
  maxBytes: number,
): Promise<Uint8Array> {
  if (Math.max(entry.size, entry.packedSize) > maxBytes) throw new UnreadableArchive('tooLarge')
  const header = await viewOf(file, entry.offset, LOCAL_HEADER_LENGTH)
  const nameAndExtra = header.getUint16(26, true) + header.getUint16(28, true)
  const packed = await file.read(
    entry.offset + LOCAL_HEADER_LENGTH + nameAndExtra,
    entry.packedSize,
  )
  const bytes = entry.deflated ? inflate(packed, entry.size) : packed
  if (checksum(bytes) !== entry.crc) throw new UnreadableArchive('damaged')
  return bytes
}
