import { wholeOf, type Box, type FoundMite } from '@broodbook/domain/varroaAnalysis'
import { minBy } from 'es-toolkit/array/minBy'
import { clamp } from 'es-toolkit/math/clamp'

const MITES_ACROSS = 3

/**
 * The squares to cut from one piece of a photo, by the number of their spot. A spot is cut from the
 * piece whose middle is nearest, since that shows the most around it.
 */
export function cropSquares(
  spots: FoundMite[],
  miteLength: number,
  piece: Box,
  pieces: Box[],
): Map<number, Box> {
  const whole = wholeOf(pieces)
  const side = Math.min(
    Math.ceil(miteLength * whole.width * MITES_ACROSS),
    piece.width,
    piece.height,
  )
  const squares = new Map<number, Box>()
  for (const [index, spot] of spots.entries()) {
    const [x, y] = [spot.x * whole.width, spot.y * whole.height]
    const nearest = minBy(pieces, ({ left, top, width, height }) =>
      Math.hypot(left + width / 2 - x, top + height / 2 - y),
    )
    if (nearest !== piece) continue
    squares.set(index, {
      left: clamp(Math.round(x - piece.left - side / 2), 0, piece.width - side),
      top: clamp(Math.round(y - piece.top - side / 2), 0, piece.height - side),
      width: side,
      height: side,
    })
  }
  return squares
}
