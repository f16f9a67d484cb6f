import type { Box } from '@broodbook/domain/varroaAnalysis'
import { meanBy } from 'es-toolkit'
import { brightness, colorAt, edit, render, type Color, type Picture } from './picture'

export const BOARD_GREY = 190
const SAMPLE_EVERY = 8
const CLIPPED = 250
/** A yellow board has little blue, and making it fully grey would turn its mites blue. */
const WEAKEST_CHANNEL = 0.6

/** The board is the lighter half of what it fills, short of its highlights. */
export function boardColor(picture: Picture, { left, top, width, height }: Box): Color {
  const samples: Color[] = []
  for (let y = Math.floor(top); y < top + height; y += SAMPLE_EVERY) {
    for (let x = Math.floor(left); x < left + width; x += SAMPLE_EVERY) {
      const color = colorAt(picture, x, y)
      if (Math.min(...color) < CLIPPED) samples.push(color)
    }
  }
  samples.sort((a, b) => brightness(a) - brightness(b))
  const board = samples.slice(samples.length * 0.5, samples.length * 0.9)
  if (board.length === 0) return [CLIPPED, CLIPPED, CLIPPED]
  const mean = (channel: 0 | 1 | 2): number => meanBy(board, (color) => color[channel])
  return [mean(0), mean(1), mean(2)]
}

/** Gives the board the grey that the networks were trained on. */
export function whiteBalance(picture: Picture, board: Color): Promise<Picture> {
  const floor = WEAKEST_CHANNEL * Math.max(...board)
  const gains = board.map((value) => BOARD_GREY / Math.max(value, floor))
  return render(edit(picture).linear(gains, [0, 0, 0]))
}
