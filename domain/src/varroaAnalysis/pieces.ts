import { z } from 'zod'
import { MAX_PHOTO_SIDE } from '../media'

export interface Size {
  width: number
  height: number
}

export const photoBox = z.object({
  left: z.number(),
  top: z.number(),
  width: z.number(),
  height: z.number(),
})

/** A piece in the phone's photo folder. */
export const keptPiece = z.object({ key: z.string(), box: photoBox })

export type Box = z.output<typeof photoBox>
export type KeptPiece = z.output<typeof keptPiece>

/** Wider than any mite that the detector knows, so that each lies whole in some piece. */
const OVERLAP = 100
const LONGEST_SIDE = 2 * MAX_PHOTO_SIDE - OVERLAP

function spansOf(side: number): { start: number; length: number }[] {
  if (side <= MAX_PHOTO_SIDE) return [{ start: 0, length: side }]
  const length = Math.ceil((side + OVERLAP) / 2)
  return [0, side - length].map((start) => ({ start, length }))
}

export function fitWithin({ width, height }: Size, longestSide: number): Size {
  const scale = Math.min(1, longestSide / Math.max(width, height))
  return { width: Math.round(width * scale) || 1, height: Math.round(height * scale) || 1 }
}

/**
 * How to send a photo with more pixels than may be sent at once: reduce it to `size`, and cut out
 * these overlapping boxes. A photo that can be sent whole has none.
 */
export function planPieces(original: Size): { size: Size; boxes: Box[] } {
  const size = fitWithin(original, LONGEST_SIDE)
  const boxes = spansOf(size.height).flatMap((row) =>
    spansOf(size.width).map((column) => ({
      left: column.start,
      top: row.start,
      width: column.length,
      height: row.length,
    })),
  )
  return { size, boxes: boxes.length > 1 ? boxes : [] }
}

/** The size of the photo that these boxes were cut from. */
export function wholeOf(boxes: Box[]): Size {
  return {
    width: Math.max(...boxes.map(({ left, width }) => left + width)),
    height: Math.max(...boxes.map(({ top, height }) => top + height)),
  }
}

export function holds({ left, top, width, height }: Box, spot: { x: number; y: number }): boolean {
  return spot.x >= left && spot.x <= left + width && spot.y >= top && spot.y <= top + height
}
