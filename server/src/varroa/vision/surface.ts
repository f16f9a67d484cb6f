import { range, sumBy } from 'es-toolkit'
import { brightness, colorAt, edit, render, type Color, type Picture } from './picture'

/** Shares of the photo, from 0 to 1. */
export interface Surface {
  /** Where the board's colour shows, if only between crumbs. */
  boardColored: number
  /** Where it also lies flat, without shading or texture. */
  even: number
}

const SIDE = 256
const PATCH = 8
const CHANNELS = [0, 1, 2] as const
const MAX_TINT_GAP = 0.24
const DEEPEST_SHADOW = 0.65
const MAX_UNEVENNESS = 0.08

function patchAt(picture: Picture, left: number, top: number): Color[] {
  return range(PATCH)
    .flatMap((y) => range(PATCH).map((x) => colorAt(picture, left + x, top + y)))
    .sort((a, b) => brightness(a) - brightness(b))
}

function quantile(darkestFirst: Color[], share: number): Color {
  return darkestFirst[Math.floor(share * darkestFirst.length)] ?? [0, 0, 0]
}

function showsBoard(patch: Color[], board: Color): boolean {
  const ground = quantile(patch, 0.75)
  if (brightness(ground) < DEEPEST_SHADOW * brightness(board)) return false
  const tintGap = sumBy(CHANNELS, (channel) =>
    Math.abs(ground[channel] / brightness(ground) - board[channel] / brightness(board)),
  )
  return tintGap < MAX_TINT_GAP
}

function isEven(patch: Color[]): boolean {
  const spread = brightness(quantile(patch, 0.95)) - brightness(quantile(patch, 0.57))
  return spread < MAX_UNEVENNESS * brightness(quantile(patch, 0.75))
}

/** The picture in small squares, each as its colours from dark to light. */
export async function patchesOf(picture: Picture): Promise<Color[][]> {
  const small = await render(edit(picture).resize(SIDE, SIDE, { fit: 'fill' }))
  const corners = range(0, SIDE, PATCH)
  return corners.flatMap((top) => corners.map((left) => patchAt(small, left, top)))
}

/** The share of the patches whose ground has no channel as bright as `least`. */
export function shareDarkerThan(patches: Color[][], least: number): number {
  const dark = patches.filter((patch) => Math.max(...quantile(patch, 0.75)) < least)
  return dark.length / patches.length
}

export function measureSurface(patches: Color[][], board: Color): Surface {
  const showing = patches.filter((patch) => showsBoard(patch, board))
  return {
    boardColored: showing.length / patches.length,
    even: showing.filter(isEven).length / patches.length,
  }
}
