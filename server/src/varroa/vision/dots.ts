import { valueAt, type Picture } from './picture'
import { BOARD_GREY } from './whiteBalance'

const GREEN = 1
const REACH = 3
/** As a share of the brightness around it. */
const DARK = 0.75
const WAYS = [-1, 0, 1]
  .flatMap((x) => [-1, 0, 1].map((y) => ({ x, y })))
  .filter(({ x, y }) => x || y)

function isDot(picture: Picture, x: number, y: number, value: number): boolean {
  const along = (way: { x: number; y: number }, steps: number): number =>
    valueAt(picture, x + steps * way.x, y + steps * way.y, GREEN)
  return WAYS.every((way) => value <= along(way, 1) && value < DARK * along(way, REACH))
}

/** Dark dots on a white-balanced picture that are too small for the networks, as far mites are. */
export function countDots(picture: Picture): number {
  let dots = 0
  for (let y = 0; y < picture.height; y++) {
    for (let x = 0; x < picture.width; x++) {
      const value = valueAt(picture, x, y, GREEN)
      if (value < DARK * BOARD_GREY && isDot(picture, x, y, value)) dots += 1
    }
  }
  return dots
}
