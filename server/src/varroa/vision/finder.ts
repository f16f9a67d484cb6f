import { distinct, type Candidate } from './candidates'
import type { Network } from './networks'
import type { Picture } from './picture'
import { toPhoto, type Level, type Pyramid } from './pyramid'

const CELL = 4
const TYPICAL_LENGTH = 12
const PLANES = { score: 0, offsetX: 1, offsetY: 2, logLength: 3 }
const NEIGHBORS = [-1, 0, 1]

const MIN_SCORE = -1.7
const MAX_CANDIDATES = 4000
/** Anything shorter is seen better on the level before. */
const SHORTEST_WHEN_HALVED = 8

/** Strips bound the memory. Their margins cover all that the network sees around a cell. */
const STRIP = 256
const MARGIN = 24

function peaks(answer: Float32Array, columns: number, rows: number): Candidate[] {
  const read = (plane: number, column: number, row: number): number => {
    const inside = column >= 0 && column < columns && row >= 0 && row < rows
    return inside ? (answer[(plane * rows + row) * columns + column] ?? 0) : -Infinity
  }
  const isBeaten = (score: number, column: number, row: number): boolean =>
    NEIGHBORS.some((y) => NEIGHBORS.some((x) => read(PLANES.score, column + x, row + y) > score))

  const found: Candidate[] = []
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      const score = read(PLANES.score, column, row)
      if (score <= MIN_SCORE || isBeaten(score, column, row)) continue
      found.push({
        x: (column + read(PLANES.offsetX, column, row)) * CELL,
        y: (row + read(PLANES.offsetY, column, row)) * CELL,
        length: TYPICAL_LENGTH * Math.exp(read(PLANES.logLength, column, row)),
        score,
      })
    }
  }
  return found
}

async function searchStrip(finder: Network, picture: Picture, start: number): Promise<Candidate[]> {
  const { pixels, width, height } = picture
  const top = Math.max(start - MARGIN, 0)
  const bottom = Math.min(start + STRIP + MARGIN, height)
  const strip = pixels.subarray(top * width * 3, bottom * width * 3)
  const answer = await finder(strip, width, bottom - top)
  return peaks(answer, Math.ceil(width / CELL), Math.ceil((bottom - top) / CELL))
    .map((peak) => ({ ...peak, y: peak.y + top }))
    .filter(({ y }) => y > start - CELL && y < start + STRIP + CELL)
}

function onPhoto(level: Level, { x, y, length, score }: Candidate): Candidate {
  return { x: toPhoto(level, x), y: toPhoto(level, y), length: length * level.shrink, score }
}

/** The finder knows mites of 6 to 20 pixels, so it meets larger ones on the smaller levels. */
export async function findCandidates(finder: Network, pyramid: Pyramid): Promise<Candidate[]> {
  const found: Candidate[] = []
  for (const level of pyramid) {
    const shortest = level.shrink === 1 ? 0 : SHORTEST_WHEN_HALVED
    for (let start = 0; start < level.picture.height; start += STRIP) {
      for (const candidate of await searchStrip(finder, level.picture, start)) {
        if (candidate.length > shortest) found.push(onPhoto(level, candidate))
      }
    }
  }
  return distinct(found, MAX_CANDIDATES)
}
