import type { Picture } from './picture'
import { resample } from './resample'

export interface Level {
  picture: Picture
  /** How many times smaller than the photo it is. */
  shrink: number
}

export type Pyramid = [full: Level, half: Level, quarter: Level]

function halve({ picture, shrink }: Level): Level {
  const size = { width: Math.ceil(picture.width / 2), height: Math.ceil(picture.height / 2) }
  const halved = resample(picture, { left: 0.5, top: 0.5, step: 2, ...size })
  return { picture: halved, shrink: shrink * 2 }
}

export function pyramidOf(picture: Picture): Pyramid {
  const full = { picture, shrink: 1 }
  const half = halve(full)
  return [full, half, halve(half)]
}

export function toPhoto({ shrink }: Level, position: number): number {
  return (position + 0.5) * shrink - 0.5
}

export function toLevel({ shrink }: Level, position: number): number {
  return (position + 0.5) / shrink - 0.5
}
