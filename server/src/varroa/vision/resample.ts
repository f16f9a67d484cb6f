import type { Picture } from './picture'
import { BOARD_GREY } from './whiteBalance'

interface Grid {
  left: number
  top: number
  /** How many pixels of the source lie between two of the result. */
  step: number
  width: number
  height: number
}

/** Beyond the edge lies bare board, so a mite that the edge cuts keeps its outline. */
function read({ pixels, width, height }: Picture, x: number, y: number, channel: number): number {
  if (x < 0 || x >= width || y < 0 || y >= height) return BOARD_GREY
  return pixels[(y * width + x) * 3 + channel] ?? BOARD_GREY
}

function blendAt(picture: Picture, x: number, y: number, channel: number): number {
  const left = Math.floor(x)
  const top = Math.floor(y)
  const across = x - left
  const down = y - top
  return (
    read(picture, left, top, channel) * (1 - across) * (1 - down) +
    read(picture, left + 1, top, channel) * across * (1 - down) +
    read(picture, left, top + 1, channel) * (1 - across) * down +
    read(picture, left + 1, top + 1, channel) * across * down
  )
}

/** Bilinear, as in training. sharp crops only at whole pixels, and a mite may be eight long. */
export function resample(picture: Picture, { left, top, step, width, height }: Grid): Picture {
  const pixels = new Uint8Array(width * height * 3)
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      for (let channel = 0; channel < 3; channel++) {
        const value = blendAt(picture, left + column * step, top + row * step, channel)
        pixels[(row * width + column) * 3 + channel] = Math.round(value)
      }
    }
  }
  return { pixels, width, height }
}
