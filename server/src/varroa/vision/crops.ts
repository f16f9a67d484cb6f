import type { Candidate } from './candidates'
import { toLevel, type Pyramid } from './pyramid'
import { resample } from './resample'

export const CROP_SIDE = 32
const CROP_MITE_LENGTH = 17
const SHORTEST_CROPPED = 13

/** A square around the candidate, which fills the same share of it whatever its size. */
export function cropOf(pyramid: Pyramid, { x, y, length }: Candidate): Uint8Array {
  const level = pyramid.findLast(({ shrink }) => length / shrink >= SHORTEST_CROPPED) ?? pyramid[0]
  const step = length / level.shrink / CROP_MITE_LENGTH
  const reach = (step * (CROP_SIDE - 1)) / 2
  const corner = { left: toLevel(level, x) - reach, top: toLevel(level, y) - reach }
  return resample(level.picture, { ...corner, step, width: CROP_SIDE, height: CROP_SIDE }).pixels
}

function quarterTurn(crop: Uint8Array): Uint8Array {
  const turned = new Uint8Array(crop.length)
  for (let y = 0; y < CROP_SIDE; y++) {
    for (let x = 0; x < CROP_SIDE; x++) {
      const from = (y * CROP_SIDE + x) * 3
      const to = (x * CROP_SIDE + CROP_SIDE - 1 - y) * 3
      for (let channel = 0; channel < 3; channel++) turned[to + channel] = crop[from + channel] ?? 0
    }
  }
  return turned
}

export function otherTurns(crop: Uint8Array): Uint8Array[] {
  const quarter = quarterTurn(crop)
  const half = quarterTurn(quarter)
  return [quarter, half, quarterTurn(half)]
}
