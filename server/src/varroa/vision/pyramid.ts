import type { Picture } from './picture'

export interface Level {
  picture: Picture
  /** How many times smaller than the photo it is. */
  shrink: number
}

export type Pyramid = [full: Level, half: Level, quarter: Level]

/** Plain means of four pixels, as in training. sharp has no such filter. */
function halve({ picture, shrink }: Level): Level {
  const width = Math.floor(picture.width / 2)
  const height = Math.floor(picture.height / 2)
  const rowLength = picture.width * 3
  const pair = (at: number): number => (picture.pixels[at] ?? 0) + (picture.pixels[at + 3] ?? 0)
  const pixels = new Uint8Array(width * height * 3)
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      for (let channel = 0; channel < 3; channel++) {
        const at = 2 * (y * rowLength + x * 3) + channel
        pixels[(y * width + x) * 3 + channel] = Math.round((pair(at) + pair(at + rowLength)) / 4)
      }
    }
  }
  return { picture: { pixels, width, height }, shrink: shrink * 2 }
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
