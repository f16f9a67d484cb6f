import { isInFocus } from './focus'
import { brightness, type Color, type Picture } from './picture'
import { measureSurface, type Surface } from './surface'

/** A doubtful photo may be a board lying in grass, or a grey sky. Only mites on it can tell. */
export type BoardVerdict = 'board' | 'doubtful' | 'noBoard'

const MIN_SIDE = 200
const MIN_BRIGHTNESS = 65
const CLEARLY_A_BOARD: Surface = { boardColored: 0.7, even: 0.25 }
const MAYBE_A_BOARD: Surface = { boardColored: 0.3, even: 0.1 }

function reaches(surface: Surface, needed: Surface): boolean {
  return surface.boardColored >= needed.boardColored && surface.even >= needed.even
}

export async function boardVerdict(picture: Picture, board: Color): Promise<BoardVerdict> {
  if (Math.min(picture.width, picture.height) < MIN_SIDE) return 'noBoard'
  if (brightness(board) < MIN_BRIGHTNESS) return 'noBoard'
  const surface = await measureSurface(picture, board)
  if (!reaches(surface, MAYBE_A_BOARD) || !(await isInFocus(picture))) return 'noBoard'
  return reaches(surface, CLEARLY_A_BOARD) ? 'board' : 'doubtful'
}
